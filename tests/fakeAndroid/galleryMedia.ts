// The local Kotlin module's arguments, results and error codes, over the stand-in's model of Android's rules.
import { folderAt } from '@/models/media';

import {
  android,
  codedError,
  contentUriOf,
  itemOfContentUri,
  pathOnDisk,
  privatePathOf,
  readableItem,
  systemWriter,
} from './state';

const codes = {
  noSpace: 'ERR_NO_SPACE',
  folderRefused: 'ERR_FOLDER_REFUSED',
  locationNeeded: 'ERR_LOCATION_NEEDED',
  missing: 'ERR_MISSING',
};

const withWriter = (work) =>
  work(systemWriter()).catch((error) => {
    throw codedError(codes[error.fault] ?? 'ERR_UNEXPECTED');
  });

const idOf = (uri) => itemOfContentUri(uri)?.id;
const signed = (degrees) => (degrees < 0 ? '' : '+') + degrees.toFixed(4);

export const galleryMedia = {
  copyOriginal: (source, target) =>
    withWriter((writer) => writer.copyOriginal(idOf(source), privatePathOf(target))),

  fingerprint: (source) =>
    withWriter((writer) =>
      source.startsWith('file:')
        ? writer.fingerprintStored(privatePathOf(source))
        : writer.fingerprintItem(idOf(source)),
    ),

  writeBack: (source, sha256, collection, path, filename, modifiedAt, isFavorite) =>
    withWriter(async (writer) => {
      android.requests.push({ writeBack: collection });
      const [, volume, table] = /^content:\/\/media\/([^/]+)\/(images\/media|video\/media|downloads)$/.exec(
        collection,
      );
      const { id } = await writer.writeBack({
        storedPath: privatePathOf(source),
        sha256,
        folder: folderAt(volume, path),
        filename,
        mediaType: table === 'video/media' ? 'video' : 'photo',
        modifiedAt,
        isFavorite,
      });
      const item = android.phone.library.get(id);
      return {
        rowId: contentUriOf(item).split('/').pop(),
        path: pathOnDisk(item),
        sizeBytes: item.sizeBytes,
      };
    }),

  requestFavorite: (uris, isFavorite) =>
    withWriter(
      async (writer) =>
        uris.length > 0 && (await writer.setFavorite(uris.map(idOf), isFavorite)) === 'granted',
    ),

  async share(uris, mimeType) {
    android.requests.push({ share: uris, mimeType });
    android.phone.shared.push(uris);
  },

  async videoLocation(source) {
    const { latitude, longitude } = readableItem(source);
    return typeof latitude === 'number' ? `${signed(latitude)}${signed(longitude)}/` : null;
  },

  async secureWindow(secure) {
    android.phone.isWindowSecure = secure;
  },
};
