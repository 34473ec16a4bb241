import * as fc from 'fast-check';

import { doubleTapped, fitted, panned, pinched, swipeDirection, UNZOOMED, zoomedDecodeSize } from './zoom';

const screen = { width: 400, height: 800 };
const framing = { screen, picture: fitted({ width: 3000, height: 4000 }, screen) };
const size = fc.record({
  width: fc.integer({ min: 1, max: 30_000 }),
  height: fc.integer({ min: 1, max: 30_000 }),
});
const point = fc.record({ x: fc.integer({ min: -400, max: 400 }), y: fc.integer({ min: -400, max: 400 }) });

test('a double tap goes to 2.5× and keeps the tapped spot under the finger, and a second goes back', () => {
  const zoom = doubleTapped(UNZOOMED, { x: 100, y: -60 }, framing);
  expect(zoom).toEqual({ scale: 2.5, x: -150, y: 90 });
  expect(doubleTapped(zoom, { x: 0, y: 0 }, framing)).toEqual(UNZOOMED);
});

test('at 2.5×, a drag of 40 moves the photo 40', () =>
  expect(panned({ scale: 2.5, x: 10, y: 0 }, { x: 40, y: -40 }, framing)).toEqual({
    scale: 2.5,
    x: 50,
    y: -40,
  }));

test('a pinch carries the spot between the fingers along', () =>
  expect(pinched({ scale: 2, x: 20, y: 0 }, 2, { x: 50, y: 10 }, { x: 70, y: 40 }, framing)).toEqual({
    scale: 4,
    x: 10,
    y: 20,
  }));

test('no gesture leaves 1× to 5×, or pulls an edge of the photo onto the screen', () => {
  const pinch = fc.tuple(fc.double({ min: 0.1, max: 10, noNaN: true }), point, point);
  fc.assert(
    fc.property(size, fc.array(fc.tuple(pinch, point), { minLength: 1 }), (photo, moves) => {
      const picture = fitted(photo, screen);
      const expectInBounds = ({ scale, x, y }) => {
        expect(scale).toBeGreaterThanOrEqual(1);
        expect(scale).toBeLessThanOrEqual(5);
        expect(Math.abs(x) * 2).toBeLessThanOrEqual(Math.max(0, picture.width * scale - screen.width));
        expect(Math.abs(y) * 2).toBeLessThanOrEqual(Math.max(0, picture.height * scale - screen.height));
      };
      let zoom = UNZOOMED;
      for (const [fingers, drag] of moves) {
        expectInBounds((zoom = pinched(zoom, ...fingers, { picture, screen })));
        expectInBounds((zoom = panned(zoom, drag, { picture, screen })));
      }
    }),
    { seed: 23 },
  );
});

describe('the decode for a zoomed photo', () => {
  const pixels = { width: 1080, height: 2400 };

  test('has every pixel of a 12 MP photo, and is not needed for a small one', () => {
    expect(zoomedDecodeSize({ width: 4000, height: 3000 }, pixels)).toEqual({ width: 4000, height: 3000 });
    expect(zoomedDecodeSize({ width: 800, height: 600 }, pixels)).toBeNull();
  });

  test('is capped for any photo, also one of unknown size', () => {
    fc.assert(
      fc.property(fc.oneof(size, fc.constant({ width: 0, height: 0 })), (photo) => {
        const { width, height } = zoomedDecodeSize(photo, pixels) ?? pixels;
        expect(width * height).toBeLessThan(16_010_000);
        expect(Math.max(width, height)).toBeLessThanOrEqual(8192);
      }),
      { seed: 24 },
    );
  });
});

test.each([
  ['a long slow drag', -200, 0, -1],
  ['a short flick', 30, 900, 1],
  ['a short slow drag', 60, 50, 0],
  ['a drag that is flicked back', -200, 2500, 0],
])('%s', (_, distance, velocity, direction) =>
  expect(swipeDirection(distance, velocity, 400)).toBe(direction),
);
