import { format } from 'date-fns/format';

import { firstIndexWhere } from '@/utils/firstIndexWhere';

import { dateInName } from './itemDate';
import { newestFirst, type MediaItem, type MediaKind } from './media';
import { itemsNamed, newNameIndexer, type NameIndex, type NameIndexer } from './nameIndex';
import type { Run } from './selection';
import { typedDateSpans, type TimeSpan } from './typedDate';

export interface SearchQuery {
  text: string;
  mediaType: MediaKind | 'all';
  dates: TimeSpan | null;
  favouritesOnly: boolean;
}

export const blankQuery: SearchQuery = { text: '', mediaType: 'all', dates: null, favouritesOnly: false };

export const isBlankQuery = ({ text, mediaType, dates, favouritesOnly }: SearchQuery): boolean =>
  text.trim() === '' && mediaType === 'all' && dates === null && !favouritesOnly;

type Items = readonly MediaItem[];

const LONGEST_MONTH_MS = 32 * 24 * 60 * 60 * 1000;

/** The items of a span lie together in a newest-first list: from the first index up to the second. */
function runWithin(items: Items, span: TimeSpan | null): Run {
  if (!span) return [0, items.length];
  const firstBefore = (time: number): number =>
    firstIndexWhere(0, items.length, (index) => items[index]!.createdAt < time);
  return [firstBefore(span.until), firstBefore(span.from)];
}

/** The items of a run that hold `text` in their names, or have a date within `spans` there. */
function matchingByName(index: NameIndex, text: string, spans: TimeSpan[], run: Run, now: number): Items {
  const named = itemsNamed(index, text, ...run);
  const year = spans[0] && format(spans[0].from, 'yyyy');
  // A name with a date in that year holds the year as text.
  if (!year || text === year) return named;
  // Reading a name's date is slow, so only names with the year and then the month are read.
  const months = spans.map(({ from, until }) => (until - from > LONGEST_MONTH_MS ? '' : format(from, 'MM')));
  const mayHoldDate = new RegExp(`${year}\\D?(?:${months.join('|')})`);
  const dated = itemsNamed(index, year, ...run).filter(({ filename }) => {
    const time = mayHoldDate.test(filename) ? dateInName(filename, now) : null;
    return time !== null && spans.some(({ from, until }) => time >= from && time < until);
  });
  return named.length === 0 ? dated : [...new Set([...named, ...dated])].sort(newestFirst);
}

/** The items of a run that match `text` by name or, where it reads as a date, by their own date. */
function matchingText(index: NameIndex, text: string, [first, end]: Run, now: number): Items {
  const spans = typedDateSpans(text, now).sort((a, b) => b.from - a.from);
  const parts: Items[] = [];
  let next = first;
  for (const span of spans) {
    const [from, to] = runWithin(index.items, span).map((at) => Math.max(next, Math.min(at, end)));
    parts.push(matchingByName(index, text, spans, [next, from!], now), index.items.slice(from, to));
    next = to!;
  }
  const rest = matchingByName(index, text, spans, [next, end], now);
  return parts.length === 0 ? rest : ([] as MediaItem[]).concat(...parts, rest);
}

export type ItemFinder = (items: Items, query: SearchQuery, now: number) => Items;

/** Searches a newest-first list. It folds names at the first typed search, and keeps them for the next. */
export function newItemFinder(indexOf: NameIndexer = newNameIndexer()): ItemFinder {
  return (items, { text, mediaType, dates, favouritesOnly }, now) => {
    const typed = text.trim();
    const run = runWithin(items, dates);
    const pool = typed ? matchingText(indexOf(items), typed, run, now) : items.slice(...run);
    if (mediaType === 'all' && !favouritesOnly) return pool;
    return pool.filter(
      (item) => (mediaType === 'all' || item.mediaType === mediaType) && (item.isFavorite || !favouritesOnly),
    );
  };
}
