import type { KeyValueStore } from '@/database/keyValueStore';
import { shelfEntryRepository, type ShelfEntryRepository } from '@/database/shelfEntryRepository';
import type { PrivateFiles } from '@/device/privateFiles';
import { mergeInto } from '@/models/itemList';
import type { MediaItem, ShelfName } from '@/models/media';
import { itemOfEntry, type ShelfEntry } from '@/models/shelfEntry';
import { forEachInSlices } from '@/utils/forEachInSlices';

import { scanShelf } from './scanShelf';
import { shelfFolder, type ShelfFolder } from './shelfFolder';

export interface ShelfListing {
  phase: 'loading' | 'ready' | 'failed';
  /** In `newestFirst` order. */
  items: readonly MediaItem[];
}

/** The bin or the vault: a folder of stored files, and the list of them that the screens show. */
export class Shelf {
  readonly name: ShelfName;
  readonly folder: ShelfFolder;
  listing: ShelfListing = { phase: 'loading', items: [] };
  private readonly files: PrivateFiles;
  private readonly repository: ShelfEntryRepository;
  private readonly publish: (listing: ShelfListing) => void;
  /** By the id of the item that shows it. */
  private readonly listed = new Map<string, ShelfEntry>();

  constructor(name: ShelfName, files: PrivateFiles, store: KeyValueStore, publish: Shelf['publish']) {
    this.name = name;
    this.files = files;
    this.publish = publish;
    this.folder = shelfFolder(files, name);
    this.repository = shelfEntryRepository(store, name);
  }

  /** Reads the folder, unless that is done already. Resolves to the entries whose move was cut short. */
  async open(): Promise<ShelfEntry[]> {
    if (this.listing.phase === 'ready') return [];
    try {
      const { entries, unsettled } = await scanShelf(this.files, this.folder, this.repository);
      const items: MediaItem[] = [];
      this.listed.clear();
      await forEachInSlices(entries, (entry) => items.push(this.register(entry)));
      this.update({ phase: 'ready', items: mergeInto([], items) });
      return unsettled;
    } catch (error) {
      console.warn(error);
      this.update({ phase: 'failed' });
      return [];
    }
  }

  /** Leaves out items that are no longer listed. */
  entriesOf(items: readonly MediaItem[]): ShelfEntry[] {
    return items.flatMap((item) => this.listed.get(item.id) ?? []);
  }

  list(entries: readonly ShelfEntry[]): void {
    const added = entries.filter(({ id }) => !this.listed.has(this.folder.path(id)));
    if (added.length === 0) return;
    this.update({ items: mergeInto(this.listing.items, added.map(this.register, this)) });
  }

  /** Takes entries off the list, and touches no file. */
  unlist(entries: readonly ShelfEntry[]): void {
    const removed = entries.filter(({ id }) => this.listed.delete(this.folder.path(id)));
    if (removed.length === 0) return;
    this.update({ items: this.listing.items.filter((item) => this.listed.has(item.id)) });
  }

  /** Makes copies entries for good. One whose record stays pending is settled at the next start. */
  async commit(entries: readonly ShelfEntry[]): Promise<void> {
    this.list(entries);
    for (const { id } of entries) {
      await this.files
        .rename(this.folder.path(id, 'pending'), this.folder.path(id, 'record'))
        .catch(console.warn);
    }
    await this.repository.save(entries);
  }

  /** Erases stored files, and resolves to the entries that it could erase. The list is the caller's to change. */
  async discard(entries: readonly ShelfEntry[], onEach?: (done: number) => void): Promise<ShelfEntry[]> {
    const erased: ShelfEntry[] = [];
    for (const entry of entries) {
      onEach?.(erased.length);
      await this.folder.discard(entry.id).then(() => erased.push(entry), console.warn);
    }
    await this.repository.remove(erased.map(({ id }) => id));
    return erased;
  }

  private register(entry: ShelfEntry): MediaItem {
    const path = this.folder.path(entry.id);
    this.listed.set(path, entry);
    const item = itemOfEntry(entry, path, this.files.urisOf(path));
    item.stored = { shelf: this.name, at: entry.shelvedAt, sizeBytes: entry.sizeBytes };
    return item;
  }

  private update(changes: Partial<ShelfListing>): void {
    this.listing = { ...this.listing, ...changes };
    this.publish(this.listing);
  }
}
