import type { ExifDateRepository } from '@/database/exifDateRepository';
import type { Device } from '@/device/device';
import type { AccessLevel } from '@/device/mediaAccess';
import { itemFromRow, wantsExifDate } from '@/models/itemFromRow';
import { mergeInto } from '@/models/itemList';
import type { IndexRow, MediaItem } from '@/models/media';

import { exifDates } from './exifDates';
import { reconcile } from './reconcile';

export interface Catalogue {
  access: AccessLevel | 'unknown';
  /** `firstPage` holds only the newest items. After `failed`, the items are those of the last good load. */
  phase: 'loading' | 'firstPage' | 'complete' | 'failed';
  items: readonly MediaItem[];
  /** When the index was last read: the "now" of the Recent chip. */
  readAt: number;
}

export const emptyCatalogue: Catalogue = { access: 'unknown', phase: 'loading', items: [], readAt: 0 };

/** The modified times that restored files had before, by id, for those of `rows` that were restored. */
export type FormerTimes = (rows: readonly IndexRow[]) => Promise<ReadonlyMap<string, number>>;

export interface LibraryLoader {
  /** Reads access and the index again. Calls made during a load share one more load. Never rejects. */
  reload(options?: { freshFolders: boolean }): Promise<void>;
  requestAccess(): Promise<void>;
  changeSelection(): Promise<void>;
  /** Shows our own delete at once, without a reload. */
  drop(ids: readonly string[]): void;
  /** Shows our own change of the favourite flag at once, without a reload. */
  markFavorite(ids: readonly string[], isFavorite: boolean): void;
  /** Shows restored items, under their new ids, at once, without a reload. */
  add(items: readonly MediaItem[]): void;
  /** Runs a long write. Its change events make one reload at the end, not one each. */
  whileWriting<Result>(work: () => Promise<Result>): Promise<Result>;
}

interface LoaderParts {
  device: Pick<Device, 'access' | 'media' | 'lifecycle' | 'shell'>;
  exifDateRepository: ExifDateRepository;
  formerTimes: FormerTimes;
  publish: (catalogue: Catalogue) => void;
  /** Resolves once the first page is on screen, so that the rest does not hold it up. */
  firstPaint: () => Promise<void>;
}

const FIRST_PAGE_SIZE = 150;

/** Keeps the catalogue in step with the system's index: a first page at once, then all, then every change. */
export function libraryLoader({
  device,
  formerTimes,
  publish,
  firstPaint,
  ...parts
}: LoaderParts): LibraryLoader {
  const { access, media, lifecycle, shell } = device;
  const exif = exifDates(media, parts.exifDateRepository, redate);
  let catalogue = emptyCatalogue;
  let former: ReadonlyMap<string, number> = new Map();
  let zoneOffset = new Date().getTimezoneOffset();
  let loading: Promise<void> | null = null;
  let wanted: { freshFolders: boolean } | null = null;
  let writesUnderWay = 0;
  let edits = 0;

  function update(changes: Partial<Catalogue>): void {
    catalogue = { ...catalogue, ...changes };
    publish(catalogue);
  }

  function edit(items: readonly MediaItem[]): void {
    edits++;
    update({ items });
  }

  function toItem(row: IndexRow, now: number, unread?: IndexRow[]): MediaItem {
    const exifDate = wantsExifDate(row, now) ? exif.dateOf(row) : null;
    if (exifDate === undefined) unread?.push(row);
    return itemFromRow(row, { exifDate, formerTime: former.get(row.id) }, now);
  }

  function redate(rows: readonly IndexRow[]): void {
    // A load under way may have dated these photos already, and would put the old dates back.
    if (loading) return void reload();
    const dates = new Map(rows.map((row) => [row.id, toItem(row, Date.now()).createdAt]));
    const moved: MediaItem[] = [];
    const staying = catalogue.items.filter((item) => {
      const createdAt = dates.get(item.id) ?? item.createdAt;
      if (createdAt !== item.createdAt) moved.push({ ...item, createdAt });
      return createdAt === item.createdAt;
    });
    if (moved.length > 0) update({ items: mergeInto(staying, moved) });
  }

  async function show(listing: Promise<IndexRow[]>, phase: 'firstPage' | 'complete'): Promise<void> {
    const editsBefore = edits;
    const [rows] = await Promise.all([listing, exif.ready]);
    former = await formerTimes(rows);
    const now = Date.now();
    const unread: IndexRow[] = [];
    const { items, sawEdit } = await reconcile(catalogue.items, rows, (row) => toItem(row, now, unread));
    // These rows are older than our own change, and would undo it on screen.
    if (edits !== editsBefore) return void reload();
    if (phase === 'firstPage') return update({ phase, items: items.slice(0, FIRST_PAGE_SIZE), readAt: now });

    if (sawEdit) await shell.forgetPictures();
    // A new array makes every list group itself again, by the new zone's days.
    const offset = new Date(now).getTimezoneOffset();
    update({ phase, items: offset === zoneOffset ? items : [...items], readAt: now });
    zoneOffset = offset;
    exif.read(unread.sort((a, b) => (b.modifiedAt ?? 0) - (a.modifiedAt ?? 0)));
  }

  async function load(options: { freshFolders: boolean }): Promise<void> {
    const level = await access.level();
    if (level === 'missing' || level === 'blocked') return update({ ...emptyCatalogue, access: level });
    const isRetry = catalogue.phase === 'failed' && catalogue.items.length === 0;
    update({ access: level, phase: isRetry ? 'loading' : catalogue.phase });
    if (catalogue.phase === 'loading') {
      await show(media.listNewest(FIRST_PAGE_SIZE), 'firstPage');
      await firstPaint();
    }
    await show(media.list(options), 'complete');
  }

  async function loadWhileWanted(): Promise<void> {
    while (wanted && writesUnderWay === 0) {
      const options = wanted;
      wanted = null;
      await load(options).catch((error: unknown) => {
        console.warn(error);
        update({ phase: 'failed' });
      });
    }
    loading = null;
  }

  async function reload(options?: { freshFolders: boolean }): Promise<void> {
    wanted = { freshFolders: Boolean(options?.freshFolders || wanted?.freshFolders) };
    if (writesUnderWay === 0) await (loading ??= loadWhileWanted());
  }

  media.subscribe(() => void reload());
  // The index reports only ids that come or go. Edits, favourites and access show on return.
  lifecycle.subscribe((inFront) => inFront && void reload());

  return {
    reload,
    requestAccess: () =>
      access
        .request()
        .catch(console.warn)
        .then(() => reload()),
    changeSelection: () =>
      access
        .changeSelection()
        .catch(console.warn)
        .then(() => reload()),
    drop(ids) {
      const gone = new Set(ids);
      edit(catalogue.items.filter((item) => !gone.has(item.id)));
    },
    markFavorite(ids, isFavorite) {
      const marked = new Set(ids);
      edit(catalogue.items.map((item) => (marked.has(item.id) ? { ...item, isFavorite } : item)));
    },
    add(items) {
      const added = new Set(items.map((item) => item.id));
      edit(
        mergeInto(
          catalogue.items.filter((item) => !added.has(item.id)),
          items,
        ),
      );
    },
    async whileWriting(work) {
      writesUnderWay++;
      try {
        return await work();
      } finally {
        writesUnderWay--;
        void reload();
      }
    },
  };
}
