import { firstIndexWhere } from '@/utils/firstIndexWhere';

import type { MediaItem, MediaKind } from './media';

export const chipNames = ['photos', 'videos', 'screenshots', 'recent', 'highRes'] as const;

export type ChipName = (typeof chipNames)[number];
export type Chips = Record<ChipName, boolean>;

export const noChips: Chips = {
  photos: false,
  videos: false,
  screenshots: false,
  recent: false,
  highRes: false,
};

export interface ChipLimits {
  now: number;
  recentDays: number;
  highResMegapixels: number;
}

type Items = readonly MediaItem[];

const DAY_MS = 24 * 60 * 60 * 1000;

function recentOf(items: Items, { now, recentDays }: ChipLimits): Items {
  const firstBefore = (time: number): number =>
    firstIndexWhere(0, items.length, (index) => items[index]!.createdAt < time);
  return items.slice(firstBefore(now + recentDays * DAY_MS + 1), firstBefore(now - recentDays * DAY_MS));
}

function narrow(
  items: Items,
  onlyKind: MediaKind | null,
  onlyScreenshots: boolean,
  minPixels: number,
): Items {
  const kept: MediaItem[] = [];
  let keptCount = 0;
  // A plain loop: without a JIT, a call for each item costs more than the tests in it.
  for (let index = 0, count = items.length; index < count; index++) {
    const item = items[index]!;
    if (onlyScreenshots && !item.folder.holdsScreenshots) continue;
    if (onlyKind && item.mediaType !== onlyKind) continue;
    if (minPixels && item.width * item.height < minPixels) continue;
    kept[keptCount++] = item;
  }
  return kept;
}

// People flip the same few chips back and forth. Each mix is worked out once for as long as the library stands.
const narrowedLists = new WeakMap<Items, Map<string, Items>>();

/** Photos and Videos together are the union of the two; every other chip narrows. */
export function applyChips(items: Items, chips: Chips, limits: ChipLimits): Items {
  const pool = chips.recent ? recentOf(items, limits) : items;
  const onlyKind = chips.photos === chips.videos ? null : chips.photos ? 'photo' : 'video';
  const minPixels = chips.highRes ? Math.round(limits.highResMegapixels * 1_000_000) : 0;
  if (!onlyKind && !chips.screenshots && !minPixels) return pool;

  const lists = narrowedLists.get(pool) ?? new Map<string, Items>();
  const mix = `${onlyKind} ${chips.screenshots} ${minPixels}`;
  const list = lists.get(mix) ?? narrow(pool, onlyKind, chips.screenshots, minPixels);
  narrowedLists.set(pool, lists.set(mix, list));
  return list;
}
