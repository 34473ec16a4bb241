import * as v from 'valibot';

import type { PrivateFiles } from '@/device/privateFiles';

import { readVersioned } from './versionedJson';

/** The modified time that a restored file had before. Volume, path and size say which file. */
export interface FormerTime {
  volume: string;
  folder: string;
  filename: string;
  sizeBytes: number;
  modifiedAt: number;
  /** The id it was restored under, and when. While both hold, its size need not be read again. */
  id: string;
  restoredAt: number;
}

const FOLDER = 'restored-dates';
const FORMAT_VERSION = 1;
const MOST_PAGES = 32;

// Checked in one plain pass: a schema for each of many thousand entries would delay the first tiles.
const isFormerTime = (time: Partial<FormerTime> | null): boolean =>
  typeof time?.volume === 'string' &&
  typeof time.folder === 'string' &&
  typeof time.filename === 'string' &&
  typeof time.sizeBytes === 'number' &&
  typeof time.modifiedAt === 'number';
const page = v.object({
  times: v.custom<FormerTime[]>((times) => Array.isArray(times) && times.every(isFormerTime)),
});

export interface FormerTimeRepository {
  /** Oldest first. A page that is damaged, or of a later version, is passed over and left alone. */
  load(): Promise<FormerTime[]>;
  /** `all` gives every time that still counts, for when the pages are merged into one. Call `load` first. */
  append(times: readonly FormerTime[], all: () => readonly FormerTime[]): Promise<void>;
}

/** Numbered pages that are never rewritten, so a write that is cut short costs no earlier date. */
export function formerTimeRepository(files: PrivateFiles): FormerTimeRepository {
  const pathOfPage = (number: number): string => `${FOLDER}/${number}.json`;
  let pages: number[] = [];
  let lastNumber = 0;

  return {
    async load() {
      const numbers = (await files.list(FOLDER)).map((name) => parseInt(name, 10)).filter(Number.isFinite);
      numbers.sort((a, b) => a - b);
      const texts = await Promise.all(numbers.map((number) => files.readText(pathOfPage(number))));
      const readings = texts.map((text) => readVersioned(text, FORMAT_VERSION, page));
      lastNumber = numbers[numbers.length - 1] ?? 0;
      pages = numbers.filter((_, index) => readings[index]!.state === 'valid');
      return readings.flatMap((reading) => (reading.state === 'valid' ? reading.value.times : []));
    },

    async append(times, all) {
      const merged = pages.length >= MOST_PAGES ? pages : [];
      const number = ++lastNumber;
      const text = JSON.stringify({ version: FORMAT_VERSION, times: merged.length > 0 ? all() : times });
      await files.writeText(pathOfPage(number), text);
      pages = merged.length > 0 ? [number] : [...pages, number];
      for (const old of merged) await files.remove(pathOfPage(old));
    },
  };
}
