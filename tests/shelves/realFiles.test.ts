import { existsSync, readFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { diskDevice, fingerprintOfFile } from './diskDevice';
import { runApp, useFakeClock } from './runApp';

const MEDIA = path.resolve(__dirname, '../../../shared/media');
const COPIED_AT = Date.UTC(2022, 1, 2);

let root;
beforeEach(useFakeClock);
beforeEach(async () => (root = await fs.mkdtemp(path.join(tmpdir(), 'gallery-'))));
afterEach(() => fs.rm(root, { recursive: true, force: true }));

async function hashesUnder(folder) {
  const hashes = {};
  for (const name of await fs.readdir(folder, { recursive: true })) {
    const file = path.join(folder, name);
    if ((await fs.stat(file)).isFile()) hashes[name] = (await fingerprintOfFile(file)).sha256;
  }
  return hashes;
}

function placeAfterRestore({ path: original, mediaType }) {
  const isVideo = mediaType === 'video';
  if (/^(DCIM|Pictures)\//.test(original) || (isVideo && original.startsWith('Movies/'))) return original;
  return `${isVideo ? 'Movies' : 'Pictures'}/Restored/${path.basename(original)}`;
}

(existsSync(MEDIA) ? it : it.skip)(
  'takes a phone’s real files through the bin and the vault and back',
  async () => {
    const files = JSON.parse(readFileSync(path.join(MEDIA, 'phone-expected.json'), 'utf8'));
    const [storage, home] = [path.join(root, 'storage'), path.join(root, 'app')];
    for (const file of files) {
      await fs.mkdir(path.dirname(path.join(storage, file.path)), { recursive: true });
      await fs.copyFile(path.join(MEDIA, 'phone', file.path), path.join(storage, file.path));
    }
    const rows = files.map((file, index) => ({
      ...file,
      takenAt: file.takenUtc && Date.parse(file.takenUtc),
      modifiedAt: COPIED_AT + index * 1000,
      isFavorite: index % 3 === 0,
    }));
    const { phone, device } = diskDevice(storage, home, rows);
    // Each run has an empty AsyncStorage, so all that it knows comes from the files.
    const restart = async () => {
      phone.killApp();
      const app = runApp(device);
      await app.started;
      return app;
    };
    const factsOf = ({ items }) =>
      items.map(({ filename, createdAt, isFavorite }) => `${filename} ${createdAt} ${isFavorite}`).sort();
    const before = factsOf(await restart());
    expect(before).toHaveLength(files.length);

    for (const shelf of ['bin', 'vault']) {
      let app = await restart();
      expect(await app.actions.moveTo(shelf, app.items)).toMatchObject({ done: files.length });
      expect(await hashesUnder(storage)).toEqual({});

      app = await restart();
      expect(await app.actions.moveFrom(shelf, app[shelf])).toMatchObject({ done: files.length });
      expect(await hashesUnder(storage)).toEqual(
        Object.fromEntries(files.map((file) => [placeAfterRestore(file), file.sha256])),
      );
      expect(await fs.readdir(path.join(home, shelf))).toEqual([]);
      expect(factsOf(await restart())).toEqual(before);
    }
  },
);
