import { standInDevice } from '@/device/standIn/standInDevice';

import {
  calm,
  heldDialog,
  NOW,
  pass,
  pathsOf,
  phoneWith,
  photo,
  runApp,
  useFakeClock,
} from '../../../tests/shelves/runApp';

const [A, B] = ['DCIM/Camera/a.jpg', 'Download/b.jpg'];
const many = (count) => Array.from({ length: count }, (_, index) => photo(`DCIM/Camera/${index}.jpg`));

beforeEach(() => {
  useFakeClock();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

async function shelved(shelf, rows = [photo(A)], prompts = {}) {
  const phone = phoneWith(rows);
  const app = await phone.start(prompts);
  await app.actions.moveTo(shelf, app.items);
  return { phone, app };
}

describe('Undo', () => {
  it.each([
    ['delete', 'bin'],
    ['hide', 'vault'],
  ])('brings back what %s took', async (kind, shelf) => {
    const { phone, app } = await shelved(shelf);
    expect(app.pending).toMatchObject({ kind, expiresAt: NOW + 5000, itemIds: [expect.any(String)] });
    await app.actions.undo();
    expect([phone.paths(), pathsOf(app.items), app[shelf], app.pending]).toEqual([[A], [A], [], null]);
  });

  it.each([
    ['restore', 'bin'],
    ['unhide', 'vault'],
  ])('puts back what %s took, with its own folder and date of deletion', async (kind, shelf) => {
    const { phone, app } = await shelved(shelf, [photo(B)]);
    await pass(60_000);
    await app.actions.moveFrom(shelf, app[shelf]);
    expect(app.pending.kind).toBe(kind);
    await app.actions.undo();
    expect([phone.paths(), pathsOf(app[shelf]), app[shelf][0].stored.at]).toEqual([[], [B], NOW]);
  });

  describe.each([
    ['purge', 'bin', (app) => app.actions.purge('bin', app.bin)],
    ['purge', 'vault', (app) => app.actions.purge('vault', app.vault)],
    ['emptyBin', 'bin', (app) => app.actions.emptyBin(app.bin)],
  ])('%s in the %s', (kind, shelf, erase) => {
    it('erases only when the five seconds are over', async () => {
      const { phone, app } = await shelved(shelf);
      await erase(app);
      await pass(4999);
      expect([app.pending.kind, app[shelf], phone.files.size]).toEqual([kind, [], 2]);
      phone.timesPicturesForgotten = 0;
      await pass(1);
      expect([app.pending, app.bin, phone.files.size, phone.values.size]).toEqual([null, [], 0, 0]);
      expect(phone.timesPicturesForgotten).toBe(1);
    });

    it('erases nothing once undone', async () => {
      const { phone, app } = await shelved(shelf);
      await erase(app);
      await app.actions.undo();
      await pass(60_000);
      expect([pathsOf(app[shelf]), phone.files.size]).toEqual([[A], 2]);
    });
  });

  it.each([
    ['leaving the app', (phone) => phone.setInFront(false)],
    ['sharing', (_, app) => app.actions.share(app.items)],
    ['a new action', (_, app) => app.actions.toggleFavourite(app.items)],
  ])('ends with %s', async (_, interrupt) => {
    const { phone, app } = await shelved('bin');
    phone.library.add([photo(B)]);
    await app.actions.purge('bin', app.bin);
    await calm();
    await interrupt(phone, app);
    await calm();
    await app.actions.undo();
    expect([app.pending, app.bin, phone.files.size]).toEqual([null, [], 0]);
  });

  it('starts its five seconds when the app is in front again', async () => {
    const phone = phoneWith([photo(A)]);
    const app = await phone.start({ consent: async () => (phone.setInFront(false), true) });
    await app.actions.moveTo('bin', app.items);
    await pass(60_000);
    expect(app.pending.expiresAt).toBeNull();
    phone.setInFront(true);
    await pass(4999);
    expect(app.pending.expiresAt).toBe(NOW + 65_000);
    await pass(1);
    expect(app.pending).toBeNull();
  });

  it('lists an item again whose erase fails', async () => {
    const { app } = await shelved('bin');
    jest.spyOn(app.device.files, 'remove').mockRejectedValue(new Error());
    await app.actions.purge('bin', app.bin);
    await pass(5000);
    expect([pathsOf(app.bin), app.notice.detail]).toEqual([[A], '1 item not erased.']);
  });
});

describe('limits', () => {
  it('does nothing with 501 items, and leaves the last Undo open', async () => {
    const { phone, app } = await shelved('bin');
    phone.library.add(many(501));
    await calm();
    const { share, toggleFavourite, moveTo } = app.actions;
    for (const act of [
      share,
      toggleFavourite,
      (items) => moveTo('bin', items),
      (items) => moveTo('vault', items),
    ]) {
      app.notice = null;
      await act(app.items);
      expect(app.notice).toEqual({ text: 'Select up to 500 items' });
    }
    expect([phone.paths().length, phone.shared, app.pending.kind]).toEqual([501, [], 'delete']);
  });

  it('takes 500 with progress, and empties a bin of more', async () => {
    const { phone, app } = await shelved('bin', many(500));
    expect(app.progress[499]).toEqual({ step: 'copying', done: 499, total: 500 });
    phone.library.add([photo(A)]);
    await calm();
    await app.actions.moveTo('bin', app.items);
    expect((await app.actions.purge('bin', app.bin)).problem.type).toBe('tooMany');
    expect(await app.actions.emptyBin(app.bin)).toMatchObject({ done: 501 });
    await pass(5000);
    expect(phone.files.size).toBe(0);
  });

  it('runs one action at a time', async () => {
    const phone = phoneWith([photo(A)]);
    const dialog = heldDialog();
    const app = await phone.start({ consent: dialog.ask });
    const first = app.actions.moveTo('bin', app.items);
    expect((await app.actions.moveTo('vault', app.items)).problem.type).toBe('busy');
    await calm();
    dialog.answer(true);
    await first;
    expect([pathsOf(app.bin), app.vault]).toEqual([[A], []]);
  });

  it('offers no actions without a writer, but still lists the bin', async () => {
    const { phone } = await shelved('bin');
    const app = runApp({ ...standInDevice(phone), writer: null });
    await app.started;
    expect([app.actions, pathsOf(app.bin)]).toEqual([null, [A]]);
  });
});

describe('favourite and share', () => {
  const flags = (items) => items.map(({ isFavorite }) => isFavorite);

  it('marks a mixed selection with one dialog, and unmarks one of favourites only', async () => {
    const phone = phoneWith([photo(A, { isFavorite: true }), photo(B)]);
    const consent = jest.fn(async () => true);
    const app = await phone.start({ consent });
    await app.actions.toggleFavourite(app.items);
    expect(flags([...app.items, ...phone.library.items()])).toEqual([true, true, true, true]);
    await app.actions.toggleFavourite(app.items);
    expect(flags([...app.items, ...phone.library.items()])).toEqual([false, false, false, false]);
    expect(consent.mock.calls).toEqual([
      ['favorite', 1],
      ['unfavorite', 2],
    ]);
  });

  it('leaves the flag alone after a refusal', async () => {
    const phone = phoneWith([photo(A)]);
    const app = await phone.start({ consent: async () => false });
    await app.actions.toggleFavourite(app.items);
    expect(flags([...app.items, ...phone.library.items()])).toEqual([false, false]);
    expect(app.notice.text).toBe('Not deleted — permission refused');
  });

  it('shares the items’ uris', async () => {
    const phone = phoneWith([photo(A), photo(B)]);
    const app = await phone.start();
    await app.actions.share(app.items);
    expect(phone.shared).toEqual([app.items.map(({ uri }) => uri)]);
  });

  it('is free again on return from a share sheet that never answers', async () => {
    const phone = phoneWith([photo(A)]);
    const app = await phone.start();
    app.device.writer.share = () => (phone.setInFront(false), new Promise(() => undefined));
    const shared = app.actions.share(app.items);
    await calm();
    phone.setInFront(true);
    expect(await shared).toMatchObject({ done: 1 });
  });
});
