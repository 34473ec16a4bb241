import * as fc from 'fast-check';

import { libraryOf, NOW } from '../../tests/libraryItems';

import { albumsOf, albumTitle } from './albums';
import { folderAt, PRIMARY_VOLUME } from './media';

const albumsIn = (folders) =>
  albumsOf(libraryOf(folders.map((folder, at) => ({ folder, takenAt: NOW - at }))));
const onPhone = (path) => folderAt(PRIMARY_VOLUME, path);

test('folders of one name show as much of their way as tells them apart', () => {
  const paths = ['Trips/Spain/Day 1', 'Trips/Utah/Day 1', '2023/Rome/Best', '2024/Rome/Best', 'Download'];
  const folders = [...paths.map(onPhone), onPhone('DCIM/Camera'), folderAt('1a2b-3c4d', 'DCIM/Camera')];
  expect(albumsIn(folders).map(albumTitle)).toEqual([
    'Day 1 (Spain)',
    'Day 1 (Utah)',
    'Best (2023/Rome)',
    'Best (2024/Rome)',
    'Download',
    'Camera (Phone/DCIM)',
    'Camera (SD card 1A2B-3C4D/DCIM)',
  ]);
});

test('items whose folder is not known yet make no album', () => expect(albumsIn([null])).toEqual([]));

test('every folder is one album, with its count, its newest item and a title of its own', () => {
  const folder = fc
    .tuple(
      fc.constantFrom(PRIMARY_VOLUME, 'aaaa-1111', 'bbbb-2222'),
      fc.array(fc.constantFrom('a', 'b', 'Phone'), { maxLength: 3 }),
    )
    .map(([volume, names]) => folderAt(volume, names.join('/')));
  fc.assert(
    fc.property(fc.array(folder, { maxLength: 40, size: 'max' }), (folders) => {
      const albums = albumsIn(folders);
      expect(albums.map((album) => [album.folder, album.itemCount, album.cover.createdAt])).toEqual(
        [...new Set(folders)].map((one) => [
          one,
          folders.filter((other) => other === one).length,
          NOW - folders.indexOf(one),
        ]),
      );
      expect(new Set(albums.map(albumTitle)).size).toBe(albums.length);
    }),
    { seed: 22, numRuns: 200 },
  );
});
