import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateRangeSheet } from '@/components/DateRangeSheet/DateRangeSheet';
import { Gallery } from '@/components/Gallery/Gallery';
import { Placard } from '@/components/Placard/Placard';
import { SearchField } from '@/components/SearchForm/SearchField';
import { SearchOptions } from '@/components/SearchForm/SearchOptions';
import { TabTitleBar } from '@/components/TitleBar/TitleBar';
import { browsingWording } from '@/constants/wording/browsing';
import { timelineWording } from '@/constants/wording/timeline';
import { isBlankQuery } from '@/models/search';
import { changeQuery, useSearchQuery } from '@/stores/searchStore';

const wording = browsingWording.search;
// From this width the options share the field's row, which leaves a phone on its side more room for results.
const WIDTH_FOR_ONE_ROW = 700;

function NoResults(): ReactNode {
  return useSearchQuery(isBlankQuery) ? (
    <Placard glyph="search-outline" title={wording.prompt} hint={wording.promptHint} />
  ) : (
    <Placard glyph="search-outline" title={timelineWording.noMatch} hint={wording.noMatchHint} />
  );
}

export function SearchScreen(): ReactNode {
  const isWide = useWindowDimensions().width >= WIDTH_FOR_ONE_ROW;
  const query = useSearchQuery();
  const [isPickingDates, setPickingDates] = useState(false);
  const pickDates = (): void => {
    Keyboard.dismiss();
    setPickingDates(true);
  };

  return (
    <>
      <Gallery
        source={{ kind: 'search' }}
        topic={query}
        titleBar={<TabTitleBar title="Search" />}
        toolbar={
          <View style={isWide && styles.oneRow}>
            <View style={isWide && styles.half}>
              <SearchField />
            </View>
            <View style={isWide && styles.half}>
              <SearchOptions onPickDates={pickDates} />
            </View>
          </View>
        }
        empty={<NoResults />}
      />
      {isPickingDates && (
        <DateRangeSheet
          dates={query.dates}
          onChange={(chosen) => changeQuery({ dates: chosen })}
          onClosed={() => setPickingDates(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
