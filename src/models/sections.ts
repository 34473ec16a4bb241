import { firstIndexWhere } from '@/utils/firstIndexWhere';

import { listedAt, type MediaItem } from './media';
import type { Grouping } from './settings';

/** The index of each section's first item, then the list's length. Section `n` is `[starts[n], starts[n + 1])`. */
export type SectionStarts = readonly number[];

/** Splits a newest-first list by local day or month. Its cost follows the number of sections, not of items. */
export function sectionStarts(items: readonly MediaItem[], grouping: Grouping): SectionStarts {
  const starts: number[] = [];
  const count = items.length;
  const date = new Date();
  let start = 0;
  while (start < count) {
    starts.push(start);
    date.setTime(listedAt(items[start]!));
    if (grouping === 'month') date.setDate(1);
    const opensAt = date.setHours(0, 0, 0, 0);

    // Gallop past the section's end, then halve back to it. Most sections are short.
    let low = start + 1;
    let high = low;
    for (let step = 4; high < count && listedAt(items[high]!) >= opensAt; step *= 4) {
      low = high + 1;
      high += step;
    }
    if (high > count) high = count;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (listedAt(items[middle]!) >= opensAt) low = middle + 1;
      else high = middle;
    }
    start = low;
  }
  starts.push(count);
  return starts;
}

export const sectionOfItem = (starts: SectionStarts, itemIndex: number): number =>
  firstIndexWhere(0, starts.length, (section) => starts[section]! > itemIndex) - 1;
