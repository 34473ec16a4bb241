import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Drawer } from '@/components/Drawer/Drawer';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { corner, space } from '@/constants/theme';
import { timelineWording } from '@/constants/wording/timeline';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { calendarOf, type CalendarYear } from '@/models/calendar';
import { periodTitle, yearTitle } from '@/models/itemLabels';
import type { MediaItem } from '@/models/media';
import { useAppTheme } from '@/providers/themeContext';
import { countLabel } from '@/utils/format';

const MONTH_WIDTH = 135;

interface JumpSheetProps {
  items: readonly MediaItem[];
  /** The item at the top of the grid. Its month is marked. */
  currentIndex: number;
  onPick: (firstIndex: number) => void;
  onClosed: () => void;
}

function Year({
  year,
  currentIndex,
  onPick,
}: { year: CalendarYear } & Omit<JumpSheetProps, 'items' | 'onClosed'>): ReactNode {
  const styles = useSheet();
  const fitting = useWindowDimensions().width / (MONTH_WIDTH * useAppTheme().fontScale);
  const perRow = Math.max(1, Math.min(4, Math.floor(fitting)));
  return (
    <View style={styles.year}>
      <View style={styles.yearTitle}>
        <Label role="heading" variant="section">
          {yearTitle(year.time)}
        </Label>
        <Label variant="caption" tone="quiet">
          {countLabel(year.count)}
        </Label>
      </View>
      <View style={styles.months}>
        {year.months.map(({ time, firstIndex, count }) => {
          const isCurrent = currentIndex >= firstIndex && currentIndex < firstIndex + count;
          return (
            <View key={firstIndex} style={[styles.slot, { width: `${100 / perRow}%` }]}>
              <Tappable
                label={`${periodTitle(time, 'month')}, ${countLabel(count)}`}
                style={[styles.month, isCurrent && styles.current]}
                onPress={() => onPick(firstIndex)}
              >
                <Label variant="label" tone={isCurrent ? 'accent' : 'plain'} style={styles.name}>
                  {periodTitle(time, 'month')}
                </Label>
                <Label variant="caption" tone="quiet">
                  {countLabel(count)}
                </Label>
              </Tappable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** The years and months that have items, with their counts. */
export function JumpSheet({ items, onClosed, ...picking }: JumpSheetProps): ReactNode {
  const styles = useSheet();
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <Drawer label={timelineWording.jumpToDate} height="75%" onClosed={onClosed}>
      <Label role="heading" variant="heading" style={styles.title}>
        {timelineWording.jumpToDate}
      </Label>
      <BottomSheetFlatList
        data={calendarOf(items)}
        keyExtractor={(year: CalendarYear) => String(year.year)}
        renderItem={({ item }: { item: CalendarYear }) => <Year year={item} {...picking} />}
        initialNumToRender={4}
        contentContainerStyle={{ paddingBottom }}
      />
    </Drawer>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  title: { paddingHorizontal: space.md, paddingBottom: space.sm },
  year: { paddingHorizontal: space.md - 3, paddingVertical: space.sm },
  yearTitle: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', padding: 3 },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  slot: { padding: 3 },
  month: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.well,
  },
  name: { textAlign: 'center' },
  current: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
