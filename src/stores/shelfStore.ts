import { create } from 'zustand';

import type { MediaItem, ShelfName } from '@/models/media';

/** What the bin and the vault list, in `newestFirst` order. The vault's list is empty while it is locked. */
export const useShelves = create<Record<ShelfName, readonly MediaItem[]>>(() => ({ bin: [], vault: [] }));
