import { isBelievable, itemDate } from './itemDate';
import { UNKNOWN_FOLDER, type IndexRow, type MediaItem } from './media';

export interface Remembered {
  exifDate: string | null | undefined;
  /** The modified time that a restored file had before. */
  formerTime: number | undefined;
}

/** Only photos without a date taken have their EXIF date read. */
export const wantsExifDate = (row: IndexRow, now: number): boolean =>
  row.mediaType === 'photo' && !isBelievable(row.takenAt, now);

export function itemFromRow(row: IndexRow, { exifDate, formerTime }: Remembered, now: number): MediaItem {
  const filename = row.filename ?? 'Unnamed';
  const modifiedAt = formerTime ?? row.modifiedAt ?? 0;
  const width = row.width ?? 0;
  const height = row.height ?? 0;
  const isSized = width > 0 && height > 0;
  return {
    id: row.id,
    uri: row.uri,
    thumbnailUri: row.thumbnailUri,
    filename,
    mediaType: row.mediaType,
    width: isSized ? width : 0,
    height: isSized ? height : 0,
    durationMs: row.durationMs,
    createdAt: itemDate({ takenAt: row.takenAt, exifDate, filename, modifiedAt }, now),
    modifiedAt,
    folder: row.folder ?? UNKNOWN_FOLDER,
    isFavorite: row.isFavorite,
  };
}

export const isSameItem = (a: MediaItem, b: MediaItem): boolean =>
  a.id === b.id &&
  a.createdAt === b.createdAt &&
  a.modifiedAt === b.modifiedAt &&
  a.isFavorite === b.isFavorite &&
  a.folder === b.folder &&
  a.filename === b.filename &&
  a.width === b.width &&
  a.height === b.height &&
  a.durationMs === b.durationMs &&
  a.thumbnailUri === b.thumbnailUri;
