import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GlyphButton } from '@/components/GlyphButton/GlyphButton';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { corner, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { settingRanges, type Grouping } from '@/models/settings';
import { changeSettings, useSettings } from '@/stores/settingsStore';

const groupingNames: Record<Grouping, string> = { day: 'Day', month: 'Month' };
const WIDTH_FOR_COLUMNS_BUTTON = 360;

/** Ionicons has no masonry glyph, so it is drawn: two columns of a tall and a short tile. */
function LayoutButton(): ReactNode {
  const styles = useSheet();
  const isMasonry = useSettings(({ layout }) => layout === 'masonry');
  const tile = [styles.bar, isMasonry && styles.activeBar];
  const short = <View style={tile} />;
  const tall = <View style={[tile, styles.tallBar]} />;
  return (
    <Tappable
      label={isMasonry ? 'Square grid' : 'Masonry'}
      style={styles.centred}
      onPress={() => changeSettings({ layout: isMasonry ? 'grid' : 'masonry' })}
    >
      <View style={styles.bars}>
        <View style={styles.stack}>
          {tall}
          {short}
        </View>
        <View style={styles.stack}>
          {short}
          {tall}
        </View>
      </View>
    </Tappable>
  );
}

function ColumnsButton(): ReactNode {
  const styles = useSheet();
  const columns = useSettings((settings) => settings.columns);
  const { min, max } = settingRanges.columns;
  return (
    <Tappable
      label={`${columns} columns`}
      accessibilityHint="Changes how many photos are in a row"
      style={styles.centred}
      onPress={() => changeSettings({ columns: columns === max ? min : columns + 1 })}
    >
      <View style={styles.bars}>
        {Array.from({ length: columns }, (_, bar) => (
          <View key={bar} style={styles.bar} />
        ))}
      </View>
    </Tappable>
  );
}

/** The timeline's toolbar: grouping, layout and, where there is room, columns. */
export function TimelineControls(): ReactNode {
  const styles = useSheet();
  const current = useSettings((settings) => settings.grouping);
  const hasRoom = useWindowDimensions().width >= WIDTH_FOR_COLUMNS_BUTTON;
  return (
    <>
      <View role="radiogroup" aria-label="Group by" style={styles.segments}>
        <View style={styles.track} />
        {(['day', 'month'] as const).map((grouping) => (
          <Tappable
            key={grouping}
            role="radio"
            label={groupingNames[grouping]}
            aria-checked={grouping === current}
            onPress={() => changeSettings({ grouping })}
          >
            <View style={[styles.segment, grouping === current && styles.chosen]}>
              <Label variant="badge" tone={grouping === current ? 'onAccent' : 'quiet'}>
                {groupingNames[grouping]}
              </Label>
            </View>
          </Tappable>
        ))}
      </View>
      <LayoutButton />
      {hasRoom && <ColumnsButton />}
    </>
  );
}

export function GroupingButton(): ReactNode {
  const isByDay = useSettings(({ grouping }) => grouping === 'day');
  return (
    <GlyphButton
      label={isByDay ? 'Group by month' : 'Group by day'}
      glyph={isByDay ? 'today-outline' : 'calendar-outline'}
      onPress={() => changeSettings({ grouping: isByDay ? 'month' : 'day' })}
    />
  );
}

/** Grouping and layout as two icon buttons, for a pushed screen's title bar. */
export function GridControls(): ReactNode {
  return (
    <>
      <GroupingButton />
      <LayoutButton />
    </>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  segments: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 6,
    bottom: 6,
    borderRadius: corner.lg,
    backgroundColor: colors.well,
  },
  segment: {
    height: 28,
    paddingHorizontal: space.sm,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.accent },
  centred: { alignItems: 'center' },
  bars: { flexDirection: 'row', gap: 2, width: 23, height: 20 },
  bar: { flex: 1, borderRadius: 2, borderWidth: 1.5, borderColor: colors.text },
  activeBar: { borderColor: colors.accentText, backgroundColor: colors.accent },
  tallBar: { flex: 2.4 },
  stack: { flex: 1, gap: 2 },
}));
