import { useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { textMetrics } from '@/constants/textVariants';
import { corner, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { useAppTheme } from '@/providers/themeContext';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  isWrong?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onLeave?: () => void;
}

export function TextField({
  label,
  isWrong = false,
  before,
  after,
  style,
  onLeave,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useSheet();
  const { colors } = useAppTheme();
  const [hasFocus, setFocus] = useState(false);
  return (
    <View style={[styles.box, hasFocus && styles.focused, isWrong && styles.wrong, style]}>
      {before}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        style={styles.input}
        onFocus={() => setFocus(true)}
        onBlur={() => {
          setFocus(false);
          onLeave?.();
        }}
        {...input}
      />
      {after}
    </View>
  );
}

const BORDER = 1.5;

const useSheet = themedStyles(({ colors, fontScale }) => {
  const { fontFamily, fontSize, lineHeight } = textMetrics('body', fontScale);
  return {
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      height: Math.max(TOUCH_TARGET, lineHeight + 10),
      paddingLeft: 12,
      borderRadius: corner.md,
      borderWidth: BORDER,
      borderColor: colors.hairline,
      backgroundColor: colors.well,
    },
    focused: { borderColor: colors.accent },
    wrong: { borderColor: colors.danger },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      marginVertical: -BORDER,
      padding: 0,
      fontFamily,
      fontSize,
      color: colors.text,
      // The box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});
