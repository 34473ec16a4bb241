import * as fc from 'fast-check';

import { libraryOf, NOW } from '../../tests/libraryItems';

import { carryRuns, countOfRuns, itemsInRuns, runsCover, withRun } from './selection';

const items = libraryOf(Array.from({ length: 30 }, (_, index) => ({ takenAt: NOW - index })));
const stroke = fc
  .tuple(fc.nat(29), fc.nat(29), fc.boolean())
  .map(([a, b, on]) => [[Math.min(a, b), Math.max(a, b) + 1], on]);

test('runs behave as a set of indices', () => {
  fc.assert(
    fc.property(fc.array(stroke), stroke, (strokes, [asked]) => {
      const flags = items.map(() => false);
      strokes.forEach(([run, on]) => flags.fill(on, ...run));
      const runs = strokes.reduce((before, [run, on]) => withRun(before, run, on), []);
      expect(itemsInRuns(items, runs)).toEqual(items.filter((_, index) => flags[index]));
      expect(countOfRuns(runs)).toBe(flags.filter(Boolean).length);
      expect(runsCover(runs, ...asked)).toBe(flags.slice(...asked).every(Boolean));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a changed list keeps the selected items that it still has, and gains none', () => {
  fc.assert(
    fc.property(fc.subarray(items, { minLength: 1 }), fc.subarray(items), (before, after) => {
      const carried = carryRuns([[0, before.length]], before, after);
      expect(itemsInRuns(after, carried)).toEqual(after.filter((item) => before.includes(item)));
    }),
    { seed: 5 },
  );
});
