import type { ShelfName } from '@/models/media';
import type { ShelfEntry } from '@/models/shelfEntry';
import { forEachInSlices } from '@/utils/forEachInSlices';

import type { KeyValueStore } from './keyValueStore';
import { readRecord, recordText } from './shelfRecord';
import type { Reading } from './versionedJson';

/** A quick copy of a shelf's records, one key an entry. The folder can rebuild it, so no call rejects. */
export interface ShelfEntryRepository {
  load(): Promise<Map<string, Reading<ShelfEntry>>>;
  save(entries: readonly ShelfEntry[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export function shelfEntryRepository(store: KeyValueStore, shelf: ShelfName): ShelfEntryRepository {
  const prefix = `${shelf}/`;

  async function storedPairs(): Promise<readonly (readonly [string, string | null])[]> {
    const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
    return keys.length > 0 ? store.multiGet(keys) : [];
  }

  return {
    async load() {
      const readings = new Map<string, Reading<ShelfEntry>>();
      await forEachInSlices(await storedPairs().catch(() => []), ([key, text]) => {
        const id = key.slice(prefix.length);
        readings.set(id, readRecord(shelf, id, text));
      });
      return readings;
    },
    async save(entries) {
      if (entries.length === 0) return;
      await store
        .multiSet(entries.map((entry) => [prefix + entry.id, recordText(shelf, entry)]))
        .catch(console.warn);
    },
    async remove(ids) {
      if (ids.length > 0) await store.multiRemove(ids.map((id) => prefix + id)).catch(console.warn);
    },
  };
}
