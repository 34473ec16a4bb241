import * as fc from 'fast-check';

import { libraryOf, NOW } from '../../tests/libraryItems';

import { applyChips, chipNames } from './chips';

const DAY = 86_400_000;
const limits = { now: NOW, recentDays: 30, highResMegapixels: 12 };

const row = fc.record({
  mediaType: fc.constantFrom('photo', 'video'),
  path: fc.constantFrom('DCIM/Camera', 'Pictures/Screenshots', 'DCIM/SCREENSHOT/Old', 'Pictures/Screens'),
  width: fc.constantFrom(null, 3999, 4000),
  height: fc.constantFrom(null, 3000),
  takenAt: fc
    .constantFrom(-400, -30, -2, 1, 30, 200)
    .chain((days) => fc.constantFrom(-1, 0, 1).map((ms) => NOW + days * DAY + ms)),
});
const chips = fc.record(Object.fromEntries(chipNames.map((name) => [name, fc.boolean()])));

test('Photos and Videos unite, and every other chip narrows', () => {
  fc.assert(
    fc.property(fc.array(row, { maxLength: 60, size: 'max' }), chips, (rows, on) => {
      const items = libraryOf(rows);
      const wanted = items.filter(
        (item) =>
          (!(on.photos || on.videos) || (item.mediaType === 'photo' ? on.photos : on.videos)) &&
          (!on.screenshots || /screenshot/i.test(item.folder.path)) &&
          (!on.recent || Math.abs(NOW - item.createdAt) <= 30 * DAY) &&
          (!on.highRes || (item.width === 4000 && item.height === 3000)),
      );
      expect(applyChips(items, on, limits)).toEqual(wanted);
    }),
    { seed: 3, numRuns: 200 },
  );
});
