import { create } from 'zustand';

import type { Notice } from '@/models/actionOutcome';

/** A passing message for the snackbar. Each is a new object, so the same text can show twice. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (text: string): void => useNotice.setState({ notice: { text } });
export const clearNotice = (): void => useNotice.setState({ notice: null });
