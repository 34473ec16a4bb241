import { libraryOf, NOW } from '../../tests/libraryItems';

import { indexAfterLeaving, indexOfItem } from './listCursor';

const [a, b, c] = libraryOf([0, 1, 2].map((age) => ({ takenAt: NOW - age })));

test('an item is found again after others arrive, or its date changes', () => {
  expect(indexOfItem([a, b, c], b.id, { index: 0, item: b })).toBe(1);
  expect(indexOfItem([a, c, { ...b, createdAt: 5 }], b.id, { index: 1, item: b })).toBe(2);
  expect(indexOfItem([a, c], b.id, { index: 1, item: b })).toBe(-1);
});

test('the next item takes the place of one that left, or at the end the one before', () => {
  expect(indexAfterLeaving([a, c], b)).toBe(1);
  expect(indexAfterLeaving([a, b], c)).toBe(1);
  expect(indexAfterLeaving([], a)).toBe(-1);
});
