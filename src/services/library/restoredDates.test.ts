import { formerTimeRepository } from '@/database/formerTimeRepository';
import { standInDevice } from '@/device/standIn/standInDevice';

import { NOW, phoneWith, photo } from '../../../tests/shelves/runApp';

import { restoredDates } from './restoredDates';

const THEN = Date.UTC(2021, 4, 4);
const timeOf = (filename, fields = {}) => ({
  volume: 'external_primary',
  folder: 'Pictures',
  filename,
  sizeBytes: 1000,
  modifiedAt: THEN,
  id: 'an earlier id',
  restoredAt: NOW,
  ...fields,
});

function start(phone) {
  const { media, files } = standInDevice(phone);
  const dates = restoredDates(media, formerTimeRepository(files));
  const dated = async (listing = media.list()) =>
    [...(await dates.formerTimes(await listing)).keys()].map((id) => phone.library.get(id).path);
  return { ...dates, dated, media, locate: jest.spyOn(media, 'locate') };
}

it('knows a file by volume, path and size, on the first page too', async () => {
  const phone = phoneWith([
    photo('Pictures/a.png'),
    photo('Pictures/a.png', { volume: 'card' }),
    photo('DCIM/a.png'),
    photo('Pictures/b.png', { sizeBytes: 5 }),
  ]);
  await start(phone).remember([timeOf('a.png'), timeOf('b.png')]);
  const { dated, media } = start(phone);
  expect(await dated(media.listNewest(10))).toEqual(['Pictures/a.png']);
  expect(await dated()).toEqual(['Pictures/a.png']);
});

it('looks up only a file whose id has changed, and that once', async () => {
  const phone = phoneWith(['a', 'b', 'c'].map((name) => photo(`Pictures/${name}.png`)));
  const { remember, dated, locate } = start(phone);
  await remember([timeOf('a.png', { id: phone.library.at('Pictures/a.png').id }), timeOf('b.png')]);
  await dated();
  expect(await dated()).toEqual(['Pictures/a.png', 'Pictures/b.png']);
  expect(locate).toHaveBeenCalledTimes(1);
});

it('merges its pages, and spares one of a later version', async () => {
  const names = Array.from({ length: 70 }, (_, index) => `${index}.png`);
  const phone = phoneWith(names.map((name) => photo(`Pictures/${name}`)));
  phone.seedFile('restored-dates/1.json', '{"version":2}');
  const { remember } = start(phone);
  for (const name of names) await remember([timeOf(name)]);
  expect(await start(phone).dated()).toHaveLength(70);
  expect(phone.files.size).toBeLessThan(10);
  expect(phone.files.get('restored-dates/1.json').content).toBe('{"version":2}');
});

it('loses no date to a write that a full disk cuts short', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const phone = phoneWith([photo('Pictures/a.png'), photo('Pictures/b.png')]);
  const { remember } = start(phone);
  await remember([timeOf('a.png')]);
  phone.freeBytes = 20;
  await remember([timeOf('b.png')]);
  expect(await start(phone).dated()).toEqual(['Pictures/a.png']);
  phone.freeBytes = Infinity;
  await remember([]);
  expect(await start(phone).dated()).toEqual(['Pictures/a.png', 'Pictures/b.png']);
});
