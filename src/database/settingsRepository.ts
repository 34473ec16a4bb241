import * as v from 'valibot';

import { defaultSettings, withValidSettings, type Settings } from '@/models/settings';

import type { KeyValueStore } from './keyValueStore';

const KEY = 'settings';
const FORMAT_VERSION = 1;
const storedSettings = v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), {});

export interface SettingsRepository {
  /** Never rejects: a damaged value falls back to its default. */
  load(): Promise<Settings>;
  save(settings: Settings): Promise<void>;
}

export function settingsRepository(store: KeyValueStore): SettingsRepository {
  return {
    async load() {
      const text = await store.getItem(KEY).catch(() => null);
      return withValidSettings(defaultSettings, v.parse(storedSettings, text));
    },
    save: (settings) => store.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, ...settings })),
  };
}
