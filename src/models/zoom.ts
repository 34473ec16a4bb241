export interface Size {
  width: number;
  height: number;
}

/** Measured from the middle of the screen. */
export interface Point {
  x: number;
  y: number;
}

/** The picture is scaled about its middle, which is then moved to `x`, `y`. */
export interface Zoom extends Point {
  scale: number;
}

/** A picture's size at 1×, and the screen that it is fitted to. */
export interface Framing {
  picture: Size;
  screen: Size;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

// 64 MB as a bitmap, and no side longer than a phone's graphics chip can draw.
const MAX_DECODED_PIXELS = 16_000_000;
const MAX_DECODED_SIDE = 8192;

const scaled = ({ width, height }: Size, factor: number): Size => ({
  width: width * factor,
  height: height * factor,
});

/** The largest size of that shape within the screen. A picture of unknown size is taken to fill it. */
export const fitted = (picture: Size, screen: Size): Size =>
  picture.width > 0 && picture.height > 0
    ? scaled(picture, Math.min(screen.width / picture.width, screen.height / picture.height))
    : screen;

/** The pixels to decode for a zoomed photo: all that 5× can show, within a cap. Null where 1× has them all. */
export function zoomedDecodeSize(photo: Size, screenPixels: Size): Size | null {
  const shown = fitted(photo, screenPixels);
  const factor = Math.min(
    MAX_SCALE,
    photo.width / shown.width || Infinity,
    Math.sqrt(MAX_DECODED_PIXELS / (shown.width * shown.height)),
    MAX_DECODED_SIDE / Math.max(shown.width, shown.height),
  );
  if (factor <= 1) return null;
  const { width, height } = scaled(shown, factor);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

export function clamped(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(most, value));
}

/** How far the picture's middle can go each way before its edge comes onto the screen. */
export function panReach(scale: number, { picture, screen }: Framing): Point {
  'worklet';
  return {
    x: Math.max(0, (picture.width * scale - screen.width) / 2),
    y: Math.max(0, (picture.height * scale - screen.height) / 2),
  };
}

export function panned(zoom: Zoom, by: Point, framing: Framing): Zoom {
  'worklet';
  const reach = panReach(zoom.scale, framing);
  return {
    scale: zoom.scale,
    x: clamped(zoom.x + by.x, -reach.x, reach.x),
    y: clamped(zoom.y + by.y, -reach.y, reach.y),
  };
}

/** Scales by `factor`, and brings what was under `from` to `to`, as far as the picture's edges allow. */
export function pinched(zoom: Zoom, factor: number, from: Point, to: Point, framing: Framing): Zoom {
  'worklet';
  const scale = clamped(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  return panned({ scale, x: (zoom.x - from.x) * growth, y: (zoom.y - from.y) * growth }, to, framing);
}

export function doubleTapped(zoom: Zoom, tap: Point, framing: Framing): Zoom {
  'worklet';
  return zoom.scale > 1 ? UNZOOMED : pinched(UNZOOMED, DOUBLE_TAP_SCALE, tap, tap, framing);
}

// A flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.2;
const SWIPE_SHARE = 0.3;
const LONGEST_SWIPE = 160;

/** The direction of a swipe along a side of that `length`, or 0 where it was too slight or was taken back. */
export function swipeDirection(distance: number, velocity: number, length: number): number {
  'worklet';
  const reach = (distance + velocity * FLICK_SECONDS) * Math.sign(distance);
  return reach >= Math.min(length * SWIPE_SHARE, LONGEST_SWIPE) ? Math.sign(distance) : 0;
}
