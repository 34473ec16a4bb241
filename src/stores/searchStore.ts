import { create } from 'zustand';

import { blankQuery, type SearchQuery } from '@/models/search';

/** The query whose results are showing. Typed text arrives here after the debounce. */
export const useSearchQuery = create<SearchQuery>(() => blankQuery);

export const changeQuery = (changes: Partial<SearchQuery>): void => useSearchQuery.setState(changes);
