import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { textMetrics, textVariantNames, type TextMetrics, type TextVariant } from '@/constants/textVariants';
import { overPhoto } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';

const useVariants = themedStyles(
  ({ fontScale }) =>
    Object.fromEntries(textVariantNames.map((name) => [name, textMetrics(name, fontScale)])) as Record<
      TextVariant,
      TextMetrics
    >,
);

export const useTones = themedStyles(({ colors }) => ({
  plain: { color: colors.text },
  quiet: { color: colors.textSecondary },
  accent: { color: colors.accentText },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  overPhoto: { color: overPhoto.text },
}));

export type Tone = keyof ReturnType<typeof useTones>;

interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

/** All of the app's text. */
export function Label({ variant = 'body', tone = 'plain', style, ...text }: LabelProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      // Android's Text does not map `aria-live` itself.
      {...(text['aria-live'] === 'polite' && { accessibilityLiveRegion: 'polite' })}
      style={[useVariants()[variant], useTones()[tone], style]}
      {...text}
    />
  );
}
