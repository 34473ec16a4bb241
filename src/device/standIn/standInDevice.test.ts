import { folderAt, PRIMARY_VOLUME } from '@/models/media';

import { Phone } from './Phone';
import { standInDevice } from './standInDevice';

const dated = { path: 'DCIM/a.jpg', modifiedAt: 50, takenAt: 40, sizeBytes: 100, isFavorite: true };
const undated = { path: 'Pictures/b.png', modifiedAt: 60, sizeBytes: 100, isFavorite: true };

function setUp(options = {}, prompts = {}) {
  const phone = new Phone({ rows: [undated, dated], ...options });
  const { writer, files, ...device } = standInDevice(phone, { prompts });
  const idOf = (row) => phone.library.at(row.path).id;
  const copyBack = async (row, folder, filename) => {
    const { sha256 } = await writer.copyOriginal(idOf(row), 'bin/copy');
    const { id } = await writer.writeBack({
      ...row,
      storedPath: 'bin/copy',
      sha256,
      folder: folderAt(PRIMARY_VOLUME, folder),
      filename,
      mediaType: 'photo',
    });
    return phone.library.get(id);
  };
  return { ...device, phone, writer, files, idOf, copyBack };
}

test('a restored file keeps its bytes under a new id, and a taken name gets a number', async () => {
  const { phone, copyBack } = setUp();
  const original = phone.library.at(dated.path);
  const copy = await copyBack(dated, 'DCIM', 'A.jpg');

  expect(copy).toMatchObject({
    path: 'DCIM/A (1).jpg',
    content: original.content,
    modifiedAt: 50,
    isFavorite: true,
  });
  expect(copy.id).not.toBe(original.id);
  expect((await copyBack(dated, 'DCIM', 'a.jpg')).path).toBe('DCIM/a (2).jpg');
});

test('an undated file comes back modified now and not a favourite', async () => {
  const startedAt = Date.now();
  const copy = await setUp().copyBack(undated, 'Pictures/New', 'b.png');

  expect(copy.isFavorite).toBe(false);
  expect(copy.modifiedAt).toBeGreaterThanOrEqual(startedAt);
});

test.each(['Download', 'Movies', 'DCIM2', ''])('a photo cannot be written to "%s"', async (folder) => {
  await expect(setUp().copyBack(dated, folder, 'a.jpg')).rejects.toMatchObject({ fault: 'folderRefused' });
});

test('a full disk leaves a short copy, whose removal frees the space', async () => {
  const { writer, files, idOf } = setUp({ freeBytes: 30 });

  await expect(writer.copyOriginal(idOf(dated), 'bin/copy')).rejects.toMatchObject({ fault: 'noSpace' });
  expect(await files.stat('bin/copy')).toMatchObject({ sizeBytes: 30 });
  expect((await writer.fingerprintStored('bin/copy')).sha256).not.toBe(
    (await writer.fingerprintItem(idOf(dated))).sha256,
  );
  await files.remove('bin/copy');
  expect(await files.freeBytes()).toBe(30);
});

test('the original bytes need location access', async () => {
  const { writer, idOf } = setUp({ hasLocation: false });

  await expect(writer.copyOriginal(idOf(dated), 'bin/copy')).rejects.toMatchObject({
    fault: 'locationNeeded',
  });
});

test('one stale id fails a whole delete', async () => {
  const { phone, writer, idOf } = setUp();

  await expect(writer.delete([idOf(dated), 'gone'])).rejects.toMatchObject({ fault: 'missing' });
  expect(phone.library.items()).toHaveLength(2);
});

test('a delete dialog outlives the app, and holds its next run in the background', async () => {
  let answer;
  const { phone, writer, idOf } = setUp({}, { consent: () => new Promise((resolve) => (answer = resolve)) });
  const deleting = writer.delete([idOf(dated)]);
  phone.killApp();
  const nextRun = standInDevice(phone);

  expect(nextRun.lifecycle.isInFront()).toBe(false);
  answer(true);
  await deleting;
  expect(nextRun.lifecycle.isInFront()).toBe(true);
  expect(await nextRun.media.list()).toMatchObject([{ filename: 'b.png' }]);
});

test('partial access hides files until the user selects more', async () => {
  const { media, access, idOf } = setUp({ access: 'partial' });

  expect(await media.list()).toHaveLength(1);
  expect(await media.locate(idOf(undated))).toBeNull();
  await access.changeSelection();
  expect(await media.list()).toHaveLength(2);
});
