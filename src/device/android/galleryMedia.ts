import { requireOptionalNativeModule } from 'expo';

import type { Fingerprint } from '../mediaStore';

/** The Kotlin module in `modules/gallery-media`. Uris are `content://` or `file://`. */
export interface GalleryMedia {
  copyOriginal(source: string, target: string): Promise<Fingerprint>;
  fingerprint(source: string): Promise<Fingerprint>;
  writeBack(
    source: string,
    sha256: string,
    collection: string,
    folder: string,
    filename: string,
    modifiedAt: number,
    isFavorite: boolean,
  ): Promise<{ rowId: string; path: string; sizeBytes: number }>;
  /** False where the user refuses. */
  requestFavorite(uris: readonly string[], isFavorite: boolean): Promise<boolean>;
  share(uris: readonly string[], mimeType: string): Promise<void>;
  /** In ISO 6709 form: `+48.8577+002.2950/`. */
  videoLocation(source: string): Promise<string | null>;
  secureWindow(secure: boolean): Promise<void>;
}

/** Null in a build that leaves the module out. */
export const loadGalleryMedia = (): GalleryMedia | null =>
  requireOptionalNativeModule<GalleryMedia>('GalleryMedia');
