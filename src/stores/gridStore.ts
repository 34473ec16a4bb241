import { createStore, type StoreApi } from 'zustand';

import type { MediaItem } from '@/models/media';
import { carryRuns, runsCover, withRun, type Run, type Runs } from '@/models/selection';

/** What one grid's tiles and headers watch. Each grid has its own. */
export interface GridState {
  /** The list that `selected` counts in. */
  items: readonly MediaItem[];
  /** Selection mode is on while this holds anything. */
  selected: Runs;
  /** While the list races, only these tiles show a picture. Null otherwise. */
  pictured: Runs | null;
  /** The shape for which the list draws beyond the screen. After a jump or a change of shape, the screen comes first. */
  drawsAheadFor: string | null;
}

export type GridStore = StoreApi<GridState>;

export const newGridStore = (): GridStore =>
  createStore<GridState>(() => ({ items: [], selected: [], pictured: null, drawsAheadFor: null }));

export const isSelecting = ({ selected }: GridState): boolean => selected.length > 0;

export const followItems = (store: GridStore, items: readonly MediaItem[]): void =>
  store.setState((state) => ({ items, selected: carryRuns(state.selected, state.items, items) }));

/** Selects a run, or deselects it where all of it is selected. */
export const toggleRun = (store: GridStore, run: Run): void =>
  store.setState(({ selected }) => ({ selected: withRun(selected, run, !runsCover(selected, ...run)) }));

export const selectAll = (store: GridStore): void =>
  store.setState(({ items }) => ({ selected: [[0, items.length]] }));

export const leaveSelection = (store: GridStore): void => store.setState({ selected: [] });
