import memoize from 'memoize-one';

import { resultsOf } from '@/hooks/search/searchResults';
import { useWhileFocused } from '@/hooks/shell/useWhileFocused';
import { applyChips, type Chips } from '@/models/chips';
import type { ListSource } from '@/models/listSource';
import type { MediaItem } from '@/models/media';
import { useCatalogue } from '@/stores/catalogueStore';
import { useChips } from '@/stores/chipStore';
import { useSearchQuery } from '@/stores/searchStore';
import { useSettings } from '@/stores/settingsStore';
import { useShelves } from '@/stores/shelfStore';

type Items = readonly MediaItem[];

// Remembered outside React, so that the viewer gets its grid's array without any work.
const timelineOf = memoize(
  (items: Items, chips: Chips, now: number, recentDays: number, highResMegapixels: number) =>
    applyChips(items, chips, { now, recentDays, highResMegapixels }),
);
const albumOf = memoize((items: Items, folderId: string) =>
  items.filter((item) => item.folder.id === folderId),
);
const favouritesOf = memoize((items: Items) => items.filter((item) => item.isFavorite));

/** The live list that `source` names, newest first. The library's lists stand still while the screen is hidden. */
export function useListItems(source: ListSource): Items {
  // The compiler takes a hook-named store for a hook, which may not be passed as a value.
  'use no memo';
  const items = useWhileFocused(useCatalogue, (catalogue) => catalogue.items);
  const chips = useWhileFocused(useChips, (state) => state);
  const now = useWhileFocused(useCatalogue, (catalogue) => (chips.recent ? catalogue.readAt : 0));
  const recentDays = useWhileFocused(useSettings, (settings) => settings.recentDays);
  const highResMegapixels = useWhileFocused(useSettings, (settings) => settings.highResMegapixels);
  const query = useWhileFocused(useSearchQuery, (state) => state);
  // Never held: a vault that locks must empty every screen at once, hidden or not.
  const shelved = useShelves((shelves) =>
    source.kind === 'bin' || source.kind === 'vault' ? shelves[source.kind] : null,
  );

  switch (source.kind) {
    case 'timeline':
      return timelineOf(items, chips, now, recentDays, highResMegapixels);
    case 'album':
      return albumOf(items, source.folderId);
    case 'search':
      return resultsOf(items, query);
    case 'favourites':
      return favouritesOf(items);
    default:
      return shelved ?? items;
  }
}
