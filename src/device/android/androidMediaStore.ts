import { File } from 'expo-file-system';
import { addListener, Asset, AssetField, MediaType, type AssetMetadata } from 'expo-media-library';

import type { IndexRow, MediaFolder } from '@/models/media';
import { forEachInSlices } from '@/utils/forEachInSlices';

import type { MediaStore } from '../mediaStore';

import { coordinatesOfIso6709, dateOfExif, realPosition } from './fileFacts';
import { folderIndex } from './folderIndex';
import type { GalleryMedia } from './galleryMedia';
import { newestBy } from './mediaQuery';
import { callNative } from './nativeErrors';
import { fileUriOf, placeOfUri } from './storagePaths';

const { VIDEO } = MediaType;

const toRow = (asset: AssetMetadata, folder: MediaFolder | null): IndexRow => ({
  id: asset.id,
  uri: asset.id,
  thumbnailUri: asset.id,
  filename: asset.filename,
  mediaType: asset.mediaType === VIDEO ? 'video' : 'photo',
  width: asset.width,
  height: asset.height,
  durationMs: asset.mediaType === VIDEO ? asset.duration : null,
  takenAt: asset.creationTime,
  modifiedAt: asset.modificationTime,
  isFavorite: asset.isFavorite,
  folder,
});

export function androidMediaStore(native: GalleryMedia | null): MediaStore {
  const folders = folderIndex();

  return {
    listNewest: (count) =>
      callNative(async () => {
        const pages = await Promise.all(
          [AssetField.CREATION_TIME, AssetField.MODIFICATION_TIME].map((field) =>
            newestBy(field).limit(count).exeForMetadata(),
          ),
        );
        return [...new Map(pages.flat().map((asset) => [asset.id, toRow(asset, null)])).values()];
      }),

    // One unpaged query: the index cannot sort by id, so pages could skip or repeat rows.
    list: (options) =>
      callNative(async () => {
        const assets = await newestBy(AssetField.CREATION_TIME).exeForMetadata();
        const known = options?.freshFolders ? null : folders.known;
        const rows: IndexRow[] = [];
        const unplaced: IndexRow[] = [];
        await forEachInSlices(assets, (asset) => {
          const row = toRow(asset, known?.get(asset.id) ?? null);
          rows.push(row);
          if (!row.folder) unplaced.push(row);
        });
        await folders.place(unplaced);
        return rows;
      }),

    locate: (id) =>
      callNative(async () => {
        const uri = await fileUriOf(id);
        if (uri === null) return null;
        // The file's own length, since the index's can lag behind an edit. Null where its path is closed to us.
        return { ...placeOfUri(uri), sizeBytes: new File(uri).size || new File(id).size || 0 };
      }),

    exifDate: (id) => callNative(async () => dateOfExif(await new Asset(id).getExif())),

    position: (uri, mediaType) =>
      callNative(async () =>
        realPosition(
          mediaType === 'photo'
            ? await new Asset(uri).getLocation()
            : coordinatesOfIso6709(native && (await native.videoLocation(uri))),
        ),
      ),

    subscribe(listener) {
      const subscription = addListener(() => listener());
      return () => subscription.remove();
    },
  };
}
