import { typedNumber } from './typedNumber';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 30 ', 30],
  ['12,', 12],
])('"%s" is %d', (text, value) => expect(typedNumber(text)).toBe(value));

test.each(['', ',', '-5', '1e2', '0x10', '1,2,3', '12 MP'])('"%s" is no number', (text) =>
  expect(typedNumber(text)).toBeNaN(),
);
