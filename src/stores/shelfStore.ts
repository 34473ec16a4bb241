import { create } from 'zustand';

import type { MediaItem, ShelfName } from '@/models/media';
import type { ShelfListing } from '@/services/shelf/Shelf';

/** What the bin and the vault list, in `newestFirst` order. The vault's list is empty while it is locked. */
export const useShelves = create<Record<ShelfName, readonly MediaItem[]>>(() => ({ bin: [], vault: [] }));

/** Whether each folder has been read. Until then an empty list says nothing. */
export const useShelfPhases = create<Record<ShelfName, ShelfListing['phase']>>(() => ({
  bin: 'loading',
  vault: 'loading',
}));
