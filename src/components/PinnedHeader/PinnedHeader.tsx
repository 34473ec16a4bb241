import { useMemo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useStore } from 'zustand';

import { DateHeader } from '@/components/DateHeader/DateHeader';
import type { GridDriver, SectionSpan } from '@/hooks/grid/GridDriver';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { PIXEL_SLACK } from '@/models/gridGeometry';
import { GRID_PADDING, type GridPlan } from '@/models/gridPlan';

interface PinnedHeaderProps {
  driver: GridDriver;
  onPress: () => void;
}

interface SlotProps extends PinnedHeaderProps, SectionSpan {
  plan: GridPlan;
  isCurrent: boolean;
}

/** Out of sight until its section reaches the top, pinned there, then pushed out by the next. */
function Slot({ driver, plan, section, top, bottom, isCurrent, onPress }: SlotProps): ReactNode {
  const styles = useSheet();
  const height = plan.headerHeight;
  const style = useMemo(() => {
    const pinsAt = top - PIXEL_SLACK;
    const translateY = driver.scrollY.interpolate({
      inputRange: [pinsAt - 0.01, pinsAt, bottom - height, bottom],
      // The first header stays when the list is pulled down past its top.
      outputRange: [top === 0 ? 0 : -height, 0, 0, -height],
      extrapolate: 'clamp',
    });
    return [styles.slot, { transform: [{ translateY }] }];
  }, [driver, top, bottom, height, styles]);

  return (
    <Animated.View
      testID={isCurrent ? 'pinned-header' : undefined}
      aria-hidden={!isCurrent}
      pointerEvents={isCurrent ? 'auto' : 'none'}
      style={style}
    >
      <DateHeader plan={plan} section={section} onPress={onPress} isOutOfSight={!isCurrent} />
    </Animated.View>
  );
}

/**
 * The header at the top of the grid. The sections before and after are drawn too, ready,
 * so the scroll position alone hands over from one to the next, however busy the JS thread is.
 */
export function PinnedHeader({ driver, onPress }: PinnedHeaderProps): ReactNode {
  const styles = useSheet();
  const { geometry, section, nearby } = useStore(driver.view);
  const anchor = useMemo(() => ({ transform: [{ translateY: driver.scrollY }] }), [driver]);
  if (!geometry) return null;
  return (
    <View pointerEvents="box-none" style={[styles.window, { height: geometry.plan.headerHeight }]}>
      {/* Android drops an animated value when its last user unmounts, and the scroll would not feed the next one. */}
      <Animated.View style={anchor} />
      {nearby.map((span) => (
        <Slot
          key={span.section % 3}
          {...span}
          driver={driver}
          plan={geometry.plan}
          isCurrent={span.section === section}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  window: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  slot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: GRID_PADDING,
    backgroundColor: colors.page,
  },
}));
