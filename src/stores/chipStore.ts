import { create } from 'zustand';

import { noChips, type ChipName, type Chips } from '@/models/chips';

export const useChips = create<Chips>(() => noChips);

export const toggleChip = (name: ChipName): void => useChips.setState((chips) => ({ [name]: !chips[name] }));
export const clearChips = (): void => useChips.setState(noChips);
