import { settingRanges } from './settings';

const { min, max } = settingRanges.columns;
// A pinch of this much changes the grid by at least one column.
const LEAST_PINCH = 1.12;
const OVERSHOOT = 0.15;

/** The columns that a pinch ends on: those whose tiles are nearest to the size under the fingers. */
export function columnsAfterPinch(columns: number, scale: number): number {
  'worklet';
  const nearest = Math.round(columns / scale);
  const wanted =
    scale >= LEAST_PINCH
      ? Math.min(nearest, columns - 1)
      : scale <= 1 / LEAST_PINCH
        ? Math.max(nearest, columns + 1)
        : columns;
  return Math.max(min, Math.min(max, wanted));
}

/** The scale to draw while pinching. Past two or five columns it gives a little, then resists. */
export function resistedScale(columns: number, scale: number): number {
  'worklet';
  const limited = Math.max(columns / max, Math.min(columns / min, scale));
  return limited * (scale / limited) ** OVERSHOOT;
}
