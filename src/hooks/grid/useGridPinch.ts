import { useLayoutEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { columnsAfterPinch, resistedScale } from '@/models/pinch';
import { placeUnder } from '@/models/place';
import { changeSettings } from '@/stores/settingsStore';

import type { GridDriver } from './GridDriver';

const SNAP = { duration: 120 };

export interface GridPinch {
  gesture: ManualGesture;
  style: AnimatedStyle<ViewStyle>;
  /** Whether the present touch has had a second finger. */
  hadTwoFingers: SharedValue<boolean>;
}

function spanOf(touches: TouchData[]): number {
  'worklet';
  const [a, b] = touches;
  return a && b ? Math.hypot(a.x - b.x, a.y - b.y) : 0;
}

/**
 * Scales the grid under two fingers, on the UI thread, and changes the columns when they lift.
 * It takes over as the second finger lands: a pinch handler waits for movement, and loses to the scroll.
 */
export function useGridPinch(driver: GridDriver, columns: number): GridPinch {
  const scale = useSharedValue(1);
  const focus = useSharedValue({ x: 0, y: 0 });
  const pinch = useSharedValue({ firstSpan: 0, scale: 1 });

  const hadTwoFingers = useSharedValue(false);

  // The new layout has tiles of the size that the scaled one reached.
  useLayoutEffect(() => scale.set(1), [columns, scale]);

  const gesture = useMemo(() => {
    const commit = (next: number, point: { x: number; y: number }): void => {
      if (driver.geometry) driver.keep(placeUnder(driver.geometry, driver.offset, point));
      changeSettings({ columns: next });
    };
    const finish = (next: number): void => {
      'worklet';
      pinch.set({ firstSpan: 0, scale: 1 });
      scale.set(withTiming(columns / next, SNAP));
      if (next !== columns) scheduleOnRN(commit, next, focus.get());
    };

    return Gesture.Manual()
      .onTouchesDown(({ allTouches }, state) => {
        const [a, b] = allTouches;
        hadTwoFingers.set(b !== undefined);
        if (!a || !b || pinch.get().firstSpan > 0) return;
        focus.set({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
        pinch.set({ firstSpan: Math.max(1, spanOf(allTouches)), scale: 1 });
        state.begin();
        state.activate();
      })
      .onTouchesMove(({ allTouches }) => {
        const { firstSpan } = pinch.get();
        const span = spanOf(allTouches);
        if (firstSpan === 0 || span === 0) return;
        pinch.set({ firstSpan, scale: span / firstSpan });
        scale.set(resistedScale(columns, span / firstSpan));
      })
      .onTouchesUp((_, state) => {
        if (pinch.get().firstSpan === 0) return state.fail();
        finish(columnsAfterPinch(columns, pinch.get().scale));
        state.end();
      })
      .onFinalize(() => {
        if (pinch.get().firstSpan > 0) finish(columns);
      });
  }, [driver, columns, scale, focus, pinch, hadTwoFingers]);

  const style = useAnimatedStyle(() => {
    const { x, y } = focus.get();
    const by = scale.get();
    return { transform: [{ translateX: x * (1 - by) }, { translateY: y * (1 - by) }, { scale: by }] };
  });

  return { gesture, style, hadTwoFingers };
}
