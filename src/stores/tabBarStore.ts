import { create } from 'zustand';

/** How many things (a selection, a sheet) need the tab bar's place. */
export const useTabBarClaims = create<{ claims: number }>(() => ({ claims: 0 }));
