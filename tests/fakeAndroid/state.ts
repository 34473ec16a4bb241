// The fakes in this folder give the libraries' JavaScript API as their sources have it: the uris, the null
// fields and the error codes. The files and the user behind them are the stand-in's `Phone` and `Prompts`.
import { noPictures } from '@/device/standIn/mediaUris';
import { standInWriter } from '@/device/standIn/standInWriter';
import { PRIMARY_VOLUME } from '@/models/media';

export const android = {
  phone: undefined,
  prompts: undefined,
  apiLevel: 35,
  hasModule: true,
  /** The name of each asynchronous call into expo-media-library so far. */
  calls: [],
  /** Each call that opened a share sheet, and each `writeBack`, with its arguments. */
  requests: [],
};

/** Android's own side of a write: its rules, its dialogs and the change itself. */
export const systemWriter = () => standInWriter(android.phone, android.prompts, noPictures);

export const codedError = (code) => Object.assign(new Error(code), { code });

const rowIdOf = (item) => Number(item.id.replace(/\D/g, ''));

export const contentUriOf = (item) =>
  `content://media/external/${item.mediaType === 'video' ? 'video' : 'images'}/media/${rowIdOf(item)}`;

export function itemOfContentUri(uri) {
  const item = android.phone.visibleItem(`media-${uri.split('/').pop().padStart(8, '0')}`);
  return item && contentUriOf(item) === uri ? item : undefined;
}

export const pathOnDisk = ({ volume, path }) =>
  `/storage/${volume === PRIMARY_VOLUME ? 'emulated/0' : volume.toUpperCase()}/${path}`;

/** As `Uri.fromFile`. */
export const fileUriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** As `File(URI.create(uri))`, which rejects a query, a fragment and unescaped punctuation. */
export function pathOfFileUri(uri) {
  if (!uri.startsWith('file:///') || /[\s"#<>?[\\\]^`{|}]/.test(uri)) throw codedError('ERR_UNEXPECTED');
  return decodeURIComponent(uri.slice('file://'.length));
}

export const PRIVATE_ROOT = '/data/user/0/app.photogalleryviewer/files/';

export const privatePathOf = (uri) => pathOfFileUri(uri).slice(PRIVATE_ROOT.length);

/** The library item, or the one that a private file is a copy of, as a plain read would give it. */
export function readableItem(uri) {
  const { files, hasLocation } = android.phone;
  const isStored = uri.startsWith('file:');
  const item = isStored ? files.get(privatePathOf(uri))?.copyOf : itemOfContentUri(uri);
  if (!item) throw codedError('ERR_UNEXPECTED');
  return isStored || hasLocation || !item.latitude ? item : { ...item, latitude: 0, longitude: 0 };
}
