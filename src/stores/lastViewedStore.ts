import { create } from 'zustand';

/** The viewer leaves the item it showed last here; the grid under it takes it and brings that tile into view. */
export const useLastViewed = create<{ itemId: string | null }>(() => ({ itemId: null }));
