import removeAccents from 'remove-accents';

import { newestFirst, type MediaItem } from './media';

const BEYOND_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// No file name holds one, so no match can run from one name into the next.
const SEPARATOR = '\0';

/** Drops letter case and accents. Upper case, because it makes one of ß and ss, and of σ and ς. */
export const foldText = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? removeAccents(text.normalize('NFD').replace(COMBINING_ACCENTS, '').normalize('NFC')).toUpperCase()
    : text.toUpperCase();

/** A list's folded names as one string: without a JIT, one native scan beats a call for each name. */
export interface NameIndex {
  items: readonly MediaItem[];
  names: readonly string[];
  text: string;
  /** Where in `text` the name after each item's begins. */
  ends: readonly number[];
}

/** Both lists are newest first, so one walk finds the names that `before` has folded already. */
function indexNames(items: readonly MediaItem[], before: NameIndex): NameIndex {
  if (items === before.items) return before;
  const { items: oldItems, names: oldNames } = before;
  const oldCount = oldItems.length;
  const names: string[] = [];
  const ends: number[] = [];
  for (let index = 0, old = 0, end = 0, count = items.length; index < count; index++) {
    const item = items[index]!;
    while (old < oldCount && oldItems[old] !== item && newestFirst(oldItems[old]!, item) <= 0) old++;
    const name = old < oldCount && oldItems[old] === item ? oldNames[old++]! : foldText(item.filename);
    names[index] = name;
    ends[index] = end += name.length + 1;
  }
  return { items, names, text: names.join(SEPARATOR), ends };
}

export type NameIndexer = (items: readonly MediaItem[]) => NameIndex;

/** Remembers its last index, and so folds each item's name once. */
export function newNameIndexer(): NameIndexer {
  let index: NameIndex = { items: [], names: [], text: '', ends: [] };
  return (items) => (index = indexNames(items, index));
}

/** The items from `first` up to `end` whose names hold `text`, in order. */
export function itemsNamed(index: NameIndex, text: string, first: number, end: number): MediaItem[] {
  const { items, text: all, ends } = index;
  const needle = foldText(text);
  if (first >= end || !needle || needle.includes(SEPARATOR)) return [];
  // Sized at once and cut back, which is quicker than growing it.
  const found = new Array<MediaItem>(end - first);
  const stop = ends[end - 1]!;
  let count = 0;
  let next = first;
  let at = all.indexOf(needle, ends[first - 1] ?? 0);
  while (at >= 0 && at < stop) {
    let nameEnd = ends[next]!;
    while (nameEnd <= at) nameEnd = ends[++next]!;
    found[count++] = items[next++]!;
    at = all.indexOf(needle, nameEnd);
  }
  found.length = count;
  return found;
}
