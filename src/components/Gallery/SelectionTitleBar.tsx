import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { GlyphButton } from '@/components/GlyphButton/GlyphButton';
import { GroupingButton } from '@/components/GridControls/GridControls';
import { Label } from '@/components/Label/Label';
import { TextButton } from '@/components/TextButton/TextButton';
import { TITLE_BAR_HEIGHT } from '@/components/TitleBar/TitleBar';
import { space } from '@/constants/theme';
import { timelineWording as wording } from '@/constants/wording/timeline';
import { countOfRuns } from '@/models/selection';
import { useAppTheme } from '@/providers/themeContext';
import { leaveSelection, selectAll, type GridStore } from '@/stores/gridStore';
import { numberLabel } from '@/utils/format';

const WIDTH_FOR_WORDS = 350;

export function SelectionTitleBar({ store }: { store: GridStore }): ReactNode {
  const count = useStore(store, ({ selected }) => countOfRuns(selected));
  const hasRoom = useWindowDimensions().width / useAppTheme().fontScale >= WIDTH_FOR_WORDS;
  return (
    <View style={styles.bar}>
      <GlyphButton label={wording.leaveSelection} glyph="close" onPress={() => leaveSelection(store)} />
      <Label role="heading" aria-live="polite" variant="section" numberOfLines={1} style={styles.count}>
        {`${numberLabel(count)} selected`}
      </Label>
      {hasRoom ? (
        <>
          <GroupingButton />
          <TextButton label={wording.selectAll} onPress={() => selectAll(store)} />
        </>
      ) : (
        <GlyphButton
          label={wording.selectAll}
          glyph="checkmark-done"
          tone="accent"
          onPress={() => selectAll(store)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TITLE_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  count: { flex: 1 },
});
