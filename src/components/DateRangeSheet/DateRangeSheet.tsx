import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Drawer } from '@/components/Drawer/Drawer';
import { Label } from '@/components/Label/Label';
import { TextButton } from '@/components/TextButton/TextButton';
import { space } from '@/constants/theme';
import { browsingWording } from '@/constants/wording/browsing';
import { useTabBarPlace } from '@/hooks/shell/useTabBarPlace';
import { spanLabel } from '@/models/spanLabel';
import type { TimeSpan } from '@/models/typedDate';

const wording = browsingWording.search;
// The calendar brings lodash and every locale with it, which start-up should not wait for.
const RangeCalendar = lazy(async () => ({ default: (await import('./RangeCalendar')).RangeCalendar }));

interface DateRangeSheetProps {
  dates: TimeSpan | null;
  onChange: (dates: TimeSpan | null) => void;
  onClosed: () => void;
}

export function DateRangeSheet({ dates, onChange, onClosed }: DateRangeSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useTabBarPlace(true);
  const clear = (): void => {
    onChange(null);
    onClosed();
  };

  return (
    <Drawer label={wording.dateRange} onClosed={onClosed}>
      <BottomSheetScrollView>
        <View style={styles.titles}>
          <Label role="heading" variant="heading">
            {wording.dateRange}
          </Label>
          <Label aria-live="polite" variant="small" tone="quiet">
            {dates ? spanLabel(dates) : wording.dateRangeHint}
          </Label>
        </View>
        <View style={styles.calendar}>
          <Suspense>
            <RangeCalendar dates={dates} onChange={onChange} />
          </Suspense>
        </View>
        <View style={[styles.buttons, { paddingBottom: bottom + space.md }]}>
          <TextButton label={wording.clearDates} onPress={clear} />
          <TextButton look="filled" label={wording.done} onPress={onClosed} />
        </View>
      </BottomSheetScrollView>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: space.lg },
  calendar: { minHeight: 360, paddingHorizontal: 6 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm, paddingHorizontal: space.lg },
});
