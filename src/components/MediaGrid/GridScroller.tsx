import { createContext, use, useMemo, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

import type { GridDriver } from '@/hooks/grid/GridDriver';

export const DriverContext = createContext<GridDriver | null>(null);

/**
 * The list's scroll view. It feeds the pinned header through React Native's native driver,
 * which moves it in the same frame as the list, and unlike Reanimated does not pause while React commits cells.
 */
export function GridScroller({ onScroll, ...props }: ScrollViewProps): ReactNode {
  const driver = use(DriverContext)!;
  const scrollHandler = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: driver.scrollY } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
          if (driver.report(event.nativeEvent)) onScroll?.(event);
        },
      }),
    [driver, onScroll],
  );
  return <Animated.ScrollView {...props} scrollEventThrottle={1} onScroll={scrollHandler} />;
}
