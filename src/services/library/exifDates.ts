import type { ExifDateEntry, ExifDateRepository } from '@/database/exifDateRepository';
import type { MediaStore } from '@/device/mediaStore';
import type { IndexRow } from '@/models/media';

const READS_AT_ONCE = 4;
// Each report lays the timeline out again, so they come quickly at first and then ever more rarely.
const FIRST_REPORT_MS = 400;
const SLOWEST_REPORT_MS = 30_000;

export interface ExifDates {
  /** Resolves once what earlier runs read is known. */
  ready: Promise<void>;
  /** Undefined where the photo has not been read. */
  dateOf(row: IndexRow): string | null | undefined;
  /** Reads these photos in the background, in order, in place of any that were waiting. */
  read(rows: readonly IndexRow[]): void;
}

// An edit changes the modified time, and Android hands out ids again when it rebuilds its index.
const keyOf = ({ id, modifiedAt, filename }: IndexRow): string =>
  `${id.slice(id.lastIndexOf('/') + 1)}/${modifiedAt}/${filename}`;

/** Reads each undated photo's EXIF date once, and remembers it. */
export function exifDates(
  media: Pick<MediaStore, 'exifDate'>,
  repository: ExifDateRepository,
  onFound: (rows: readonly IndexRow[]) => void,
): ExifDates {
  const known = new Map<string, string | null>();
  let waiting: IndexRow[] = [];
  let isReading = false;

  async function readWaiting(): Promise<void> {
    let unsaved: ExifDateEntry[] = [];
    let found: IndexRow[] = [];
    let reportEvery = FIRST_REPORT_MS;
    let reportAt = Date.now() + reportEvery;

    const readOne = async (row: IndexRow): Promise<void> => {
      const key = keyOf(row);
      if (known.has(key)) return;
      // A failed read is not saved, so the next start tries it again.
      const date = await media.exifDate(row.id).catch(() => undefined);
      known.set(key, date ?? null);
      if (date !== undefined) unsaved.push([key, date]);
      if (date) found.push(row);
    };

    while (waiting.length > 0) {
      await Promise.all(waiting.splice(-READS_AT_ONCE).map(readOne));
      if (waiting.length > 0 && Date.now() < reportAt) continue;
      if (found.length > 0) onFound(found);
      if (unsaved.length > 0) await repository.append(unsaved).catch(console.warn);
      [found, unsaved] = [[], []];
      reportEvery = Math.min(reportEvery * 2, SLOWEST_REPORT_MS);
      reportAt = Date.now() + reportEvery;
    }
    isReading = false;
  }

  return {
    ready: repository
      .load()
      .then((entries) => entries.forEach(([key, date]) => known.set(key, date)), console.warn),
    dateOf: (row) => known.get(keyOf(row)),
    read(rows) {
      waiting = [...rows].reverse();
      if (isReading) return;
      isReading = true;
      void readWaiting();
    },
  };
}
