import type { TextStyle } from 'react-native';

const TITLE = 'Montserrat_600SemiBold';
const REGULAR = 'Inter_400Regular';
const STRONG = 'Inter_600SemiBold';

// Large text grows less than body text, as it does on Android 14 and later.
const variants = {
  display: { family: TITLE, size: 28, maxScale: 1.1 },
  title: { family: TITLE, size: 24, maxScale: 1.25 },
  heading: { family: TITLE, size: 18, maxScale: 1.7 },
  section: { family: TITLE, size: 16, maxScale: 1.55 },
  body: { family: REGULAR, size: 16, maxScale: 2 },
  bodyStrong: { family: STRONG, size: 16, maxScale: 2 },
  small: { family: REGULAR, size: 14, maxScale: 2 },
  label: { family: STRONG, size: 14, maxScale: 2 },
  caption: { family: REGULAR, size: 12, maxScale: 2 },
  badge: { family: STRONG, size: 12, maxScale: 1.25 },
} as const;

export type TextVariant = keyof typeof variants;
export type TextMetrics = Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>>;

export const textVariantNames = Object.keys(variants) as TextVariant[];

export function textMetrics(variant: TextVariant, fontScale: number): TextMetrics & { lineHeight: number } {
  const { family, size, maxScale } = variants[variant];
  const fontSize = size * Math.min(fontScale, maxScale);
  return { fontFamily: family, fontSize, lineHeight: Math.ceil(fontSize * 1.35) };
}
