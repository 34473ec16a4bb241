export type MediaKind = 'photo' | 'video';

/** A folder on a storage volume. Get one from `folderAt`, so that equal folders are one object. */
export interface MediaFolder {
  id: string;
  /** MediaStore's volume name: `external_primary`, or a card's id. */
  volume: string;
  /** From the volume's root, with no slash at either end: `DCIM/Camera`. */
  path: string;
  title: string;
  holdsScreenshots: boolean;
}

/** Where a file's pictures come from. On the phone the two are the same uri. */
export interface MediaUris {
  /** The whole photo, or the playable video. */
  uri: string;
  /** A still, good for a tile. */
  thumbnailUri: string;
}

/** What the system's index says about a file, before any of the app's rules. Times are epoch milliseconds. */
export interface IndexRow extends MediaUris {
  id: string;
  filename: string | null;
  mediaType: MediaKind;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  takenAt: number | null;
  modifiedAt: number | null;
  isFavorite: boolean;
  /** Null on Android's first page, and where the index does not say. */
  folder: MediaFolder | null;
}

export type ShelfName = 'bin' | 'vault';

/** Marks an item as a file in the bin or the vault. */
export interface ShelfMark {
  shelf: ShelfName;
  /** When it was deleted or hidden. */
  at: number;
  sizeBytes: number;
}

export interface MediaItem extends MediaUris {
  id: string;
  filename: string;
  mediaType: MediaKind;
  /** Zero where unknown. */
  width: number;
  height: number;
  durationMs: number | null;
  /** The item's date, by the rules in `itemDate.ts`. */
  createdAt: number;
  /** For a restored file, the time it had before. */
  modifiedAt: number;
  folder: MediaFolder;
  isFavorite: boolean;
  stored?: ShelfMark;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export const PRIMARY_VOLUME = 'external_primary';

const knownFolders = new Map<string, MediaFolder>();

export function folderAt(volume: string, path: string): MediaFolder {
  const id = `${volume}:${path}`;
  let folder = knownFolders.get(id);
  if (!folder) {
    const title = path.slice(path.lastIndexOf('/') + 1) || 'Storage';
    folder = { id, volume, path, title, holdsScreenshots: path.toLowerCase().includes('screenshot') };
    knownFolders.set(id, folder);
  }
  return folder;
}

export const UNKNOWN_FOLDER: MediaFolder = {
  id: 'unknown',
  volume: PRIMARY_VOLUME,
  path: '',
  title: 'Other',
  holdsScreenshots: false,
};

export const pathOf = ({ folder, filename }: Pick<MediaItem, 'folder' | 'filename'>): string =>
  folder.path ? `${folder.path}/${filename}` : filename;

/** The time that orders a list, newest first: the deletion in the bin, the item's date everywhere else. */
export const listedAt = (item: MediaItem): number =>
  item.stored?.shelf === 'bin' ? item.stored.at : item.createdAt;

/** The order of every list. The id settles equal times, so the order never changes between loads. */
export const newestFirst = (a: MediaItem, b: MediaItem): number =>
  listedAt(b) - listedAt(a) || (a.id < b.id ? 1 : a.id > b.id ? -1 : 0);
