import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';

/** Local time from `from` up to, but not including, `until`. */
export interface TimeSpan {
  from: number;
  until: number;
}

/** The whole of both days, and all between them. */
export const spanOfDays = (first: number, last: number): TimeSpan => ({
  from: startOfDay(first).getTime(),
  until: startOfDay(addDays(last, 1)).getTime(),
});

// The shape of what was typed (Y a year, N a short number, W a word, C a compact date), and its readings.
const readings: Record<string, string[]> = {
  Y: ['yyyy'],
  YN: ['yyyy M'],
  NY: ['M yyyy'],
  YW: ['yyyy MMMM'],
  WY: ['MMMM yyyy'],
  YNN: ['yyyy M d'],
  YWN: ['yyyy MMMM d'],
  NNY: ['d M yyyy', 'M d yyyy'],
  NNN: ['d M yy', 'M d yy'],
  NWY: ['d MMMM yyyy'],
  NWN: ['d MMMM yy'],
  WNY: ['MMMM d yyyy'],
  C: ['yyyyMMdd'],
};

const shapes = Object.entries({ Y: /^(18|19|20)\d\d$/, N: /^\d\d?$/, W: /^[a-z]{3,}$/, C: /^(19|20)\d{6}$/ });
const shapeOf = (part: string): string => shapes.find(([, shape]) => shape.test(part))?.[0] ?? '?';

const WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const FILLER = /(\d)(?:st|nd|rd|th)\b|\bof\b/g;

// date-fns calls its context with `new`. Its own is an arrow function, which Hermes then refuses.
function localDate(value: Date | number | string): Date {
  return new Date(value);
}

/** The years, months or days that `text` can mean: none if it is no date, two where day and month could swap. */
export function typedDateSpans(text: string, now: number): TimeSpan[] {
  const plain = text.trim().toLowerCase().replace(WEEKDAY, '').replace(FILLER, '$1');
  const parts = plain.replace(/sept(?!e)/, 'sep').match(/\d+|[^\d\s,./_-]+/g) ?? [];
  return (readings[parts.map(shapeOf).join('')] ?? []).flatMap((pattern) => {
    const start = parse(parts.join(' '), pattern, now, { in: localDate });
    if (Number.isNaN(start.getTime())) return [];
    const add = pattern.includes('d') ? addDays : pattern.includes('M') ? addMonths : addYears;
    return [{ from: start.getTime(), until: startOfDay(add(start, 1)).getTime() }];
  });
}
