import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import type { Tone } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';

interface GlyphButtonProps {
  label: string;
  glyph: GlyphName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function GlyphButton({ glyph, tone = 'plain', ...button }: GlyphButtonProps): ReactNode {
  return (
    <Tappable style={styles.button} {...button}>
      <Glyph name={glyph} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
