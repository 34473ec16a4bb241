import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingBar, space } from '@/constants/theme';
import { useAppTheme } from '@/providers/themeContext';

/** The room a list leaves at its end, so that its last row clears the tab bar or the selection bar. */
export function useBarClearance(): number {
  const { fontScale } = useAppTheme();
  const barHeight = floatingBar.height * Math.max(1, (1 + fontScale) / 2);
  return useSafeAreaInsets().bottom + floatingBar.lift + barHeight + space.md;
}
