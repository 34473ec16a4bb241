import { parseISO } from 'date-fns/parseISO';

const YEAR_MS = 366 * 24 * 60 * 60 * 1000;
const FIRST_PHOTOGRAPH = Date.UTC(1826, 0, 1);
const FIRST_YEAR_IN_NAMES = 1990;

/** The date of an item that has none. It sorts after every believable date, and has a section of its own. */
export const NO_DATE = Date.UTC(1800, 0, 15);

/** Whether a time can be believed. Cameras with a flat clock write zero, or a year far off. */
export const isBelievable = (time: number | null | undefined, now: number): time is number =>
  typeof time === 'number' && time !== 0 && time >= FIRST_PHOTOGRAPH && time <= now + YEAR_MS;

// A day, then perhaps a time of day with milliseconds or a counter: 20240612, 2024-06-12-14-30-05,
// 20240612_143005123, "2024-06-12 at 2.30.05 PM". No digit may touch either end.
const DATE_IN_NAME =
  /(?:^|\D)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(?:(?: at |[-_ T]+)(\d\d?)[-_.:h](\d\d)[-_.:m](\d\d)|[-_ T]+(\d\d)(\d\d)(\d\d)\d{0,3})?(?!\d)(?:\s?([AP])M\b)?/gi;

/** The first real day from 1990 to today in a file's name, in local time, with its time of day if it has one. */
export function dateInName(filename: string, now: number): number | null {
  DATE_IN_NAME.lastIndex = 0;
  for (let match = DATE_IN_NAME.exec(filename); match; match = DATE_IN_NAME.exec(filename)) {
    const [year, month, day] = [Number(match[1]), Number(match[3]) - 1, Number(match[4])];
    const date = new Date(year, month, day);
    if (year < FIRST_YEAR_IN_NAMES || date.getMonth() !== month || date.getTime() > now) {
      // What looked like its time of day may be the real date.
      DATE_IN_NAME.lastIndex = match.index + 4;
      continue;
    }
    const clockHour = Number(match[5] ?? match[8]);
    const half = match[11]?.toUpperCase();
    const hour = half ? (clockHour % 12) + (half === 'P' ? 12 : 0) : clockHour;
    const [minute, second] = [Number(match[6] ?? match[9]), Number(match[7] ?? match[10])];
    return hour < 24 && minute < 60 && second < 60 ? date.setHours(hour, minute, second) : date.getTime();
  }
  return null;
}

export interface DateClues {
  takenAt: number | null;
  /** Local wall-clock time: `2011-01-13T14:33:39`. */
  exifDate: string | null | undefined;
  filename: string;
  modifiedAt: number | null;
}

/** The first believable of: date taken, EXIF date, a date in the name, modified time. */
export function itemDate({ takenAt, exifDate, filename, modifiedAt }: DateClues, now: number): number {
  if (isBelievable(takenAt, now)) return takenAt;
  const exifTime = exifDate ? parseISO(exifDate).getTime() : null;
  if (isBelievable(exifTime, now)) return exifTime;
  return dateInName(filename, now) ?? (isBelievable(modifiedAt, now) ? modifiedAt : NO_DATE);
}
