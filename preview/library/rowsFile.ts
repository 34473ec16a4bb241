import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

import type { LibraryRow } from '@/device/standIn/libraryRow';
import { PRIMARY_VOLUME } from '@/models/media';

import { PreviewError } from '../PreviewError';

// Only the form is checked, because cameras also write dates such as 0000-00-00.
const EXIF_DATE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d$/;

const time = v.pipe(v.number('Expected milliseconds since 1970, as a number'), v.finite());
const amount = v.nullish(v.pipe(v.number(), v.finite(), v.minValue(0)));
const degrees = (limit: number): v.GenericSchema<number | null | undefined> =>
  v.nullish(v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit)));

const rowSchema = v.looseObject(
  {
    path: v.pipe(
      v.string(),
      v.check(
        (path) => path.split('/').every((part) => !['', '.', '..'].includes(part)),
        'Expected a path from the root of the storage, such as DCIM/Camera/a.jpg',
      ),
    ),
    modifiedAt: time,
    mediaType: v.optional(v.picklist(['photo', 'video'])),
    width: amount,
    height: amount,
    takenAt: v.nullish(time),
    durationMs: amount,
    sizeBytes: amount,
    isFavorite: v.optional(v.boolean()),
    volume: v.optional(v.pipe(v.string(), v.nonEmpty())),
    corrupt: v.optional(v.boolean()),
    exifDate: v.nullish(
      v.pipe(v.string(), v.regex(EXIF_DATE, 'Expected a date such as 2011-01-13T14:33:39')),
    ),
    latitude: degrees(90),
    longitude: degrees(180),
  },
  ({ expected }) => (expected === 'Object' ? 'Expected an object' : 'Missing'),
);
const rowsSchema = v.pipe(v.string(), v.parseJson(), v.array(rowSchema, 'Expected a JSON array of rows'));

export async function readRowsFile(file: string, report: (line: string) => void): Promise<LibraryRow[]> {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new PreviewError(`Cannot read the rows file ${file}: ${error.message}`);
  });
  const result = v.safeParse(rowsSchema, new TextDecoder().decode(bytes), { abortEarly: true });
  if (!result.success) {
    const [{ path = [], message }] = result.issues;
    const place = path.map(({ key }) =>
      typeof key === 'number' ? `, row ${key + 1}` : `, "${String(key)}"`,
    );
    throw new PreviewError(`${file}${place.join('')}: ${message}`);
  }

  const seen = new Set<string>();
  result.output.forEach(({ volume = PRIMARY_VOLUME, path }, index) => {
    const place = `${volume}:${path}`;
    if (seen.has(place)) throw new PreviewError(`${file}, row ${index + 1}: ${path} is listed twice`);
    seen.add(place);
  });
  const unknown = [...new Set(result.output.flatMap(Object.keys))].filter(
    (key) => !Object.hasOwn(rowSchema.entries, key),
  );
  if (unknown.length > 0) report(`Ignored unknown fields in ${file}: ${unknown.join(', ')}`);
  for (const row of result.output) unknown.forEach((key) => delete row[key]);
  return result.output;
}
