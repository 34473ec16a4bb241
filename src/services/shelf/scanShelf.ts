import mime from 'mime';

import type { ShelfEntryRepository } from '@/database/shelfEntryRepository';
import type { PrivateFiles } from '@/device/privateFiles';
import { itemDate } from '@/models/itemDate';
import { PRIMARY_VOLUME } from '@/models/media';
import { fallbackFolders, type ShelfEntry } from '@/models/shelfEntry';

import type { Piece, ShelfFolder } from './shelfFolder';

export interface ShelfScan {
  /** One for every stored file. */
  entries: ShelfEntry[];
  /** Those whose move was cut short, so that their original may or may not still be there. */
  unsettled: ShelfEntry[];
}

async function strayEntry(files: PrivateFiles, path: string, id: string): Promise<ShelfEntry> {
  const { sizeBytes, modifiedAt } = (await files.stat(path)) ?? { sizeBytes: 0, modifiedAt: Date.now() };
  const mediaType = mime.getType(id)?.startsWith('video/') ? 'video' : 'photo';
  return {
    id,
    originalId: null,
    originalVolume: PRIMARY_VOLUME,
    originalRelativePath: fallbackFolders[mediaType],
    filename: id,
    mediaType,
    width: 0,
    height: 0,
    durationMs: null,
    originalCreatedAt: itemDate({ takenAt: null, exifDate: null, filename: id, modifiedAt }, Date.now()),
    originalModifiedAt: modifiedAt,
    isFavorite: false,
    shelvedAt: modifiedAt,
    sizeBytes,
  };
}

/** Lists a shelf from its folder, and brings AsyncStorage into line with it. It erases no stored file. */
export async function scanShelf(
  files: PrivateFiles,
  folder: ShelfFolder,
  repository: ShelfEntryRepository,
): Promise<ShelfScan> {
  const [found, known] = await Promise.all([folder.survey(), repository.load()]);
  const scan: ShelfScan = { entries: [], unsettled: [] };
  const unknown: ShelfEntry[] = [];

  /** No delete is asked for before a copy has its final name, so an unfinished one is never the only one. */
  async function clearLeftovers(id: string, pieces: Set<Piece>): Promise<void> {
    if (pieces.has('partial') && (await folder.read(id, 'pending')).state !== 'later') {
      await files.remove(folder.path(id, 'partial'));
    }
    await folder.dropRecords(id);
  }

  async function entryFromFolder(id: string, pieces: Set<Piece>, cached?: ShelfEntry): Promise<ShelfEntry> {
    const piece = pieces.has('record') ? 'record' : pieces.has('pending') ? 'pending' : null;
    // One failed read must not make a stray of a file whose name and folder are on record.
    const reading =
      piece && (await folder.read(id, piece).catch(() => folder.read(id, piece).catch(() => null)));
    if (reading?.state === 'valid') {
      (piece === 'record' ? unknown : scan.unsettled).push(reading.value);
      return reading.value;
    }
    const entry = cached ?? (await strayEntry(files, folder.path(id), id));
    // A record that cannot be read is not written over: it may read next time, or in a later release.
    if (!piece) {
      await folder.write(entry, 'record').catch(console.warn);
      unknown.push(entry);
    }
    return entry;
  }

  for (const [id, pieces] of found) {
    const reading = known.get(id);
    const cached = reading?.state === 'valid' ? reading.value : undefined;
    if (!pieces.has('file')) await clearLeftovers(id, pieces).catch(console.warn);
    else
      scan.entries.push(cached && pieces.has('record') ? cached : await entryFromFolder(id, pieces, cached));
  }

  const isOurs = (id: string): boolean => known.get(id)?.state !== 'later';
  await repository.remove([...known.keys()].filter((id) => !found.get(id)?.has('file') && isOurs(id)));
  await repository.save(unknown.filter(({ id }) => isOurs(id)));
  return scan;
}
