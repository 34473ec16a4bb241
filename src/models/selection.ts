import { firstIndexWhere } from '@/utils/firstIndexWhere';

import type { MediaItem } from './media';

/** The indices from `start` up to, but not including, `end`. */
export type Run = readonly [start: number, end: number];

/** Selected items as runs of a list, in order and never touching. All of 100,000 items are one run. */
export type Runs = readonly Run[];

export const countOfRuns = (runs: Runs): number => runs.reduce((sum, [start, end]) => sum + end - start, 0);

export function runsCover(runs: Runs, start: number, end: number): boolean {
  if (runs.length === 0) return false;
  const run = runs[firstIndexWhere(0, runs.length, (at) => runs[at]![1] > start)];
  return run !== undefined && run[0] <= start && run[1] >= end;
}

/** Selects or deselects one run. */
export function withRun(runs: Runs, [start, end]: Run, selected: boolean): Runs {
  const before = runs.filter((run) => run[0] < start).map((run): Run => [run[0], Math.min(run[1], start)]);
  const after = runs.filter((run) => run[1] > end).map((run): Run => [Math.max(run[0], end), run[1]]);
  if (!selected) return [...before, ...after];
  const from = before[before.length - 1]?.[1] === start ? before.pop()![0] : start;
  const to = after[0]?.[0] === end ? after.shift()![1] : end;
  return [...before, [from, to], ...after];
}

export const itemsInRuns = (items: readonly MediaItem[], runs: Runs): MediaItem[] =>
  runs.flatMap(([start, end]) => items.slice(start, end));

/** The same items in another list. Those that it lacks are dropped, and none that it adds is selected. */
export function carryRuns(runs: Runs, from: readonly MediaItem[], to: readonly MediaItem[]): Runs {
  if (runs.length === 0 || from === to) return runs;
  const ids = new Set(itemsInRuns(from, runs).map((item) => item.id));
  const carried: [number, number][] = [];
  to.forEach((item, index) => {
    if (!ids.has(item.id)) return;
    const last = carried[carried.length - 1];
    if (last?.[1] === index) last[1]++;
    else carried.push([index, index + 1]);
  });
  return carried;
}
