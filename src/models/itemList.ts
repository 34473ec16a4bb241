import { firstIndexWhere } from '@/utils/firstIndexWhere';

import { newestFirst, type MediaItem } from './media';

/** Where `item` stands, or would stand, in a list that is newest first. */
export const rankIn = (items: readonly MediaItem[], item: MediaItem): number =>
  firstIndexWhere(0, items.length, (index) => newestFirst(items[index]!, item) >= 0);

/** Adds `extra`, in any order, to a list that is newest first. Without a JIT this beats sorting it all again. */
export function mergeInto(items: readonly MediaItem[], extra: readonly MediaItem[]): readonly MediaItem[] {
  if (extra.length === 0) return items;
  const merged: MediaItem[] = [];
  let next = 0;
  for (const item of [...extra].sort(newestFirst)) {
    for (const end = rankIn(items, item); next < end; next++) merged.push(items[next]!);
    merged.push(item);
  }
  return merged.concat(items.slice(next));
}
