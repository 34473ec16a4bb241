import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { MediaFolder, MediaKind } from '@/models/media';

import { DeviceError } from '../deviceError';
import type { Consent, MediaWriter } from '../mediaStore';

import { privateUri } from './androidFiles';
import type { GalleryMedia } from './galleryMedia';
import { callNative, codeOf } from './nativeErrors';
import { fileUriOf, placeOfPath } from './storagePaths';

const tables: Record<MediaKind, string> = { photo: 'images/media', video: 'video/media' };
const mimeTypes: Record<MediaKind, string> = { photo: 'image/*', video: 'video/*' };

/** Android takes a new file under Download only through that folder's own collection. */
const collectionFor = ({ volume, path }: MediaFolder, mediaType: MediaKind): string =>
  `content://media/${volume}/${/^download(\/|$)/i.test(path) ? 'downloads' : tables[mediaType]}`;

async function deleteWithConsent(ids: readonly string[]): Promise<Consent> {
  try {
    await Asset.delete(ids.map((id) => new Asset(id)));
    return 'granted';
  } catch (error) {
    if (codeOf(error) === 'ERR_PERMISSIONS') return 'refused';
    throw error;
  }
}

/** expo-sharing takes one file, and turns down one on a card or in another profile's storage. */
async function sharedAsFile(id: string, mimeType: string): Promise<boolean> {
  const uri = await fileUriOf(id);
  if (uri === null) throw new DeviceError('missing');
  return shareAsync(uri, { mimeType }).then(
    () => true,
    () => false,
  );
}

export function androidWriter(native: GalleryMedia): MediaWriter {
  return {
    copyOriginal: (id, storedPath) => callNative(() => native.copyOriginal(id, privateUri(storedPath))),
    fingerprintItem: (id) => callNative(() => native.fingerprint(id)),
    fingerprintStored: (storedPath) => callNative(() => native.fingerprint(privateUri(storedPath))),

    writeBack: ({ storedPath, sha256, folder, filename, mediaType, modifiedAt, isFavorite }) =>
      callNative(async () => {
        // Given no folder, Android would choose one without saying so.
        if (folder.path === '') throw new DeviceError('folderRefused');
        const { rowId, path, sizeBytes } = await native.writeBack(
          privateUri(storedPath),
          sha256,
          collectionFor(folder, mediaType),
          folder.path,
          filename,
          modifiedAt,
          isFavorite,
        );
        // Listings name every item under `external`, whichever volume and collection it was written through.
        const id = `content://media/external/${tables[mediaType]}/${rowId}`;
        // The file is back by now, so a failed look at its flag must not fail the write.
        const keptFlag = isFavorite && (await new Asset(id).getFavorite().catch(() => false));
        return { id, uri: id, thumbnailUri: id, isFavorite: keptFlag, sizeBytes, ...placeOfPath(path) };
      }),

    delete: (ids) => callNative(() => deleteWithConsent(ids)),

    setFavorite: (ids, isFavorite) =>
      callNative(async () =>
        ids.length === 0 || (await native.requestFavorite(ids, isFavorite)) ? 'granted' : 'refused',
      ),

    share: (items) =>
      callNative(async () => {
        const [first] = items;
        if (!first) return;
        const isMixed = items.some(({ mediaType }) => mediaType !== first.mediaType);
        const mimeType = isMixed ? '*/*' : mimeTypes[first.mediaType];
        if (items.length === 1 && (await sharedAsFile(first.uri, mimeType))) return;
        await native.share(
          items.map(({ uri }) => uri),
          mimeType,
        );
      }),
  };
}
