import { exifDateRepository } from '@/database/exifDateRepository';
import { memoryKeyValueStore } from '@/database/memoryKeyValueStore';

import { indexRow } from '../../../tests/libraryItems';

import { libraryLoader } from './libraryLoader';

const DAY = 86_400_000;
const settle = () => new Promise((resolve) => setTimeout(resolve, 20));
const daysAgo = (days) => Date.now() - days * DAY;

/** A loader over an index whose every answer the test decides. */
function loaderOver(
  rows,
  { store = memoryKeyValueStore(), exif = {}, formerTimes = async () => new Map() } = {},
) {
  const phone = { rows, level: 'full', published: [] };
  const device = {
    access: { level: async () => phone.level },
    media: {
      listNewest: jest.fn(async () => phone.rows.map((row) => ({ ...row, folder: null }))),
      list: jest.fn(async () => [...phone.rows]),
      exifDate: jest.fn(async (id) => exif[id] ?? null),
      subscribe: (listener) => (phone.changed = listener),
    },
    lifecycle: { subscribe: (listener) => (phone.setInFront = listener) },
    shell: { forgetPictures: jest.fn() },
  };
  const library = libraryLoader({
    device,
    exifDateRepository: exifDateRepository(store),
    formerTimes,
    publish: (catalogue) => phone.published.push(catalogue),
    firstPaint: async () => undefined,
  });
  const latest = () => phone.published.at(-1);
  return { phone, ...device, library, latest, ids: () => latest().items.map((item) => item.id) };
}

test('a first page comes before the rest, with an undated photo of today above yesterday’s', async () => {
  const dated = Array.from({ length: 400 }, (_, index) => indexRow({ takenAt: daysAgo(1 + index) }));
  const { phone, library, latest } = loaderOver([
    ...dated,
    indexRow({ id: 'undated', modifiedAt: Date.now() }),
  ]);
  await library.reload();
  const firstPage = phone.published.find(({ phase }) => phase === 'firstPage').items.map((item) => item.id);
  expect(firstPage[0]).toBe('undated');
  expect(latest()).toMatchObject({ phase: 'complete', items: { length: 401 } });
  expect(
    latest()
      .items.slice(0, 150)
      .map((item) => item.id),
  ).toEqual(firstPage);
});

test('equal times keep one order, however the index lists them', async () => {
  const rows = ['b', 'c', 'a'].map((id) => indexRow({ id, takenAt: 1e12 }));
  const [one, other] = [loaderOver(rows), loaderOver(rows.toReversed())];
  await Promise.all([one.library.reload(), other.library.reload()]);
  expect(one.ids()).toEqual(other.ids());
});

test('a reload keeps the same array where nothing changed, and the same objects for what did not', async () => {
  const { phone, library, latest, ids } = loaderOver([indexRow({ id: 'old', takenAt: daysAgo(2) })]);
  await library.reload();
  const { items } = latest();
  await library.reload();
  expect(latest().items).toBe(items);

  phone.rows = [...phone.rows, indexRow({ id: 'new', takenAt: daysAgo(1) })];
  phone.changed();
  await settle();
  expect(ids()).toEqual(['new', 'old']);
  expect(latest().items[1]).toBe(items[0]);
});

test('returning to the app shows a favourite set elsewhere, and forgets the picture of an edited photo', async () => {
  const row = indexRow({ takenAt: daysAgo(2) });
  const { phone, library, latest, shell } = loaderOver([row]);
  await library.reload();
  phone.rows = [{ ...row, isFavorite: true }];
  phone.setInFront(true);
  await settle();
  expect(latest().items[0].isFavorite).toBe(true);
  expect(shell.forgetPictures).not.toHaveBeenCalled();

  phone.rows = [{ ...row, modifiedAt: row.modifiedAt + 1000 }];
  await library.reload();
  expect(shell.forgetPictures).toHaveBeenCalledTimes(1);
});

test('EXIF dates are read for undated photos only, once, and are there on the next start’s first page', async () => {
  const rows = [
    indexRow({ id: 'dated', takenAt: daysAgo(900) }),
    indexRow({ id: 'imported', modifiedAt: daysAgo(1) }),
    indexRow({ id: 'bare', modifiedAt: daysAgo(2) }),
    indexRow({ id: 'video', mediaType: 'video', modifiedAt: daysAgo(3) }),
  ];
  const options = { store: memoryKeyValueStore(), exif: { imported: '2011-01-13T14:33:39' } };
  const first = loaderOver(rows, options);
  await first.library.reload();
  await settle();
  expect(first.ids()).toEqual(['bare', 'video', 'dated', 'imported']);
  expect(first.media.exifDate.mock.calls.flat().sort()).toEqual(['bare', 'imported']);

  const second = loaderOver(rows, options);
  await second.library.reload();
  await settle();
  expect(second.phone.published.find(({ phase }) => phase === 'firstPage').items[3].id).toBe('imported');
  expect(second.media.exifDate).not.toHaveBeenCalled();
});

test('remembered EXIF dates span pages, and a damaged page costs only itself', async () => {
  const store = memoryKeyValueStore();
  const entries = Array.from({ length: 4500 }, (_, index) => [
    `key${index}`,
    index % 2 ? null : '2011-01-13T14:33:39',
  ]);
  await exifDateRepository(store).append(entries.slice(0, 2500));
  const later = exifDateRepository(store);
  await later.load();
  await later.append(entries.slice(2500));
  expect(await exifDateRepository(store).load()).toEqual(entries);
  await store.setItem('exifDates/0', '{"version":1,"dates":[[1]]}');
  expect(await exifDateRepository(store).load()).toEqual(entries.slice(2000));
});

test('a restored file is dated by the time it had before', async () => {
  const before = Date.UTC(2021, 4, 4);
  const { library, latest } = loaderOver([indexRow({ id: 'back' })], {
    formerTimes: async () => new Map([['back', before]]),
  });
  await library.reload();
  expect(latest().items[0].createdAt).toBe(before);
});

test('a failed load says so, and trying again recovers', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { library, media, latest } = loaderOver([indexRow({ takenAt: daysAgo(1) })]);
  media.listNewest.mockRejectedValueOnce(new Error('index is busy'));
  await library.reload();
  expect(latest()).toMatchObject({ phase: 'failed', items: [] });
  await library.reload();
  expect(latest()).toMatchObject({ phase: 'complete', items: { length: 1 } });
});

test('losing access empties the library', async () => {
  const { phone, library, latest } = loaderOver([indexRow()]);
  await library.reload();
  phone.level = 'missing';
  await library.reload();
  expect(latest()).toMatchObject({ access: 'missing', items: [] });
});

test('a load that began before our own delete does not bring the item back', async () => {
  const rows = ['a', 'b'].map((id) => indexRow({ id, takenAt: 1e12 }));
  const { phone, library, media } = loaderOver(rows);
  await library.reload();
  let answer;
  media.list.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const loading = library.reload();
  await settle();
  phone.rows = [rows[0]];
  phone.published = [];
  library.drop(['b']);
  answer(rows);
  await loading;
  expect(new Set(phone.published.map(({ items }) => items.length))).toEqual(new Set([1]));
});

test('a long write makes one reload, at its end', async () => {
  const { phone, library, media } = loaderOver([indexRow({ takenAt: 1e12 })]);
  await library.reload();
  media.list.mockClear();
  await library.whileWriting(async () => {
    for (let write = 0; write < 3; write++) await settle().then(phone.changed);
    expect(media.list).not.toHaveBeenCalled();
  });
  await settle();
  expect(media.list).toHaveBeenCalledTimes(1);
});
