import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CheckMark } from '@/components/CheckMark/CheckMark';
import { Glyph } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { space } from '@/constants/theme';
import { timelineWording } from '@/constants/wording/timeline';
import { GridContext } from '@/hooks/grid/gridContext';
import { headerIsStacked } from '@/hooks/grid/useGridPlan';
import { themedStyles } from '@/hooks/theme/themedStyles';
import type { GridPlan } from '@/models/gridPlan';
import { periodTitle } from '@/models/itemLabels';
import { listedAt } from '@/models/media';
import { runsCover } from '@/models/selection';
import { isSelecting, toggleRun } from '@/stores/gridStore';
import { countLabel } from '@/utils/format';

interface DateHeaderProps {
  plan: GridPlan;
  section: number;
  testID?: string | undefined;
  /** Makes the header the button that opens the list of dates. */
  onPress?: () => void;
  /** Takes its buttons out of the keyboard's reach. */
  isOutOfSight?: boolean;
}

/** A section's date and count and, in selection mode, the check that selects it. */
export const DateHeader = memo(function DateHeader({
  plan,
  section,
  testID,
  onPress,
  isOutOfSight,
}: DateHeaderProps): ReactNode {
  const styles = useSheet();
  const { store } = use(GridContext);
  const start = plan.starts[section]!;
  const end = plan.starts[section + 1]!;
  const isChecked = useStore(store, (state) =>
    isSelecting(state) ? runsCover(state.selected, start, end) : null,
  );
  const title = periodTitle(listedAt(plan.items[start]!), plan.grouping);
  const tabIndex = isOutOfSight ? -1 : 0;
  const count = countLabel(end - start);

  const date = (
    <Label role={onPress ? undefined : 'heading'} variant="section" numberOfLines={1}>
      {title}
    </Label>
  );
  const tally = (
    <Label variant="caption" tone="quiet" numberOfLines={1}>
      {count}
    </Label>
  );

  return (
    <View testID={testID} style={[styles.header, { height: plan.headerHeight }]}>
      {onPress ? (
        <Tappable
          label={`${title}, ${count}. ${timelineWording.jumpToDate}`}
          tabIndex={tabIndex}
          style={styles.words}
          onPress={onPress}
        >
          <View style={styles.date}>
            {date}
            <Glyph name="chevron-down" size={14} tone="quiet" />
          </View>
          {tally}
        </Tappable>
      ) : (
        <View style={styles.words}>
          {date}
          {tally}
        </View>
      )}
      {isChecked !== null && (
        <Tappable
          role="checkbox"
          label={`Select ${title}`}
          aria-checked={isChecked}
          tabIndex={tabIndex}
          style={styles.check}
          onPress={() => toggleRun(store, [start, end])}
        >
          <CheckMark checked={isChecked} />
        </Tappable>
      )}
    </View>
  );
});

const useSheet = themedStyles(({ fontScale }) => ({
  header: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', paddingHorizontal: 9 },
  words: headerIsStacked(fontScale)
    ? { flex: 1, justifyContent: 'center' }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  date: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  check: { alignItems: 'flex-end' },
}));
