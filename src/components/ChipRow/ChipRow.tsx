import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip/Chip';
import { timelineWording } from '@/constants/wording/timeline';
import { chipNames } from '@/models/chips';
import { toggleChip, useChips } from '@/stores/chipStore';

export function ChipRow(): ReactNode {
  const chips = useChips();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chipNames.map((name) => (
        <Chip
          key={name}
          label={timelineWording.chips[name]}
          on={chips[name]}
          onPress={() => toggleChip(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 5, paddingHorizontal: 10 },
});
