import { DeviceError } from '@/device/deviceError';

import {
  calm,
  heldDialog,
  NOW,
  pass,
  pathsOf,
  phoneWith,
  photo,
  useFakeClock,
} from '../../../tests/shelves/runApp';

const MB = 1_000_000;
const [A, B, C] = ['DCIM/Camera/a.jpg', 'DCIM/Camera/b.jpg', 'DCIM/Camera/c.jpg'];
const named = (items, name) => items.filter(({ filename }) => filename === name);

beforeEach(() => {
  useFakeClock();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe.each([
  ['bin', '2 items moved to the bin', '2 items restored'],
  ['vault', '2 items hidden', '2 items unhidden'],
])('the %s', (shelf, stowedText, backText) => {
  it('takes items with one dialog, and gives them back whole', async () => {
    const phone = phoneWith([photo(A, { isFavorite: true }), photo(B, { volume: '1234-abcd' })]);
    const consent = jest.fn(async () => true);
    const app = await phone.start({ consent });
    const before = phone.library.items().map(({ id: _, ...item }) => item);

    await app.actions.moveTo(shelf, app.items);
    expect(consent.mock.calls).toEqual([['delete', 2]]);
    expect([app.items, phone.paths(), pathsOf(app[shelf])]).toEqual([[], [], [A, B]]);
    expect(app.notice).toEqual({ text: stowedText });
    expect([...phone.values.keys()].sort()).toEqual(app[shelf].map(({ id }) => id).sort());

    await app.actions.moveFrom(shelf, app[shelf]);
    expect(app.notice).toEqual({ text: backText });
    expect(pathsOf(app.items)).toEqual([A, B]);
    for (const item of before) expect(phone.library.at(item.path, item.volume)).toMatchObject(item);
    expect([app[shelf], await app.device.files.list(shelf), phone.values.size]).toEqual([[], [], 0]);
  });

  it('changes nothing when the user refuses', async () => {
    const phone = phoneWith([photo(A)]);
    const app = await phone.start({ consent: async () => false });
    await app.actions.moveTo(shelf, app.items);
    expect(app.notice.text).toBe('Not deleted — permission refused');
    expect([pathsOf(app.items), app[shelf], phone.files.size, app.pending]).toEqual([[A], [], 0, null]);
  });
});

describe('deleting', () => {
  it('has the record and the verified copy in place before it asks the system', async () => {
    const phone = phoneWith([photo(A)]);
    const app = await phone.start({ consent: heldDialog().ask });
    void app.actions.moveTo('bin', app.items);
    await calm();
    const [record, copy] = phone.files.keys();
    expect(record).toBe(`${copy}.pending`);
    expect(phone.files.get(copy).content).toBe(A);
  });

  it('says how much a 5 MB file needs with 1 MB free, and points to a bin that holds something', async () => {
    const phone = phoneWith([photo(A, { sizeBytes: 5 * MB }), photo(B, { sizeBytes: 2 * MB })], {
      freeBytes: MB,
    });
    const app = await phone.start();
    await app.actions.moveTo('bin', named(app.items, 'a.jpg'));
    expect(app.notice).toEqual({ text: 'Not enough space', detail: 'This needs 5 MB free.' });
    expect([phone.paths(), phone.files.size]).toEqual([[A, B], 0]);

    phone.freeBytes = 3 * MB;
    await app.actions.moveTo('bin', named(app.items, 'b.jpg'));
    await app.actions.moveTo('vault', app.items);
    expect(app.notice.detail).toBe('This needs 5 MB free. Emptying the recycle bin frees 2 MB.');
  });

  it('deletes nothing and leaves no partial copy when the disk fills half way', async () => {
    const phone = phoneWith([photo(A, { sizeBytes: MB }), photo(B, { sizeBytes: MB })], {
      freeBytes: 1.5 * MB,
    });
    const app = await phone.start();
    app.device.files.freeBytes = async () => Infinity;
    await app.actions.moveTo('bin', app.items);
    expect(app.notice.text).toBe('Not enough space');
    expect([phone.paths(), phone.files.size, phone.freeBytes]).toEqual([[A, B], 0, 1.5 * MB]);
  });

  it.each(['write', 'read'])('makes no delete request when the %s comes out short', async (side) => {
    const phone = phoneWith([photo(A)]);
    const consent = jest.fn();
    const app = await phone.start({ consent });
    const { copyOriginal, fingerprintStored } = app.device.writer;
    app.device.writer.copyOriginal = async (id, path) => {
      const read = await copyOriginal(id, path);
      phone.files.get(path).sizeBytes--;
      return side === 'write' ? read : fingerprintStored(path);
    };
    await app.actions.moveTo('bin', app.items);
    expect(consent).not.toHaveBeenCalled();
    expect(app.notice).toEqual({ text: 'Something went wrong', detail: '1 item not deleted.' });
    expect([phone.paths(), phone.files.size]).toEqual([[A], 0]);
  });

  it.each([
    [true, [], '1 item moved to the bin'],
    [false, [A], 'Nothing moved — location access refused'],
  ])('asks for missing location access first (granted: %s)', async (isGranted, left, text) => {
    const phone = phoneWith([photo(A)], { hasLocation: false });
    const app = await phone.start({ location: async () => isGranted });
    await app.actions.moveTo('bin', app.items);
    expect([phone.paths(), app.notice.text]).toEqual([left, text]);
  });

  it.each([
    ['cannot be seen', (phone) => phone.unmounted.add('external_primary')],
    ['has other bytes', (phone) => phone.library.add([photo(A, { content: 'edited' })])],
    ['cannot be read', (phone) => (phone.hasLocation = false)],
  ])('keeps the copy after a refusal when the original %s', async (_, meddle) => {
    const phone = phoneWith([photo(A)]);
    const app = await phone.start({ consent: async () => (meddle(phone), false) });
    await app.actions.moveTo('bin', app.items);
    expect(app.bin.map(({ id }) => phone.files.get(id).content)).toEqual([A]);
  });

  it('lists what a delete removed although it reported an error', async () => {
    const phone = phoneWith([photo(A), photo(B)]);
    const app = await phone.start();
    app.device.writer.delete = async () => {
      phone.library.remove([A]);
      throw new DeviceError('failed');
    };
    await app.actions.moveTo('bin', app.items);
    expect([pathsOf(app.bin), pathsOf(app.items)]).toEqual([[A], [B]]);
    expect(app.notice.text).toBe('1 item moved to the bin, 1 item not deleted');
  });

  it('goes on without an item that has vanished, and spares one that was edited after its copy', async () => {
    const phone = phoneWith([photo(A), photo(B), photo(C)]);
    const app = await phone.start();
    const { items } = app;
    phone.library.remove([C]);
    phone.setInFront(false);
    const moved = app.actions.moveTo('bin', items);
    await calm();
    phone.library.add([photo(B, { content: 'edited', sizeBytes: 7 })]);
    phone.setInFront(true);
    expect(await moved).toMatchObject({ asked: 3, done: 1 });
    expect(phone.library.items()).toMatchObject([{ path: B, content: 'edited' }]);
  });

  it('keeps odd names out of its paths, and brings them back as they were', async () => {
    const paths = [
      'Pictures/100% #1?/Café ..JPG',
      'Pictures/x/notes.json',
      'Pictures/x/a.part',
      'Pictures/x/bare',
    ];
    const phone = phoneWith(paths.map((path) => photo(path)));
    const first = await phone.start();
    await first.actions.moveTo('bin', first.items);
    const app = await phone.start();
    for (const { id } of app.bin) expect(id).toMatch(/^bin\/[a-z0-9-]+\.jpg$/);
    await app.actions.moveFrom('bin', app.bin);
    expect(phone.paths()).toEqual([...paths].sort());
  });

  it('lists the newest deletion first, and empties the picture caches after Hide', async () => {
    const phone = phoneWith([photo(A, { takenAt: NOW - 1e9 }), photo(B), photo(C)]);
    const app = await phone.start();
    await app.actions.moveTo('bin', named(app.items, 'b.jpg'));
    await pass(1000);
    await app.actions.moveTo('bin', named(app.items, 'a.jpg'));
    expect(app.bin.map(({ filename }) => filename)).toEqual(['a.jpg', 'b.jpg']);
    expect(phone.timesPicturesForgotten).toBe(0);
    await app.actions.moveTo('vault', app.items);
    expect(phone.timesPicturesForgotten).toBe(1);
  });
});

describe('restoring', () => {
  it('gives two different a.jpg their own names and bytes', async () => {
    const phone = phoneWith([photo(A, { content: 'first' })]);
    const app = await phone.start();
    await app.actions.moveTo('bin', app.items);
    phone.library.add([photo(A, { content: 'second' })]);
    await pass(1000);
    await app.actions.moveTo('bin', app.items);
    await app.actions.moveFrom('bin', app.bin);
    expect(phone.library.items()).toMatchObject([
      { path: A, content: 'second' },
      { path: 'DCIM/Camera/a (1).jpg', content: 'first' },
    ]);
  });

  it('leaves the one whose write fails in the bin, and counts both', async () => {
    const phone = phoneWith([photo(A), photo(B), photo(C)]);
    const app = await phone.start();
    await app.actions.moveTo('bin', app.items);
    const second = app.bin[1];
    const { writeBack } = app.device.writer;
    jest
      .spyOn(app.device.writer, 'writeBack')
      .mockImplementationOnce(writeBack)
      .mockRejectedValueOnce(new Error());
    await app.actions.moveFrom('bin', app.bin);
    expect([app.bin, phone.paths().length]).toEqual([[second], 2]);
    expect(app.notice.text).toBe('2 items restored, 1 item still in the bin');
  });

  it('keeps an undated favourite from 2021 a favourite in 2021, after a restart too', async () => {
    const modifiedAt = Date.UTC(2021, 4, 4);
    const phone = phoneWith([photo('Pictures/x.png', { takenAt: null, modifiedAt, isFavorite: true })]);
    const first = await phone.start();
    await first.actions.moveTo('bin', first.items);
    await first.actions.moveFrom('bin', first.bin);
    expect(first.items).toMatchObject([{ createdAt: modifiedAt, isFavorite: true }]);
    phone.values.clear();
    expect((await phone.start()).items).toMatchObject([{ createdAt: modifiedAt, isFavorite: true }]);
    expect(phone.library.items()).toMatchObject([{ content: 'Pictures/x.png', modifiedAt: NOW }]);
  });

  it('says so where the favourite mark could not be set again', async () => {
    const phone = phoneWith([photo(A, { takenAt: null, isFavorite: true })]);
    const app = await phone.start({ consent: async (action) => action === 'delete' });
    await app.actions.moveTo('bin', app.items);
    await app.actions.moveFrom('bin', app.bin);
    expect(app.notice).toEqual({
      text: '1 item restored',
      detail: 'The favourite mark could not be set again.',
    });
  });

  it('uses the fallback folders for a refused folder or a card that is out, and says so', async () => {
    const card = { volume: '1234-abcd' };
    const phone = phoneWith([
      photo('Download/a.jpg', card),
      photo('Download/b.mp4'),
      photo(C, { volume: 'out' }),
    ]);
    const app = await phone.start();
    await app.actions.moveTo('bin', app.items);
    phone.unmounted.add('out');
    await app.actions.moveFrom('bin', app.bin);
    expect(phone.paths()).toEqual([
      'Movies/Restored/b.mp4',
      'Pictures/Restored/a.jpg',
      'Pictures/Restored/c.jpg',
    ]);
    expect(phone.library.at('Pictures/Restored/a.jpg', card.volume)).toBeDefined();
    expect(app.notice.detail).toMatch(/^3 items went to \w+\/Restored and \w+\/Restored, as Android/);
  });

  it('keeps the item in the bin when there is no room to write it back', async () => {
    const phone = phoneWith([photo(A, { sizeBytes: 5 * MB })]);
    const app = await phone.start();
    await app.actions.moveTo('bin', app.items);
    phone.freeBytes = MB;
    await app.actions.moveFrom('bin', app.bin);
    expect([app.notice, pathsOf(app.bin)]).toEqual([
      { text: 'Not enough space', detail: 'This needs 5 MB free.' },
      [A],
    ]);
  });
});
