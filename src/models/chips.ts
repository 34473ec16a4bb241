import { firstIndexWhere } from '@/utils/firstIndexWhere';

import type { MediaItem } from './media';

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

const DAY_MS = 24 * 60 * 60 * 1000;

function recentOf(items: readonly MediaItem[], { now, recentDays }: ChipLimits): readonly MediaItem[] {
  const firstBefore = (time: number): number =>
    firstIndexWhere(0, items.length, (index) => items[index]!.createdAt < time);
  return items.slice(firstBefore(now + recentDays * DAY_MS + 1), firstBefore(now - recentDays * DAY_MS));
}

/** Photos and Videos together are the union of the two; every other chip narrows. */
export function applyChips(
  items: readonly MediaItem[],
  chips: Chips,
  limits: ChipLimits,
): readonly MediaItem[] {
  const pool = chips.recent ? recentOf(items, limits) : items;
  const { screenshots, highRes } = chips;
  const onlyKind = chips.photos === chips.videos ? null : chips.photos ? 'photo' : 'video';
  if (!onlyKind && !screenshots && !highRes) return pool;

  const minPixels = Math.round(limits.highResMegapixels * 1_000_000);
  const kept: MediaItem[] = [];
  // A plain loop: without a JIT, a callback for each item costs more than the tests in it.
  for (let index = 0, count = pool.length; index < count; index++) {
    const item = pool[index]!;
    if (screenshots && !item.folder.holdsScreenshots) continue;
    if (onlyKind && item.mediaType !== onlyKind) continue;
    if (highRes && item.width * item.height < minPixels) continue;
    kept.push(item);
  }
  return kept;
}
