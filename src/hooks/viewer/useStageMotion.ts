import { useState } from 'react';
import { Easing, makeMutable, withTiming, type SharedValue } from 'react-native-reanimated';

import { UNZOOMED, type Zoom } from '@/models/zoom';

export const PAGE_GAP = 12;
/** Reanimated skips these animations when the system asks for reduced motion. */
export const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) };

/** What the gestures move, on the UI thread, and the pages and the backdrop draw. */
export interface StageMotion {
  /** The page that is on screen, or is sliding there. It alone is zoomed. */
  page: SharedValue<number>;
  /** The same, with a fraction while a swipe is under way. */
  position: SharedValue<number>;
  /** How far the picture has been pulled down. */
  pull: SharedValue<number>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

export const useStageMotion = (): StageMotion =>
  useState(() => ({
    page: makeMutable(0),
    position: makeMutable(0),
    pull: makeMutable(0),
    scale: makeMutable(UNZOOMED.scale),
    x: makeMutable(UNZOOMED.x),
    y: makeMutable(UNZOOMED.y),
  }))[0];

export function zoomOf({ scale, x, y }: StageMotion): Zoom {
  'worklet';
  return { scale: scale.get(), x: x.get(), y: y.get() };
}

export function setZoom(motion: StageMotion, { scale, x, y }: Zoom): void {
  'worklet';
  motion.scale.set(scale);
  motion.x.set(x);
  motion.y.set(y);
}

export function easeZoom(motion: StageMotion, { scale, x, y }: Zoom): void {
  'worklet';
  setZoom(motion, { scale: withTiming(scale, SETTLE), x: withTiming(x, SETTLE), y: withTiming(y, SETTLE) });
}
