import { folderAt, type MediaItem, type MediaKind, type MediaUris, type ShelfName } from './media';

/** A file in the bin or the vault, with all that is needed to put it back. Times are epoch milliseconds. */
export interface ShelfEntry {
  /** The stored file's name. */
  id: string;
  /** Null for a file that was found without a record. */
  originalId: string | null;
  originalVolume: string;
  originalRelativePath: string;
  filename: string;
  mediaType: MediaKind;
  width: number;
  height: number;
  durationMs: number | null;
  originalCreatedAt: number;
  originalModifiedAt: number;
  isFavorite: boolean;
  /** When it was deleted or hidden. */
  shelvedAt: number;
  sizeBytes: number;
}

/** Where an item goes when Android will not write to its own folder, or that folder is not known. */
export const fallbackFolders: Record<MediaKind, string> = {
  photo: 'Pictures/Restored',
  video: 'Movies/Restored',
};

export const storedPathOf = (shelf: ShelfName, entryId: string): string => `${shelf}/${entryId}`;

/** The item that an entry was made from, under the id and uris that it has now. */
export const itemOfEntry = (entry: ShelfEntry, id: string, uris: MediaUris): MediaItem => ({
  id,
  uri: uris.uri,
  thumbnailUri: uris.thumbnailUri,
  filename: entry.filename,
  mediaType: entry.mediaType,
  width: entry.width,
  height: entry.height,
  durationMs: entry.durationMs,
  createdAt: entry.originalCreatedAt,
  modifiedAt: entry.originalModifiedAt,
  folder: folderAt(entry.originalVolume, entry.originalRelativePath),
  isFavorite: entry.isFavorite,
});

export const bytesOfStored = (items: readonly MediaItem[]): number =>
  items.reduce((sum, item) => sum + (item.stored?.sizeBytes ?? 0), 0);
