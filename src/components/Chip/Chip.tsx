import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { corner, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';

interface ChipProps {
  label: string;
  on: boolean;
  /** A radio is one of a set of choices; any other chip is a toggle button. */
  role?: 'button' | 'radio';
  onPress: () => void;
}

export function Chip({ label, on, role = 'button', onPress }: ChipProps): ReactNode {
  const styles = useSheet();
  // Android reads `accessibilityState`; a browser reads the aria attribute.
  const state =
    role === 'radio' ? { 'aria-checked': on } : { 'aria-pressed': on, accessibilityState: { selected: on } };
  return (
    <Tappable label={label} role={role} onPress={onPress} {...state}>
      <View style={[styles.chip, on && styles.on]}>
        <Label variant="label" tone={on ? 'accent' : 'quiet'}>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.well,
  },
  on: { backgroundColor: colors.accentWash, borderColor: colors.accentText },
}));
