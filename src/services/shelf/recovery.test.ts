import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  calm,
  dieAfter,
  heldDialog,
  NOW,
  pass,
  pathsOf,
  phoneWith,
  photo,
  useFakeClock,
} from '../../../tests/shelves/runApp';

const [A, B] = ['DCIM/Camera/a.jpg', 'DCIM/Camera/b.jpg'];

beforeEach(() => {
  useFakeClock();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

async function killedUnderDialog(options = {}) {
  const phone = phoneWith([photo(A)], options);
  const dialog = heldDialog();
  const app = await phone.start({ consent: dialog.ask });
  dieAfter(app.device.writer, 'delete');
  void app.actions.moveTo('bin', app.items);
  await calm();
  phone.killApp();
  const answer = (isAllowed) => (dialog.answer(isAllowed), calm());
  return { phone, answer };
}

async function binned(...paths) {
  const phone = phoneWith(paths.map((name) => photo(name)));
  const app = await phone.start();
  await app.actions.moveTo('bin', app.items);
  return { phone, stored: app.bin.find(({ filename }) => filename === 'a.jpg').id };
}

it('lists an item whose app was killed between the system delete and the entry', async () => {
  const { phone, answer } = await killedUnderDialog();
  await answer(true);
  const app = await phone.start();
  expect([phone.paths(), pathsOf(app.bin)]).toEqual([[], [A]]);
  expect([...phone.values.keys()]).toEqual([app.bin[0].id]);
});

it.each([
  [true, [A], []],
  [false, [], [A]],
])('waits for a delete dialog that outlived the app (accepted: %s)', async (isAllowed, inBin, inLibrary) => {
  const { phone, answer } = await killedUnderDialog();
  const app = await phone.start();
  await pass(60_000);
  await answer(isAllowed);
  expect([pathsOf(app.bin), phone.paths(), phone.files.size]).toEqual([inBin, inLibrary, inBin.length * 2]);
});

it('does not take "not listed" under partial access for a reason to drop a copy', async () => {
  const { phone, answer } = await killedUnderDialog({ access: 'partial' });
  await answer(false);
  phone.library.selected.clear();
  expect(pathsOf((await phone.start()).bin)).toEqual([A]);
});

it('clears a copy that was never finished', async () => {
  const phone = phoneWith([photo(A)]);
  const app = await phone.start();
  dieAfter(app.device.writer, 'copyOriginal');
  void app.actions.moveTo('bin', app.items);
  await calm();
  expect(phone.files.size).toBe(2);
  expect([(await phone.start()).bin, phone.files.size, phone.paths()]).toEqual([[], 0, [A]]);
});

it('lists the bin and the vault after AsyncStorage is wiped, and fills it again', async () => {
  const phone = phoneWith([photo(A), photo(B)]);
  const first = await phone.start();
  await first.actions.moveTo('bin', first.items.slice(0, 1));
  await first.actions.moveTo('vault', first.items);
  const values = new Map(phone.values);
  phone.values.clear();
  const app = await phone.start();
  expect([app.bin, app.vault]).toEqual([first.bin, first.vault]);
  const parsed = (stored) => [...stored].map(([key, text]) => [key, JSON.parse(text)]);
  expect(parsed(phone.values)).toEqual(parsed(values));
});

it('removes nothing on a timer', async () => {
  const { phone } = await binned(A);
  await pass(1000 * 86_400_000);
  expect(pathsOf((await phone.start()).bin)).toEqual([A]);
});

it('leaves out an entry whose file is gone, and the others work', async () => {
  const { phone, stored } = await binned(A, B);
  phone.files.delete(stored);
  const app = await phone.start();
  expect([pathsOf(app.bin), phone.values.size, phone.files.size]).toEqual([[B], 1, 2]);
  await app.actions.moveFrom('bin', app.bin);
  expect(phone.paths()).toEqual([B]);
});

it('adopts a file without a record', async () => {
  const phone = phoneWith([]);
  phone.seedFile('vault/Holiday.MOV', photo('x.mov'));
  const app = await phone.start();
  expect(phone.files.has('vault/Holiday.MOV.json')).toBe(true);
  await app.actions.moveFrom('vault', app.vault);
  expect(phone.library.items()).toMatchObject([{ path: 'Movies/Restored/Holiday.MOV', content: 'x.mov' }]);
});

it.each(['', '{"version":1,"filena', '{"version":1,"filename":7}', 'null'])(
  'lists a file whose record is damaged (%s), by AsyncStorage where that still has it',
  async (text) => {
    const { phone, stored } = await binned(A);
    phone.seedFile(`${stored}.json`, text);
    expect(pathsOf((await phone.start()).bin)).toEqual([A]);
    phone.values.set(stored, text);
    expect((await phone.start()).bin).toMatchObject([{ id: stored }]);
  },
);

it('never erases or rewrites a record of a later version', async () => {
  const later = '{"version":2,"anything":true}';
  const phone = phoneWith([]);
  const records = ['bin/a.jpg.json', 'bin/b.jpg.json', 'bin/c.jpg.pending', 'bin/c.jpg.part'];
  for (const name of records) phone.seedFile(name, later);
  phone.seedFile('bin/a.jpg', photo(A));
  phone.values.set('bin/b.jpg', later);
  const app = await phone.start();
  expect(app.bin).toMatchObject([{ id: 'bin/a.jpg' }]);
  await app.actions.moveFrom('bin', app.bin);
  expect(records.map((name) => phone.files.get(name).content)).toEqual(records.map(() => later));
  expect(phone.values.get('bin/b.jpg')).toBe(later);
});

it('says when a folder cannot be read, and reads it on the next try', async () => {
  const { phone } = await binned(A);
  const keys = jest.spyOn(phone.files, 'keys').mockImplementation(() => {
    throw new Error('I/O error');
  });
  const app = await phone.start();
  expect([app.phases.bin, phone.values.size]).toEqual(['failed', 1]);
  keys.mockRestore();
  await app.recover();
  expect([app.phases.bin, pathsOf(app.bin)]).toEqual(['ready', [A]]);
});

it('opens what format 1 stored', async () => {
  const root = path.join(__dirname, '../../../tests/shelves/format-1');
  const phone = phoneWith([photo('Pictures/old.png', { takenAt: null, modifiedAt: NOW, sizeBytes: 2048 })]);
  for (const name of readdirSync(root, { recursive: true })) {
    const file = path.join(root, name);
    if (statSync(file).isFile()) phone.seedFile(name.split(path.sep).join('/'), readFileSync(file, 'utf8'));
  }
  const app = await phone.start();
  expect(app.items).toMatchObject([{ createdAt: Date.UTC(2021, 4, 4) }]);
  expect(pathsOf(app.bin)).toEqual(['DCIM/Camera/IMG_20240612.jpg', 'Pictures/Café/Été.PNG']);
  expect(app.bin[1]).toMatchObject({
    width: 4000,
    height: 3000,
    createdAt: 1718193600000,
    isFavorite: true,
    stored: { at: 1735689600000, sizeBytes: 12 },
  });
  expect(app.vault).toMatchObject([
    { filename: 'VID_0001.mp4', mediaType: 'video', durationMs: 12000, folder: { volume: '1234-abcd' } },
  ]);
});
