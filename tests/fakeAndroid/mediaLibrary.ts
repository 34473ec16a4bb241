import {
  android,
  codedError,
  contentUriOf,
  fileUriOf,
  itemOfContentUri,
  pathOnDisk,
  readableItem,
  systemWriter,
} from './state';

export { AssetField } from '../../node_modules/expo-media-library/src/types/AssetField';
export { MediaType } from '../../node_modules/expo-media-library/src/types/MediaType';

const bucketOf = (item) =>
  pathOnDisk(item)
    .replace(/[^/]*$/, '')
    .toLowerCase();

const song = {
  bucket: '/storage/emulated/0/music/',
  metadata: { id: 'content://media/external/audio/media/1', filename: 'song.mp3', mediaType: 'audio' },
};

function indexRows() {
  const { phone } = android;
  const rows = phone.library
    .items()
    .filter((item) => phone.canSee(item))
    .map((item) => ({
      bucket: bucketOf(item),
      metadata: {
        id: contentUriOf(item),
        filename: item.path.split('/').pop(),
        mediaType: item.mediaType === 'video' ? 'video' : 'image',
        width: item.width ?? null,
        height: item.height ?? null,
        duration: item.durationMs || null,
        creationTime: item.takenAt || null,
        modificationTime: Math.floor(item.modifiedAt / 1000) * 1000 || null,
        isFavorite: item.isFavorite,
      },
    }));
  // Unsorted, the index promises no order.
  return [song, ...rows.reverse()];
}

export class Query {
  filters = [];
  order = () => 0;
  count = Infinity;

  within(field, values) {
    this.filters.push(({ metadata }) => values.includes(metadata[field]));
    return this;
  }

  album({ id }) {
    this.filters.push(({ bucket }) => bucket === id);
    return this;
  }

  orderBy({ key, ascending = true }) {
    // SQLite ranks null below every number.
    const rank = (metadata) => metadata[key] ?? -Number.MAX_SAFE_INTEGER;
    this.order = (a, b) => (ascending ? 1 : -1) * (rank(a) - rank(b));
    return this;
  }

  limit(count) {
    this.count = count;
    return this;
  }

  async exeForMetadata() {
    android.calls.push('exeForMetadata');
    return indexRows()
      .filter((row) => this.filters.every((keeps) => keeps(row)))
      .map(({ metadata }) => metadata)
      .sort(this.order)
      .slice(0, this.count);
  }
}

export const Album = {
  async getAll() {
    android.calls.push('getAll');
    return [...new Set(indexRows().map(({ bucket }) => bucket))].map((id) => ({ id }));
  },
};

export class Asset {
  constructor(id) {
    this.id = id;
  }

  async getUri() {
    android.calls.push('getUri');
    const item = itemOfContentUri(this.id);
    if (!item) throw codedError('ERR_ASSET_PROPERTY_NOT_FOUND');
    return fileUriOf(pathOnDisk(item));
  }

  async getFavorite() {
    android.calls.push('getFavorite');
    return itemOfContentUri(this.id)?.isFavorite ?? false;
  }

  async getExif() {
    android.calls.push('getExif');
    const { exifDate } = readableItem(this.id);
    return exifDate ? { DateTimeOriginal: exifDate.replace(/-/g, ':').replace('T', ' ') } : {};
  }

  async getLocation() {
    android.calls.push('getLocation');
    const { mediaType, latitude, longitude } = readableItem(this.id);
    return mediaType === 'photo' && typeof latitude === 'number' ? { latitude, longitude } : null;
  }

  static async delete(assets) {
    android.calls.push('delete');
    const items = assets.map(({ id }) => itemOfContentUri(id));
    if (items.includes(undefined)) throw codedError('ERR_UNEXPECTED');
    const consent = await systemWriter().delete(items.map(({ id }) => id));
    if (consent === 'refused') throw codedError('ERR_PERMISSIONS');
  }
}

export const addListener = (listener) => ({
  remove: android.phone.library.changes.subscribe(() => listener({ hasIncrementalChanges: false })),
});
