import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/Glyph/Glyph';
import { themedStyles } from '@/hooks/theme/themedStyles';

/** The round check of a selected tile or section. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useSheet();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Glyph name="checkmark" size={16} tone="onAccent" />}
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
