import { create } from 'zustand';

/** A passing message for the snackbar. Each is a new object, so the same text can show twice. */
export const useNotice = create<{ notice: { text: string } | null }>(() => ({ notice: null }));

export const showNotice = (text: string): void => useNotice.setState({ notice: { text } });
export const clearNotice = (): void => useNotice.setState({ notice: null });
