import * as fc from 'fast-check';

import { libraryOf } from '../../tests/libraryItems';
import { inTimeZone } from '../../tests/timeZone';

import { calendarOf } from './calendar';
import { mergeInto } from './itemList';
import { newestFirst } from './media';
import { sectionOfItem, sectionStarts } from './sections';

const MINUTE = 60_000;
// Clocks change at midnight in São Paulo and Havana, by half an hour on Lord Howe, and Apia skipped a day.
const zones = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'America/Sao_Paulo',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Apia',
];
const edges = [
  '2017-10-15',
  '2018-02-18',
  '2011-12-30',
  '2024-03-10',
  '2024-10-27',
  '2024-11-03',
  '2020-11-01',
  '2024-01-01',
  '2024-04-07',
  '1969-12-31',
];

const times = fc.array(
  fc
    .tuple(fc.constantFrom(...edges), fc.integer({ min: -200, max: 200 }), fc.constantFrom(-1, 1, 2))
    .map(([day, quarters, ms]) => Date.parse(day) + quarters * 15 * MINUTE + ms),
  { maxLength: 120, size: 'max' },
);
const itemsAt = (list) => libraryOf(list.map((takenAt) => ({ takenAt })));

describe.each(zones)('in %s', (timeZone) => {
  test.each(['day', 'month'])('each item is in exactly one %s, its own', (grouping) => {
    const day = grouping === 'day' ? 'numeric' : undefined;
    const calendar = new Intl.DateTimeFormat('en-GB', { timeZone, year: 'numeric', month: 'numeric', day });
    inTimeZone(timeZone, () =>
      fc.assert(
        fc.property(times, (list) => {
          const items = itemsAt(list);
          const periods = items.map((item) => calendar.format(item.createdAt));
          const distinct = [...new Set(periods)];
          const starts = sectionStarts(items, grouping);
          expect(starts).toEqual([...distinct.map((period) => periods.indexOf(period)), items.length]);
          expect(items.map((_, index) => distinct[sectionOfItem(starts, index)])).toEqual(periods);
        }),
        { seed: 7, numRuns: 40 },
      ),
    );
  });
});

test('merging gives the order of a full sort, equal times included', () => {
  fc.assert(
    fc.property(times, times, (first, second) => {
      const [items, extra] = [itemsAt(first), itemsAt([...second, ...first.slice(0, 3)]).reverse()];
      expect(mergeInto(items, extra)).toEqual([...items, ...extra].sort(newestFirst));
    }),
    { seed: 11, numRuns: 30 },
  );
});

test('the calendar lists only years and months that have items, with their counts', () => {
  const items = itemsAt(['2024-06-20', '2024-06-03', '2024-01-09', '2019-06-09'].map(Date.parse));
  expect(calendarOf(items)).toMatchObject([
    {
      year: 2024,
      count: 3,
      months: [
        { firstIndex: 0, count: 2 },
        { firstIndex: 2, count: 1 },
      ],
    },
    { year: 2019, count: 1, months: [{ firstIndex: 3, count: 1 }] },
  ]);
});
