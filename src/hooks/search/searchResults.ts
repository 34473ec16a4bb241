import memoize from 'memoize-one';

import type { MediaItem } from '@/models/media';
import { newNameIndexer } from '@/models/nameIndex';
import { isBlankQuery, newItemFinder, type SearchQuery } from '@/models/search';
import { useCatalogue } from '@/stores/catalogueStore';

const indexOf = newNameIndexer();
const findItems = newItemFinder(indexOf);

/** Folds the library's names now, so that the search that follows need not. */
export const prepareNames = (): void => void indexOf(useCatalogue.getState().items);

export const resultsOf = memoize((items: readonly MediaItem[], query: SearchQuery) =>
  isBlankQuery(query) ? [] : findItems(items, query, Date.now()),
);
