import { Album } from 'expo-media-library';

import type { IndexRow, MediaFolder } from '@/models/media';

import { photosAndVideos } from './mediaQuery';
import { fileUriOf, placeOfUri } from './storagePaths';

// Past this many new items, listing every folder is cheaper than asking for each item's path.
const MOST_ASKED_SINGLY = 500;
const CALLS_AT_ONCE = 8;

export interface FolderIndex {
  known: ReadonlyMap<string, MediaFolder>;
  /** Finds these rows' folders and writes them into the rows. One that has vanished keeps null. */
  place(rows: readonly IndexRow[]): Promise<void>;
}

async function visitAFewAtOnce<Value>(
  values: readonly Value[],
  visit: (value: Value) => Promise<void>,
): Promise<void> {
  let next = 0;
  const work = async (): Promise<void> => {
    while (next < values.length) await visit(values[next++]!);
  };
  await Promise.all(Array.from({ length: CALLS_AT_ONCE }, work));
}

async function folderOf(id: string): Promise<MediaFolder | null> {
  const uri = await fileUriOf(id);
  return uri === null ? null : placeOfUri(uri).folder;
}

/** The library's rows carry no folder. This finds each item's, and remembers it by id. */
export function folderIndex(): FolderIndex {
  const known = new Map<string, MediaFolder>();

  async function learnItem({ id }: IndexRow): Promise<void> {
    const folder = await folderOf(id);
    if (folder) known.set(id, folder);
  }

  async function learnAlbum(album: Album): Promise<void> {
    const members = await photosAndVideos().album(album).exeForMetadata();
    let folder: MediaFolder | null = null;
    for (let at = 0; !folder && at < members.length; at++) folder = await folderOf(members[at]!.id);
    if (!folder) return;
    for (let at = 0, count = members.length; at < count; at++) known.set(members[at]!.id, folder);
  }

  return {
    known,
    async place(rows) {
      if (rows.length <= MOST_ASKED_SINGLY) await visitAFewAtOnce(rows, learnItem);
      else await visitAFewAtOnce(await Album.getAll(), learnAlbum);
      for (let at = 0, count = rows.length; at < count; at++) {
        const row = rows[at]!;
        row.folder = known.get(row.id) ?? null;
      }
    },
  };
}
