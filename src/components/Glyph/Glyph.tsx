import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTones, type Tone } from '@/components/Label/Label';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the name. */
export function Glyph({ name, size = 24, tone = 'plain' }: GlyphProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} style={useTones()[tone]} />;
}
