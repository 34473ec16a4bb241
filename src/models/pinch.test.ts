import { columnsAfterPinch, resistedScale } from './pinch';

test.each([
  [3, 1.05, 3],
  [3, 1.15, 2],
  [3, 0.87, 4],
  [3, 0.6, 5],
  [5, 1.7, 3],
  [2, 4, 2],
  [5, 0.1, 5],
])('%i columns pinched by %f become %i', (columns, scale, expected) => {
  expect(columnsAfterPinch(columns, scale)).toBe(expected);
});

test('the grid follows the fingers within two to five columns, and resists beyond', () => {
  expect(resistedScale(3, 1.4)).toBe(1.4);
  expect(resistedScale(2, 2)).toBeGreaterThan(1);
  expect(resistedScale(2, 2)).toBeLessThan(1.2);
});
