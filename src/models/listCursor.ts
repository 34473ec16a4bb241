import { rankIn } from './itemList';
import type { MediaItem } from './media';

/** Where the item with `id` is, or -1. It searches the whole list only if neither hint is right. */
export function indexOfItem(
  items: readonly MediaItem[],
  id: string,
  hints: { index: number; item?: MediaItem },
): number {
  if (items[hints.index]?.id === id) return hints.index;
  const rank = hints.item ? rankIn(items, hints.item) : -1;
  return items[rank]?.id === id ? rank : items.findIndex((item) => item.id === id);
}

/** The item that takes the place of one that has left: the next, or at the end the one before. -1 if none. */
export const indexAfterLeaving = (items: readonly MediaItem[], left: MediaItem): number =>
  Math.min(rankIn(items, left), items.length - 1);
