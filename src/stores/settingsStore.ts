import { create } from 'zustand';

import { defaultSettings, withValidSettings, type Settings } from '@/models/settings';

export const useSettings = create<Settings>(() => defaultSettings);

/** A value outside its rule is not taken. */
export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState((settings) => withValidSettings(settings, changes));
}
