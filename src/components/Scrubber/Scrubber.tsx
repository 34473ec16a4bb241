import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Glyph } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { textMetrics } from '@/constants/textVariants';
import { corner, space, TOUCH_TARGET } from '@/constants/theme';
import { timelineWording } from '@/constants/wording/timeline';
import type { GridDriver } from '@/hooks/grid/GridDriver';
import { useScrubber } from '@/hooks/grid/useScrubber';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { yearMarks } from '@/models/calendar';
import { contentHeight, type GridGeometry } from '@/models/gridGeometry';
import { periodTitle, yearTitle } from '@/models/itemLabels';
import { listedAt } from '@/models/media';
import { useAppTheme } from '@/providers/themeContext';

const HANDLE_HEIGHT = 52;
const SCREENS_IN_A_LONG_LIST = 4;
const adjustActions = [{ name: 'increment' }, { name: 'decrement' }];

function YearMarks({ geometry, trackLength }: { geometry: GridGeometry; trackLength: number }): ReactNode {
  const styles = useSheet();
  const height = textMetrics('badge', useAppTheme().fontScale).lineHeight + space.xs;
  return yearMarks(geometry, trackLength, height + space.xs).map(({ time, y }) => (
    <View key={time} style={[styles.year, { height, top: y + (HANDLE_HEIGHT - height) / 2 }]}>
      <Label variant="badge">{yearTitle(time)}</Label>
    </View>
  ));
}

function Track({ driver, geometry }: { driver: GridDriver; geometry: GridGeometry }): ReactNode {
  const styles = useSheet();
  const { plan, viewportHeight } = geometry;
  const trackLength = Math.max(1, viewportHeight - plan.headerHeight - plan.endHeight - HANDLE_HEIGHT);
  const { gesture, share, isShown, isHeld, stepMonth } = useScrubber(driver, geometry, trackLength);
  const travel = useAnimatedStyle(() => ({ transform: [{ translateY: share.get() * trackLength }] }));
  const newest = listedAt(plan.items[0]!);
  // Watches the month, not the section, so that passing a day draws nothing here.
  const monthStart = useStore(driver.view, ({ time }) => startOfMonth(time).getTime());
  const month = periodTitle(monthStart, 'month');

  return (
    <View
      pointerEvents="box-none"
      style={[styles.track, { top: plan.headerHeight, height: trackLength + HANDLE_HEIGHT }]}
    >
      {isHeld && <YearMarks geometry={geometry} trackLength={trackLength} />}
      <Animated.View pointerEvents="box-none" style={[styles.carriage, travel]}>
        {isHeld && (
          <View testID="scrubber-month" style={styles.month}>
            <Label variant="section" tone="onAccent" numberOfLines={1}>
              {month}
            </Label>
          </View>
        )}
        {/* Always there for a screen reader, though the handle shows only while the list moves. */}
        <View
          accessible
          role="slider"
          aria-label={timelineWording.scrubber}
          aria-valuetext={month}
          aria-valuemin={0}
          aria-valuemax={differenceInCalendarMonths(newest, listedAt(plan.items[plan.items.length - 1]!))}
          aria-valuenow={differenceInCalendarMonths(newest, monthStart)}
          accessibilityActions={adjustActions}
          onAccessibilityAction={({ nativeEvent }) =>
            stepMonth(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          pointerEvents="box-none"
          style={styles.handle}
        >
          {isShown && (
            <GestureDetector gesture={gesture}>
              <View testID="scrubber" collapsable={false} style={styles.handle}>
                <View style={[styles.knob, isHeld && styles.heldKnob]}>
                  <Glyph name="chevron-expand" size={18} tone={isHeld ? 'onAccent' : 'plain'} />
                </View>
              </View>
            </GestureDetector>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

/** The handle at the edge of a long list, which drags to any date. */
export function Scrubber({ driver }: { driver: GridDriver }): ReactNode {
  const geometry = useStore(driver.view, (view) => view.geometry);
  if (
    !geometry?.plan.items.length ||
    contentHeight(geometry) < geometry.viewportHeight * SCREENS_IN_A_LONG_LIST
  )
    return null;
  return <Track driver={driver} geometry={geometry} />;
}

const useSheet = themedStyles(({ colors }) => ({
  track: { position: 'absolute', left: 0, right: 0 },
  carriage: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', height: HANDLE_HEIGHT },
  handle: { width: TOUCH_TARGET, height: HANDLE_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  knob: {
    width: 30,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: corner.lg,
    borderBottomLeftRadius: corner.lg,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  heldKnob: { backgroundColor: colors.accent },
  month: {
    flexShrink: 1,
    marginRight: space.xxl + space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    backgroundColor: colors.accent,
    boxShadow: colors.shadow,
  },
  year: {
    position: 'absolute',
    right: 38,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
}));
