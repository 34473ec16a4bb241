import * as v from 'valibot';

import type { ShelfName } from '@/models/media';
import { storedPathOf, type ShelfEntry } from '@/models/shelfEntry';

import { readVersioned, type Reading } from './versionedJson';

const FORMAT_VERSION = 1;
const LATEST_TIME = 8.64e15;

const time = v.pipe(v.number(), v.minValue(-LATEST_TIME), v.maxValue(LATEST_TIME));
const amount = v.pipe(v.number(), v.minValue(0));
const fields = {
  originalId: v.nullable(v.string()),
  originalVolume: v.string(),
  originalRelativePath: v.string(),
  filename: v.pipe(v.string(), v.nonEmpty()),
  mediaType: v.picklist(['photo', 'video']),
  width: amount,
  height: amount,
  durationMs: v.nullable(v.number()),
  originalCreatedAt: time,
  originalModifiedAt: v.number(),
  isFavorite: v.boolean(),
  sizeBytes: amount,
};

const schemas: Record<ShelfName, v.GenericSchema<unknown, Omit<ShelfEntry, 'id'>>> = {
  bin: v.pipe(
    v.object({ ...fields, deletedAt: time }),
    v.transform(({ deletedAt, ...rest }) => ({ ...rest, shelvedAt: deletedAt })),
  ),
  vault: v.pipe(
    v.object({ ...fields, hiddenAt: time }),
    v.transform(({ hiddenAt, ...rest }) => ({ ...rest, shelvedAt: hiddenAt })),
  ),
};

/** An entry as it is stored, both beside its file and in AsyncStorage. */
export const recordText = (shelf: ShelfName, { shelvedAt, ...entry }: ShelfEntry): string =>
  JSON.stringify({
    version: FORMAT_VERSION,
    ...entry,
    storedPath: storedPathOf(shelf, entry.id),
    [shelf === 'bin' ? 'deletedAt' : 'hiddenAt']: shelvedAt,
  });

/** The id comes from where the record was found, so no record can point at another file. */
export function readRecord(shelf: ShelfName, id: string, text: string | null): Reading<ShelfEntry> {
  const reading = readVersioned(text, FORMAT_VERSION, schemas[shelf]);
  return reading.state === 'valid' ? { state: 'valid', value: { id, ...reading.value } } : reading;
}
