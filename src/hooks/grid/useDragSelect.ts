import { useEffect, useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { LONG_PRESS_MS } from '@/constants/theme';
import { useAppServices } from '@/providers/servicesContext';

import { DragSelection } from './DragSelection';
import type { GridDriver } from './GridDriver';
import { holdScrollWhile } from './holdScrollWhile';

/** One gesture for the whole grid: a tile is recycled while the drag scrolls, and could not keep it. */
export function useDragSelect(
  driver: GridDriver,

  area: RefObject<View | null>,
  hadTwoFingers: SharedValue<boolean>,
): PanGesture {
  const { shell } = useAppServices().device;
  const selection = useMemo(() => new DragSelection(driver), [driver]);

  useEffect(() => {
    const release = holdScrollWhile(area.current, selection.isActive);
    return () => {
      release();
      selection.end();
    };
  }, [area, selection]);

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(({ x, y }) => {
          // A slow pinch holds a finger down for as long as a long press does.
          if (!hadTwoFingers.get() && selection.begin({ x, y })) shell.haptic('longPress');
        })
        .onUpdate(({ x, y }) => selection.move({ x, y }))
        .onFinalize(() => selection.end()),
    [selection, shell, hadTwoFingers],
  );
}
