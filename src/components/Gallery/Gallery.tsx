import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { JumpSheet } from '@/components/JumpSheet/JumpSheet';
import { MediaGrid } from '@/components/MediaGrid/MediaGrid';
import { Page } from '@/components/Page/Page';
import { SelectionBar } from '@/components/SelectionBar/SelectionBar';
import { GridContext } from '@/hooks/grid/gridContext';
import { useGridSession } from '@/hooks/grid/useGridSession';
import { useTabBarPlace } from '@/hooks/shell/useTabBarPlace';
import { sectionTopOfItem } from '@/models/gridGeometry';
import type { ListSource } from '@/models/listSource';
import { countOfRuns, itemsInRuns } from '@/models/selection';
import { leaveSelection, type GridStore } from '@/stores/gridStore';

import { LibraryBanners, UnlessLoading } from './LibraryStatus';
import { SelectionTitleBar } from './SelectionTitleBar';

interface GalleryProps {
  source: ListSource;
  /** Gives way to the selection's own bar. */
  titleBar: ReactNode;
  toolbar?: ReactNode;
  empty: ReactNode;
  /** When this changes the list is another one, such as a new search's results, and starts at the top. */
  topic?: unknown;
}

function SelectionActions({ source, store }: { source: ListSource; store: GridStore }): ReactNode {
  const count = useStore(store, ({ selected }) => countOfRuns(selected));
  return (
    <SelectionBar
      source={source}
      count={count}
      selectedItems={() => itemsInRuns(store.getState().items, store.getState().selected)}
      onDone={() => leaveSelection(store)}
    />
  );
}

/** A whole page around the grid, for any list: timeline, album, search results, Favourites, bin or vault. */
export function Gallery({ source, titleBar, toolbar, empty, topic }: GalleryProps): ReactNode {
  const { plan, driver, handles, inSelection, isFocused } = useGridSession(source);
  const [jumpFrom, setJumpFrom] = useState<number | null>(null);
  const isLibrary = source.kind !== 'bin' && source.kind !== 'vault';
  useTabBarPlace(isFocused && (inSelection || jumpFrom !== null));

  useLayoutEffect(() => {
    if (driver.offset > 0) driver.jumpTo(0);
  }, [driver, topic]);

  const openDates = (): void => {
    const { geometry, section } = driver.view.getState();
    setJumpFrom(geometry?.plan.starts[section] ?? 0);
  };
  const jumpToItem = (index: number): void => {
    if (driver.geometry) driver.jumpTo(sectionTopOfItem(driver.geometry, index));
    setJumpFrom(null);
  };

  return (
    <Page>
      {inSelection ? <SelectionTitleBar store={handles.store} /> : titleBar}
      {toolbar}
      {isLibrary && <LibraryBanners />}
      <View style={styles.body}>
        {/* The grid stays when it is empty, and so remembers the place for when its items return. */}
        <GridContext value={handles}>
          <MediaGrid plan={plan} driver={driver} onHeaderPress={openDates} />
        </GridContext>
        {plan.items.length === 0 && (
          <View style={StyleSheet.absoluteFill}>
            {isLibrary ? <UnlessLoading>{empty}</UnlessLoading> : empty}
          </View>
        )}
      </View>
      {inSelection && <SelectionActions source={source} store={handles.store} />}
      {jumpFrom !== null && (
        <JumpSheet
          items={plan.items}
          currentIndex={jumpFrom}
          onPick={jumpToItem}
          onClosed={() => setJumpFrom(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
