import { format } from 'date-fns/format';
import memoize from 'memoize-one';

// Every tile's spoken name holds its day, and neighbours share one. Without a JIT, formatting is a tile's dearest step.
const labelOfDay = memoize((midnight: number) => format(midnight, 'EEE d MMM yyyy'));

export const dayLabel = (time: number): string => labelOfDay(new Date(time).setHours(0, 0, 0, 0));
export const monthLabel = (time: number): string => format(time, 'MMMM yyyy');
export const shortDateLabel = (time: number): string => format(time, 'd MMM yyyy');
export const momentLabel = (time: number): string =>
  `${dayLabel(time)}, ${new Date(time).toTimeString().slice(0, 5)}`;

const grouping = new Intl.NumberFormat('en-GB');

export const numberLabel = (value: number): string => grouping.format(value);

/** "1 item", "1,204 items". */
export const countLabel = (count: number, noun = 'item'): string =>
  `${numberLabel(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "0:07", "12:30", "1:02:03". */
export function clockLabel(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const twoDigits = (value: number): string => String(value % 60).padStart(2, '0');
  const leading = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${leading}:${twoDigits(seconds)}`;
}
