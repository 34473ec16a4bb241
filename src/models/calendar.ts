import { clampOffset, maxOffset, sectionAt, sectionTopOfItem, type GridGeometry } from './gridGeometry';
import { listedAt, type MediaItem } from './media';
import { sectionOfItem, sectionStarts, type SectionStarts } from './sections';

export interface CalendarMonth {
  /** Some moment in the month. */
  time: number;
  firstIndex: number;
  count: number;
}

export interface CalendarYear extends CalendarMonth {
  year: number;
  months: CalendarMonth[];
}

/** The years and months that have items, newest first. */
export function calendarOf(items: readonly MediaItem[]): CalendarYear[] {
  const starts = sectionStarts(items, 'month');
  const years: CalendarYear[] = [];
  starts.slice(0, -1).forEach((firstIndex, at) => {
    const month = { time: listedAt(items[firstIndex]!), firstIndex, count: starts[at + 1]! - firstIndex };
    const year = new Date(month.time).getFullYear();
    const last = years[years.length - 1];
    if (last?.year === year) {
      last.months.push(month);
      last.count += month.count;
    } else {
      years.push({ ...month, year, months: [month] });
    }
  });
  return years;
}

/** The number, in `months`, of the month at the top of the screen. */
export const monthAt = (geometry: GridGeometry, months: SectionStarts, offset: number): number =>
  sectionOfItem(months, geometry.plan.starts[sectionAt(geometry, offset)]!);

export const monthTop = (geometry: GridGeometry, months: SectionStarts, month: number): number =>
  sectionTopOfItem(geometry, months[month]!);

/**
 * Where the scrubber lands, `share` of the way down its track. It never stops on a month's last sliver:
 * the month that it names starts at the top, or fills half the screen.
 */
export function scrubOffset(geometry: GridGeometry, months: SectionStarts, share: number): number {
  const offset = share * maxOffset(geometry);
  if (share >= 1) return offset;
  const month = monthAt(geometry, months, offset);
  const latest = monthTop(geometry, months, month + 1) - geometry.viewportHeight / 2;
  return clampOffset(geometry, Math.max(monthTop(geometry, months, month), Math.min(offset, latest)));
}

export interface YearMark {
  time: number;
  /** Its distance down the track. */
  y: number;
}

/** Where each year begins on the scrubber's track. A year shorter than `spacing` gives way to the longer one below it. */
export function yearMarks(geometry: GridGeometry, trackLength: number, spacing: number): YearMark[] {
  const marks: YearMark[] = [];
  for (const { time, firstIndex } of calendarOf(geometry.plan.items).reverse()) {
    const y = Math.min(1, sectionTopOfItem(geometry, firstIndex) / maxOffset(geometry)) * trackLength;
    if ((marks[0]?.y ?? Infinity) - y >= spacing) marks.unshift({ time, y });
  }
  return marks;
}
