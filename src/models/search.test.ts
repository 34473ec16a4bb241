import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { libraryOf, NOW } from '../../tests/libraryItems';
import { inTimeZone } from '../../tests/timeZone';

import { dateInName } from './itemDate';
import { blankQuery, newItemFinder } from './search';
import { spanOfDays, typedDateSpans } from './typedDate';

const local = (text) => new Date(text).getTime();
const namesFound = (rows, query) =>
  newItemFinder()(libraryOf(rows), { ...blankQuery, ...query }, NOW).map((item) => item.filename);

describe('typed dates', () => {
  const read = (text) =>
    typedDateSpans(text, NOW).map(
      ({ from, until }) => `${format(from, 'yyyy-MM-dd')} to ${format(until - 1, 'yyyy-MM-dd')}`,
    );

  test('a year', () => expect(read('2024')).toEqual(['2024-01-01 to 2024-12-31']));

  test.each([
    '2024-06',
    '2024/6',
    '06/2024',
    'june 2024',
    'Jun 2024',
    '2024 june',
    ' JUNE, 2024 ',
    'june2024',
  ])('"%s" is June 2024', (text) => expect(read(text)).toEqual(['2024-06-01 to 2024-06-30']));

  test.each([
    '2024-06-12',
    '2024.6.12',
    '20240612',
    '12 june 2024',
    'June 12, 2024',
    '12th of June 2024',
    'Wed 12 Jun 2024',
    '12-Jun-24',
  ])('"%s" is 12 June 2024', (text) => expect(read(text)).toEqual(['2024-06-12 to 2024-06-12']));

  test.each(['sep 2024', 'Sept. 2024', 'September 2024'])('"%s" is September', (text) =>
    expect(read(text)).toEqual(['2024-09-01 to 2024-09-30']),
  );

  test('where day and month could swap, it means both', () => {
    expect(read('12/06/2024')).toEqual(['2024-06-12 to 2024-06-12', '2024-12-06 to 2024-12-06']);
    expect(read('6/13/24')).toEqual(['2024-06-13 to 2024-06-13']);
  });

  test.each([
    '',
    '0612',
    'june',
    'IMG_2024',
    '2024-13',
    '31 june 2024',
    'j 2024',
    'marathon 2024',
    '2024 (1)',
  ])('"%s" is no date', (text) => expect(read(text)).toEqual([]));

  test('a day whose midnight the clocks skip ends at the next midnight', () =>
    inTimeZone('America/Sao_Paulo', () => expect(read('2017-10-15')).toEqual(['2017-10-15 to 2017-10-15'])));
});

describe('names', () => {
  test.each([
    ['Été.JPG', ' ete.jpg '],
    ['ete.jpg', 'ÉTÉ'],
    ['Été.jpg'.normalize('NFD'), 'été'],
    ['Été.jpg', 'été'.normalize('NFD')],
    ['Straße.jpg', 'STRASSE'],
    ['Łódź.jpg', 'lodz'],
    ['İzmir.jpg', 'izmir'],
    ['ΟΔΌΣ.jpg', 'οδος'],
    ['서울.jpg'.normalize('NFD'), '서울'],
    ['50% (1) [a]+?.jpg', '% (1) [a]+?'],
  ])('%s is found by "%s"', (filename, text) =>
    expect(namesFound([{ filename }, { filename: 'other.png' }], { text })).toEqual([filename]),
  );

  test.each(['.*', 'a.c', '[a-z]', '\\', 'g\0a', 'jpgabc'])('%j is plain text within one name', (text) =>
    expect(namesFound([{ filename: 'abc.jpg' }, { filename: 'abc.jpg' }], { text })).toEqual([]),
  );

  test('are folded at the first typed search, and after that only for new items', () => {
    const reads = [];
    const items = libraryOf([0, 1, 2, 3].map((age) => ({ takenAt: NOW - age }))).map((item, at) =>
      Object.defineProperty(item, 'filename', { get: () => (reads.push('abcd'[at]), 'name') }),
    );
    const find = newItemFinder();
    find(items, { ...blankQuery, mediaType: 'photo' }, NOW);
    expect(reads).toEqual([]);
    find([items[0], items[2], items[3]], { ...blankQuery, text: 'x' }, NOW);
    find(items.slice(1), { ...blankQuery, text: 'y' }, NOW);
    expect(reads).toEqual(['a', 'c', 'd', 'b']);
  });
});

test.each(['june 2024', '0612', '12 june 2024'])('"%s" finds IMG_20240612.jpg, whatever its date', (text) =>
  expect(namesFound([{ filename: 'IMG_20240612.jpg', takenAt: NOW }, { takenAt: NOW }], { text })).toEqual([
    'IMG_20240612.jpg',
  ]),
);

test('12 June to 12 June is all of that day, and nothing of its neighbours', () =>
  inTimeZone('America/Los_Angeles', () => {
    const rows = ['11T23:59:59.999', '12T00:00:00', '12T23:59:59.999', '13T00:00:00'].map((filename) => ({
      filename,
      takenAt: local(`2024-06-${filename}`),
    }));
    const noon = local('2024-06-12T12:00');
    expect(namesFound(rows, { dates: spanOfDays(noon, noon) })).toEqual(['12T23:59:59.999', '12T00:00:00']);
  }));

test('results agree with testing each item alone, as the list changes', () => {
  const time = fc
    .constantFrom('2023-12-31', '2024-06-06', '2024-06-12', '2024-06-30', '2024-12-06', '2025-01-01')
    .chain((day) => fc.constantFrom(local(`${day}T00:00`), local(`${day}T23:59:59`)));
  const row = fc.record({
    filename: fc.constantFrom(
      'a.jpg',
      'AAA',
      'IMG_20240612.jpg',
      'x 2024-12-06.png',
      'june 2024',
      '12024061',
    ),
    takenAt: time,
    mediaType: fc.constantFrom('photo', 'video'),
    isFavorite: fc.boolean(),
  });
  const query = fc.record({
    text: fc.constantFrom('', 'a', 'g', '2024', '2024-', 'june 2024', '12/6/2024', '6/6/2024', '2024-12'),
    mediaType: fc.constantFrom('all', 'all', 'photo', 'video'),
    dates: fc.option(
      fc.tuple(time, time).map((ends) => spanOfDays(Math.min(...ends), Math.max(...ends))),
      { freq: 2 },
    ),
    favouritesOnly: fc.constantFrom(false, false, true),
  });
  const within = (at) => (span) => at !== null && at >= span.from && at < span.until;
  const matches = (item, { text, mediaType, dates, favouritesOnly }) =>
    (item.filename.toLowerCase().includes(text) ||
      [item.createdAt, dateInName(item.filename, NOW)].some((at) =>
        typedDateSpans(text, NOW).some(within(at)),
      )) &&
    ['all', item.mediaType].includes(mediaType) &&
    (!dates || within(item.createdAt)(dates)) &&
    (item.isFavorite || !favouritesOnly);

  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 30, size: 'max' }),
      fc.array(fc.tuple(query, fc.nat(5)), { minLength: 1, maxLength: 4 }),
      (rows, searches) => {
        const library = libraryOf(rows);
        const find = newItemFinder();
        for (const [asked, missing] of searches) {
          const items = library.filter((_, at) => at % 5 !== missing);
          expect(find(items, asked, NOW)).toEqual(items.filter((item) => matches(item, asked)));
        }
      },
    ),
    { seed: 21, numRuns: 300 },
  );
});
