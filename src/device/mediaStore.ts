import type { Coordinates, IndexRow, MediaFolder, MediaKind, MediaUris } from '@/models/media';

import type { Unsubscribe } from './unsubscribe';

/** Where an item is at this moment. */
export interface Whereabouts {
  folder: MediaFolder;
  filename: string;
  sizeBytes: number;
}

/** The system's media index. It lists only what the app has access to. */
export interface MediaStore {
  /** The newest `count` by date taken and the newest `count` by modified time, each once. Folders may be null. */
  listNewest(count: number): Promise<IndexRow[]>;
  /**
   * Every photo and video, in no promised order, with its folder.
   * Folders are looked up for new ids only, unless `freshFolders` asks for all of them again.
   */
  list(options?: { freshFolders: boolean }): Promise<IndexRow[]>;
  /** Read afresh. Null where the item is gone or cannot be seen. */
  locate(id: string): Promise<Whereabouts | null>;
  /** A photo's own EXIF date as local wall-clock time, `2011-01-13T14:33:39`, or null. */
  exifDate(id: string): Promise<string | null>;
  /** For an item's `uri`, in the library or in the app's own storage. Null where it has no position. */
  position(uri: string, mediaType: MediaKind): Promise<Coordinates | null>;
  /** Fires only when ids come or go, and does not say which. */
  subscribe(listener: () => void): Unsubscribe;
}

export type Consent = 'granted' | 'refused';

export interface Fingerprint {
  sha256: string;
  sizeBytes: number;
}

export interface WriteBackRequest {
  /** In the app's own storage. */
  storedPath: string;
  /** What the stored file must hash to. A write that does not match is removed and rejects. */
  sha256: string;
  folder: MediaFolder;
  filename: string;
  mediaType: MediaKind;
  /** Android may ignore these two. */
  modifiedAt: number;
  isFavorite: boolean;
}

export interface WrittenItem extends Whereabouts, MediaUris {
  id: string;
  /** True only where the flag is known to have been kept. */
  isFavorite: boolean;
}

/** Changes to the library. Calls reject with a `DeviceError`. */
export interface MediaWriter {
  /** Copies the original bytes into the app's own storage and syncs them. Returns the fingerprint of what it read. */
  copyOriginal(id: string, storedPath: string): Promise<Fingerprint>;
  /** Of an item's original bytes. */
  fingerprintItem(id: string): Promise<Fingerprint>;
  /** Of a file in the app's own storage. */
  fingerprintStored(storedPath: string): Promise<Fingerprint>;
  /** Creates the item, and its folder if need be. A taken name gets " (1)". Never overwrites. */
  writeBack(request: WriteBackRequest): Promise<WrittenItem>;
  /** One system dialog for all. Permanent. One stale id can fail the batch. */
  delete(ids: readonly string[]): Promise<Consent>;
  /** One system dialog for all. Fires no change event. */
  setFavorite(ids: readonly string[], isFavorite: boolean): Promise<Consent>;
  /** Opens the system's share sheet. */
  share(items: readonly { uri: string; mediaType: MediaKind }[]): Promise<void>;
}
