import type { MediaUris } from '@/models/media';

/**
 * The app's own storage. Paths are relative to its root, such as `bin/3f2a.jpg`, and are text, never urls.
 * Writing creates missing folders. Calls reject with a `DeviceError`.
 */
export interface PrivateFiles {
  /** The names of a folder's files; none where the folder is missing. */
  list(folder: string): Promise<string[]>;
  /** Null where the file is missing. */
  stat(path: string): Promise<{ sizeBytes: number; modifiedAt: number } | null>;
  /** Null where the file is missing. */
  readText(path: string): Promise<string | null>;
  /** Not atomic: a kill or a full disk can leave the file cut short. */
  writeText(path: string, text: string): Promise<void>;
  /** Atomic. Rejects where `to` exists. */
  rename(from: string, to: string): Promise<void>;
  /** A missing file is not an error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  urisOf(path: string): MediaUris;
}
