import { createHash } from 'node:crypto';
import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { kindOfPath, type LibraryRow } from '@/device/standIn/libraryRow';

import { PreviewError } from '../PreviewError';

import { readPhoto } from './readPhoto';
import { readVideo } from './readVideo';

const PHOTO_NAME = /\.(jpe?g|jfif|png|gif|webp|avif|hei[cf]|tiff?)$/i;
const FILES_AT_ONCE = 8;
const PROGRESS_EVERY_MS = 1000;

type Report = (line: string) => void;

const isMedia = (name: string): boolean => PHOTO_NAME.test(name) || kindOfPath(name) === 'video';

/** Leaves out what Android's scanner does. Links are never followed, as they can lead out of the folder. */
async function mediaUnder(root: string, folder: string, report: Report): Promise<string[]> {
  const entries = await readdir(path.join(root, folder), { withFileTypes: true });
  if (folder && entries.some(({ name }) => name === '.nomedia')) return [];
  const found: string[][] = [];
  for (const entry of entries.filter(({ name }) => !name.startsWith('.'))) {
    const child = path.posix.join(folder, entry.name);
    if (entry.isSymbolicLink()) report(`Skipped ${child}: it is a link`);
    else if (entry.isDirectory())
      found.push(await mediaUnder(root, child, report).catch(skip(child, report)));
    else if (entry.isFile() && isMedia(child)) found.push([child]);
  }
  return found.flat();
}

const skip =
  (name: string, report: Report) =>
  (error: NodeJS.ErrnoException): [] => {
    report(`Skipped ${name}: cannot read it (${error.code})`);
    return [];
  };

async function rowOf(root: string, relativePath: string): Promise<LibraryRow> {
  const file = path.join(root, relativePath);
  const { size, mtimeMs } = await stat(file);
  const mediaType = kindOfPath(relativePath);
  const facts = await (mediaType === 'video' ? readVideo(file) : readPhoto(file)).catch(() => ({
    corrupt: true,
  }));
  // The browser caches by this key, so it changes with the file.
  const picture = `file-${createHash('sha256').update(`${file}\0${size}\0${mtimeMs}`).digest('hex').slice(0, 24)}`;
  return {
    path: relativePath,
    mediaType,
    modifiedAt: Math.round(mtimeMs),
    sizeBytes: size,
    picture,
    ...facts,
  };
}

/** Reads what Android's index would hold for the files under `folder`. */
export async function indexFolder(
  folder: string,
  report: Report,
): Promise<{ rows: LibraryRow[]; files: Map<string, string> }> {
  const refuse = (error: Error): never => {
    throw new PreviewError(`Cannot read the folder ${folder}: ${error.message}`);
  };
  const root = await realpath(folder).catch(refuse);
  const paths = (await mediaUnder(root, '', report).catch(refuse)).sort();

  const rows: LibraryRow[] = [];
  let reportedAt = 0;
  for (let done = 0; done < paths.length; done += FILES_AT_ONCE) {
    if (Date.now() - reportedAt >= PROGRESS_EVERY_MS) {
      report(`Indexing ${done} of ${paths.length} files`);
      reportedAt = Date.now();
    }
    const batch = paths.slice(done, done + FILES_AT_ONCE);
    rows.push(
      ...(await Promise.all(batch.map((name) => rowOf(root, name).catch(skip(name, report))))).flat(),
    );
  }
  return { rows, files: new Map(rows.map((row) => [row.picture!, path.join(root, row.path)])) };
}
