import { readFile } from 'node:fs/promises';

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { load, type ExpandedTags } from 'exifreader';
import sharp from 'sharp';

import type { LibraryRow } from '@/device/standIn/libraryRow';

const EXIF_DATE = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET = /^[+-]\d\d:\d\d$/;

function datesOf(exif: ExpandedTags['exif']): Pick<LibraryRow, 'takenAt' | 'exifDate'> {
  const [, year, month, day, time] = EXIF_DATE.exec(exif?.DateTimeOriginal?.description ?? '') ?? [];
  const exifDate = `${year}-${month}-${day}T${time}`;
  if (!isValid(parseISO(exifDate))) return { takenAt: null, exifDate: null };
  // Like Android, give no date taken where the time zone is unknown.
  const offset = exif?.OffsetTimeOriginal?.description ?? '';
  return { exifDate, takenAt: OFFSET.test(offset) ? parseISO(exifDate + offset).getTime() : null };
}

/** Rejects where the file is no picture. A photo with damaged metadata is still a photo. */
export async function readPhoto(file: string): Promise<Partial<LibraryRow>> {
  const bytes = await readFile(file);
  const { autoOrient } = await sharp(bytes, { failOn: 'none', limitInputPixels: false }).metadata();
  const { exif, gps } = await Promise.resolve()
    .then(() => load(bytes, { expanded: true, includeTags: { exif: true, gps: true } }))
    .catch((): ExpandedTags => ({}));
  return {
    width: autoOrient.width,
    height: autoOrient.height,
    ...datesOf(exif),
    ...((gps?.Latitude || gps?.Longitude) && { latitude: gps.Latitude, longitude: gps.Longitude }),
  };
}
