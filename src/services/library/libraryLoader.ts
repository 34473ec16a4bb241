import type { AccessLevel } from '@/device/mediaAccess';
import type { IndexRow, MediaItem } from '@/models/media';

export interface Catalogue {
  access: AccessLevel | 'unknown';
  /** `firstPage` holds only the newest items. After `failed`, the items are those of the last good load. */
  phase: 'loading' | 'firstPage' | 'complete' | 'failed';
  items: readonly MediaItem[];
}

/** The modified times that restored files had before, by id, for those of `rows` that were restored. */
export type FormerTimes = (rows: readonly IndexRow[]) => Promise<ReadonlyMap<string, number>>;

export interface LibraryLoader {
  /** Reads access and the index again. Calls made during a load share one more load. Never rejects. */
  reload(options?: { freshFolders: boolean }): Promise<void>;
  requestAccess(): Promise<void>;
  changeSelection(): Promise<void>;
  /** Shows our own delete at once, without a reload. */
  drop(ids: readonly string[]): void;
  /** Shows our own change of the favourite flag at once, without a reload. */
  markFavorite(ids: readonly string[], isFavorite: boolean): void;
  /** Shows restored items, under their new ids, at once, without a reload. */
  add(items: readonly MediaItem[]): void;
  /** Runs a long write. Its change events make one reload at the end, not one each. */
  whileWriting<Result>(work: () => Promise<Result>): Promise<Result>;
}
