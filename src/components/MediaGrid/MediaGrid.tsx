import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PinnedHeader } from '@/components/PinnedHeader/PinnedHeader';
import { Scrubber } from '@/components/Scrubber/Scrubber';
import type { GridDriver } from '@/hooks/grid/GridDriver';
import { useDragSelect } from '@/hooks/grid/useDragSelect';
import { useGridPinch } from '@/hooks/grid/useGridPinch';
import type { GridPlan } from '@/models/gridPlan';

import { CellList } from './CellList';

interface MediaGridProps {
  plan: GridPlan;
  driver: GridDriver;
  onHeaderPress: () => void;
}

/** The one grid: the list, the gestures on it, and the pinned header and scrubber over it. */
export function MediaGrid({ plan, driver, onHeaderPress }: MediaGridProps): ReactNode {
  const area = useRef<View>(null);
  const pinch = useGridPinch(driver, plan.columns);
  const dragSelect = useDragSelect(driver, area, pinch.hadTwoFingers);

  return (
    <View style={[styles.grid, { width: plan.width }]}>
      <GestureDetector gesture={Gesture.Race(pinch.gesture, dragSelect)} touchAction="pan-y">
        <View ref={area} collapsable={false} style={styles.grid}>
          <Animated.View style={[styles.scaled, pinch.style]}>
            <CellList plan={plan} driver={driver} />
          </Animated.View>
        </View>
      </GestureDetector>
      <PinnedHeader driver={driver} onPress={onHeaderPress} />
      <Scrubber driver={driver} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  scaled: { flex: 1, transformOrigin: 'left top' },
});
