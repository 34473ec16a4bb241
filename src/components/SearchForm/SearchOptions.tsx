import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip/Chip';
import { textMetrics } from '@/constants/textVariants';
import { corner, space, TOUCH_TARGET } from '@/constants/theme';
import { browsingWording } from '@/constants/wording/browsing';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { spanLabel } from '@/models/spanLabel';
import { useAppTheme } from '@/providers/themeContext';
import { changeQuery, useSearchQuery } from '@/stores/searchStore';

const wording = browsingWording.search;

function MediaTypePicker(): ReactNode {
  const styles = useSheet();
  const { colors, scheme } = useAppTheme();
  const mediaType = useSearchQuery((query) => query.mediaType);
  const isOn = mediaType !== 'all';
  const color = isOn ? colors.accentText : colors.textSecondary;
  return (
    <View style={styles.pickerBox}>
      <View style={[styles.pill, isOn && styles.pillOn]} />
      <Picker
        // Android's spinner takes its menu's background from the theme only when it is made.
        key={scheme}
        accessibilityLabel={wording.mediaType}
        mode="dropdown"
        selectedValue={mediaType}
        dropdownIconColor={color}
        style={[styles.picker, { color }]}
        onValueChange={(chosen) => changeQuery({ mediaType: chosen })}
      >
        {Object.entries(wording.mediaTypes).map(([value, label]) => (
          <Picker.Item key={value} value={value} label={label} />
        ))}
      </Picker>
    </View>
  );
}

/** The media type, the date range and "Favourites only". */
export function SearchOptions({ onPickDates }: { onPickDates: () => void }): ReactNode {
  const styles = useSheet();
  const dates = useSearchQuery((query) => query.dates);
  const favouritesOnly = useSearchQuery((query) => query.favouritesOnly);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.options}
    >
      <MediaTypePicker />
      <Chip label={dates ? spanLabel(dates) : wording.dateRange} on={dates !== null} onPress={onPickDates} />
      <Chip
        label={wording.favouritesOnly}
        on={favouritesOnly}
        onPress={() => changeQuery({ favouritesOnly: !favouritesOnly })}
      />
    </ScrollView>
  );
}

const useSheet = themedStyles(({ colors, fontScale }) => {
  const { fontFamily, fontSize, lineHeight } = textMetrics('label', fontScale);
  const pillHeight = lineHeight + 14;
  return {
    row: { flexGrow: 0, flexShrink: 0 },
    options: { alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingVertical: space.xs },
    pickerBox: { justifyContent: 'center', paddingHorizontal: space.sm },
    pill: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: pillHeight,
      borderRadius: corner.lg,
      borderWidth: 1,
      borderColor: 'transparent',
      backgroundColor: colors.well,
    },
    pillOn: { backgroundColor: colors.accentWash, borderColor: colors.accent },
    picker: {
      // Android's spinner keeps 48 for its arrow, and has no width of its own.
      width: 56 + 48 * fontScale,
      minHeight: Math.max(TOUCH_TARGET, pillHeight),
      borderWidth: 0,
      backgroundColor: 'transparent',
      fontFamily,
      fontSize,
      zIndex: 1,
    },
  };
});
