import type { Coordinates } from '@/models/media';

const EXIF_DATE = /^([1-9]\d{3})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const ISO_6709 = /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/;

/** Zeros or blanks count as no date. So does plain `DateTime`, which is when the file was last edited. */
export function dateOfExif(tags: Record<string, unknown>): string | null {
  for (const text of [tags.DateTimeOriginal, tags.DateTimeDigitized]) {
    const parts = EXIF_DATE.exec(String(text));
    if (parts) return `${parts[1]}-${parts[2]}-${parts[3]}T${parts[4]}`;
  }
  return null;
}

export function coordinatesOfIso6709(text: string | null): Coordinates | null {
  const parts = ISO_6709.exec(text ?? '');
  return parts && { latitude: Number(parts[1]), longitude: Number(parts[2]) };
}

/** A camera with no fix, and Android without location access, both leave zeros, which can also read as NaN. */
export const realPosition = (place: Coordinates | null): Coordinates | null =>
  place && Math.hypot(place.latitude, place.longitude) > 0 ? place : null;
