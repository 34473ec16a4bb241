import * as v from 'valibot';

import type { KeyValueStore } from './keyValueStore';
import { readVersioned } from './versionedJson';

/** A photo's key, and its EXIF date or null where it has none. */
export type ExifDateEntry = [key: string, date: string | null];

const PREFIX = 'exifDates/';
const FORMAT_VERSION = 1;
// Keeps each value far below what AsyncStorage can read back.
const PAGE_SIZE = 2000;

// Checked in one plain pass: a schema for each of many thousand entries would delay the first tiles.
const isEntry = (entry: unknown): boolean =>
  Array.isArray(entry) && typeof entry[0] === 'string' && (entry[1] === null || typeof entry[1] === 'string');
const storedPage = v.object({
  dates: v.custom<ExifDateEntry[]>((dates) => Array.isArray(dates) && dates.every(isEntry)),
});

export interface ExifDateRepository {
  /** A damaged page is left out, and its photos are simply read again. */
  load(): Promise<ExifDateEntry[]>;
  append(entries: readonly ExifDateEntry[]): Promise<void>;
}

export function exifDateRepository(store: KeyValueStore): ExifDateRepository {
  let lastPage = { number: 0, dates: [] as ExifDateEntry[] };

  return {
    async load() {
      const entries: ExifDateEntry[] = [];
      for (let number = 0; ; number++) {
        const text = await store.getItem(PREFIX + number);
        if (text === null) return entries;
        const page = readVersioned(text, FORMAT_VERSION, storedPage);
        lastPage = { number, dates: page.state === 'valid' ? page.value.dates : [] };
        entries.push(...lastPage.dates);
      }
    },

    async append(entries) {
      const changed = new Set<typeof lastPage>();
      for (const entry of entries) {
        if (lastPage.dates.length >= PAGE_SIZE) lastPage = { number: lastPage.number + 1, dates: [] };
        lastPage.dates.push(entry);
        changed.add(lastPage);
      }
      await store.multiSet(
        [...changed].map(({ number, dates }) => [
          PREFIX + number,
          JSON.stringify({ version: FORMAT_VERSION, dates }),
        ]),
      );
    },
  };
}
