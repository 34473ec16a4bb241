import { readRecord, recordText } from '@/database/shelfRecord';
import type { Reading } from '@/database/versionedJson';
import type { PrivateFiles } from '@/device/privateFiles';
import type { MediaKind, ShelfName } from '@/models/media';
import { storedPathOf, type ShelfEntry } from '@/models/shelfEntry';

/**
 * What can lie in a shelf's folder for one entry, by the ending after its id. A record is written once, as
 * `pending`, and renamed when the original has gone: a rename cannot be cut short, and needs no space.
 */
const endings = { file: '', partial: '.part', pending: '.pending', record: '.json' } as const;

export type Piece = keyof typeof endings;
type RecordPiece = 'pending' | 'record';

const companions = ['partial', 'pending', 'record'] as const;

export interface ShelfFolder {
  path(id: string, piece?: Piece): string;
  /** Which pieces are there, for each id. */
  survey(): Promise<Map<string, Set<Piece>>>;
  read(id: string, piece: RecordPiece): Promise<Reading<ShelfEntry>>;
  write(entry: ShelfEntry, piece: RecordPiece): Promise<void>;
  /** Spares a record of a later version. Never rejects: the next start clears a record that has no file. */
  dropRecords(id: string): Promise<void>;
  /** The file goes first: one that outlived its record would come back as a stray. */
  discard(id: string): Promise<void>;
}

/** A name of our own making, so that nothing in the user's file name can reach a path. */
export function newEntryId(filename: string, mediaType: MediaKind): string {
  const ending = /\.[a-z0-9]{1,5}$/.exec(filename.toLowerCase())?.[0];
  const isUsable = ending && !companions.some((piece) => endings[piece] === ending);
  const stem = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  return stem + (isUsable ? ending : mediaType === 'video' ? '.mp4' : '.jpg');
}

export function shelfFolder(files: PrivateFiles, shelf: ShelfName): ShelfFolder {
  const path = (id: string, piece: Piece = 'file'): string => storedPathOf(shelf, id) + endings[piece];
  const read: ShelfFolder['read'] = async (id, piece) =>
    readRecord(shelf, id, await files.readText(path(id, piece)));

  async function dropRecords(id: string): Promise<void> {
    try {
      for (const piece of ['record', 'pending'] as const) {
        const text = await files.readText(path(id, piece));
        if (text !== null && readRecord(shelf, id, text).state !== 'later')
          await files.remove(path(id, piece));
      }
    } catch (error) {
      console.warn(error);
    }
  }

  return {
    path,
    dropRecords,
    read,
    write: (entry, piece) => files.writeText(path(entry.id, piece), recordText(shelf, entry)),

    async survey() {
      const found = new Map<string, Set<Piece>>();
      for (const name of await files.list(shelf)) {
        const piece = companions.find((companion) => name.endsWith(endings[companion])) ?? 'file';
        const id = name.slice(0, name.length - endings[piece].length);
        found.set(id, (found.get(id) ?? new Set<Piece>()).add(piece));
      }
      return found;
    },

    async discard(id) {
      await files.remove(path(id));
      await dropRecords(id);
    },
  };
}
