import { itemFromRow } from '@/models/itemFromRow';
import { folderAt, newestFirst, PRIMARY_VOLUME } from '@/models/media';

export const NOW = Date.UTC(2025, 5, 20, 12);

let nextId = 1;

export function indexRow({ path = 'DCIM/Camera', ...fields } = {}) {
  const id = fields.id ?? `id${nextId++}`;
  return {
    id,
    uri: id,
    thumbnailUri: id,
    filename: 'a.jpg',
    mediaType: 'photo',
    width: 400,
    height: 300,
    durationMs: null,
    takenAt: null,
    modifiedAt: NOW,
    isFavorite: false,
    folder: folderAt(PRIMARY_VOLUME, path),
    ...fields,
  };
}

export const libraryItem = ({ exifDate, ...fields } = {}) => itemFromRow(indexRow(fields), { exifDate }, NOW);

/** Items, newest first, from the fields in which their rows differ. */
export const libraryOf = (rows) => rows.map((row) => libraryItem(row)).sort(newestFirst);
