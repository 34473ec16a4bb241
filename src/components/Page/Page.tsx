import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/hooks/theme/themedStyles';

/** A screen's ground, clear of the status bar and of cut-outs at the sides. Lists clear the bottom themselves. */
export function Page({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[useSheet().page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
