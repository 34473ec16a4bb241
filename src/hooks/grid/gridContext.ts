import { createContext } from 'react';

import { newGridStore, type GridStore } from '@/stores/gridStore';

export interface GridHandles {
  store: GridStore;
  /** A tap on a tile: opens it or, in selection mode, toggles it. */
  press(index: number): void;
}

/** Never changes for a grid, so reading it costs a tile no render. */
export const GridContext = createContext<GridHandles>({ store: newGridStore(), press: () => undefined });
