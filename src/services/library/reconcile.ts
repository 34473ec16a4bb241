import { isSameItem } from '@/models/itemFromRow';
import { mergeInto } from '@/models/itemList';
import { newestFirst, type IndexRow, type MediaItem } from '@/models/media';
import { forEachInSlices } from '@/utils/forEachInSlices';

export interface Reconciled {
  /** The very array that was passed in, where nothing changed. Unchanged items keep their identity. */
  items: readonly MediaItem[];
  /** Whether some file was edited in place, which leaves its cached picture stale. */
  sawEdit: boolean;
}

/** Turns the index's rows into the library's list, without holding up the screen. */
export async function reconcile(
  before: readonly MediaItem[],
  rows: readonly IndexRow[],
  toItem: (row: IndexRow) => MediaItem,
): Promise<Reconciled> {
  const beforeById = new Map<string, MediaItem>();
  await forEachInSlices(before, (item) => beforeById.set(item.id, item));

  // Rows come mostly in date order, so only those that do not are sorted.
  const inOrder: MediaItem[] = [];
  const strays: MediaItem[] = [];
  let last: MediaItem | undefined;
  let unchanged = 0;
  let sawEdit = false;

  await forEachInSlices(rows, (row) => {
    let item = toItem(row);
    const old = beforeById.get(row.id);
    if (old && isSameItem(old, item)) {
      item = old;
      unchanged++;
    } else if (old && old.modifiedAt !== item.modifiedAt) {
      sawEdit = true;
    }
    if (item.createdAt === row.takenAt && (!last || newestFirst(last, item) < 0)) inOrder.push((last = item));
    else strays.push(item);
  });

  const isSame = unchanged === before.length && unchanged === rows.length;
  return { items: isSame ? before : mergeInto(inOrder, strays), sawEdit };
}
