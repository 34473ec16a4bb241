import type { FormerTime, FormerTimeRepository } from '@/database/formerTimeRepository';
import type { MediaStore } from '@/device/mediaStore';
import { folderAt, type IndexRow } from '@/models/media';
import { forEachInSlices } from '@/utils/forEachInSlices';

import type { FormerTimes } from './libraryLoader';

export interface RestoredDates {
  formerTimes: FormerTimes;
  /** Never rejects. Times that cannot be stored count until the app closes, and go with the next call. */
  remember(times: readonly FormerTime[]): Promise<void>;
}

const isInFolder = (time: FormerTime, row: Pick<IndexRow, 'folder'>): boolean =>
  row.folder === folderAt(time.volume, time.folder);

/** Android may date a restored file today. This remembers the time that it had before. */
export function restoredDates(media: MediaStore, repository: FormerTimeRepository): RestoredDates {
  const byName = new Map<string, FormerTime[]>();
  const located = new Map<string, FormerTime | undefined>();
  let unsaved: FormerTime[] = [];
  let loading: Promise<void> | null = null;

  function learn(time: FormerTime): void {
    const others = (byName.get(time.filename) ?? []).filter(
      (old) => old.volume !== time.volume || old.folder !== time.folder || old.sizeBytes !== time.sizeBytes,
    );
    byName.set(time.filename, [time, ...others]);
  }

  const load = (): Promise<void> =>
    (loading ??= repository.load().then(
      (times) => [...times, ...unsaved].forEach(learn),
      (error: unknown) => {
        loading = null;
        throw error;
      },
    ));

  /** Rows carry no size, so a file that has a new id or has changed since is looked up, once. */
  async function timeByLocating(row: IndexRow, times: FormerTime[]): Promise<FormerTime | undefined> {
    const key = `${row.id} ${row.modifiedAt}`;
    if (!located.has(key)) {
      const place = await media.locate(row.id).catch(() => null);
      if (!place) return undefined;
      located.set(
        key,
        times.find((time) => isInFolder(time, place) && time.sizeBytes === place.sizeBytes),
      );
    }
    return located.get(key);
  }

  return {
    async formerTimes(rows) {
      await load().catch(console.warn);
      const found = new Map<string, number>();
      if (byName.size === 0) return found;

      const doubtful: [IndexRow, FormerTime[]][] = [];
      await forEachInSlices(rows, (row) => {
        const named = byName.get(row.filename ?? '');
        if (!named) return;
        const times = row.folder ? named.filter((time) => isInFolder(time, row)) : named;
        const untouched = times.find(
          (time) => time.id === row.id && (row.modifiedAt ?? 0) <= time.restoredAt,
        );
        if (untouched) found.set(row.id, untouched.modifiedAt);
        else if (times.length > 0) doubtful.push([row, times]);
      });
      await Promise.all(
        doubtful.map(async ([row, times]) => {
          const time = await timeByLocating(row, times);
          if (time) found.set(row.id, time.modifiedAt);
        }),
      );
      return found;
    },

    async remember(times) {
      unsaved.push(...times);
      times.forEach(learn);
      if (unsaved.length === 0) return;
      try {
        await load();
        await repository.append(unsaved, () => [...byName.values()].flat());
        unsaved = [];
      } catch (error) {
        console.warn(error);
      }
    },
  };
}
