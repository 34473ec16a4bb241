import type { LibraryRow } from '@/device/standIn/libraryRow';

import { PreviewError } from '../PreviewError';

import { indexFolder } from './indexFolder';
import { SAMPLE_SIZE, seededRows } from './seededRows';

export interface LibraryChoice {
  folder?: string;
  items?: number;
  rows?: readonly LibraryRow[];
}

export interface Library {
  rows: readonly LibraryRow[];
  /** The real files that may be handed out, by picture key. */
  files: ReadonlyMap<string, string>;
}

export async function chooseLibrary(
  { folder, items, rows }: LibraryChoice,
  report: (line: string) => void,
): Promise<Library> {
  if (folder === undefined) return { rows: rows ?? seededRows(items ?? SAMPLE_SIZE), files: new Map() };

  const indexed = await indexFolder(folder, report);
  if (items === undefined) return indexed;
  const originals = indexed.rows.filter((row) => !row.corrupt);
  if (originals.length === 0) throw new PreviewError(`No photos or videos to repeat in ${folder}`);
  return { rows: seededRows(items, originals), files: indexed.files };
}
