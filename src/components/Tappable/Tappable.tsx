import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET } from '@/constants/theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. No control goes without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed state. */
export function Tappable({ label, style, ...pressable }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.off,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  off: { opacity: 0.35 },
});
