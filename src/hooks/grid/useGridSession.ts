import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useListItems } from '@/hooks/lists/useListItems';
import { useBackPress } from '@/hooks/shell/useBackPress';
import type { GridPlan } from '@/models/gridPlan';
import type { ListSource } from '@/models/listSource';
import { reportFirstPaint } from '@/stores/firstPaint';
import { followItems, isSelecting, leaveSelection, toggleRun } from '@/stores/gridStore';

import type { GridHandles } from './gridContext';
import { GridDriver } from './GridDriver';
import { useGridPlan } from './useGridPlan';
import { useReturnToTile } from './useReturnToTile';

export interface GridSession {
  plan: GridPlan;
  driver: GridDriver;
  handles: GridHandles;
  inSelection: boolean;
  isFocused: boolean;
}

/** Ties one grid to its list and its screen: items, plan, selection, Back, the tab's tap and the viewer. */
export function useGridSession(source: ListSource): GridSession {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const items = useListItems(source);
  const plan = useGridPlan(items, isFocused);
  const [driver] = useState(() => new GridDriver());
  const { store } = driver;
  // A screen's list never changes its name, though the object that names it may.
  const [list] = useState(source);
  const inSelection = useStore(store, isSelecting);

  useLayoutEffect(() => followItems(store, items), [store, items]);
  useBackPress(inSelection && isFocused, () => leaveSelection(store));
  useScrollToTop(useMemo(() => ({ current: { scrollToTop: () => driver.jumpTo(0) } }), [driver]));
  useReturnToTile(driver, isFocused);

  const hasItems = items.length > 0;
  useEffect(() => {
    if (hasItems) requestAnimationFrame(() => setTimeout(reportFirstPaint));
  }, [hasItems]);

  const handles = useMemo(
    (): GridHandles => ({
      store,
      press(index) {
        const state = store.getState();
        const item = state.items[index];
        if (isSelecting(state)) toggleRun(store, [index, index + 1]);
        else if (item) navigation.navigate('Viewer', { source: list, itemId: item.id, index });
      },
    }),
    [store, navigation, list],
  );

  return { plan, driver, handles, inSelection, isFocused };
}
