import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow/ChipRow';
import { Gallery } from '@/components/Gallery/Gallery';
import { TimelineControls } from '@/components/GridControls/GridControls';
import { Placard } from '@/components/Placard/Placard';
import { TextButton } from '@/components/TextButton/TextButton';
import { TabTitleBar } from '@/components/TitleBar/TitleBar';
import { timelineWording as wording } from '@/constants/wording/timeline';
import type { ListSource } from '@/models/listSource';
import { useCatalogue } from '@/stores/catalogueStore';
import { clearChips } from '@/stores/chipStore';

const source: ListSource = { kind: 'timeline' };
// From this width the chips share the title's row, which leaves a phone on its side more room for photos.
const WIDTH_FOR_ONE_ROW = 700;

function NothingToShow(): ReactNode {
  const isLibraryEmpty = useCatalogue(({ items }) => items.length === 0);
  return isLibraryEmpty ? (
    <Placard glyph="images-outline" title={wording.empty} hint={wording.emptyHint} />
  ) : (
    <Placard glyph="funnel-outline" title={wording.noMatch}>
      <TextButton label={wording.clearChips} onPress={clearChips} />
    </Placard>
  );
}

export function TimelineScreen(): ReactNode {
  const isWide = useWindowDimensions().width >= WIDTH_FOR_ONE_ROW;
  return (
    <Gallery
      source={source}
      titleBar={
        <TabTitleBar title="Timeline">
          {isWide && (
            <View style={styles.chips}>
              <ChipRow />
            </View>
          )}
          <TimelineControls />
        </TabTitleBar>
      }
      toolbar={!isWide && <ChipRow />}
      empty={<NothingToShow />}
    />
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: '55%' } });
