import type { FormerTime } from '@/database/formerTimeRepository';
import { faultOf } from '@/device/deviceError';
import type { WrittenItem } from '@/device/mediaStore';
import { folderAt, PRIMARY_VOLUME, type MediaFolder, type MediaItem } from '@/models/media';
import { fallbackFolders, itemOfEntry, type ShelfEntry } from '@/models/shelfEntry';
import { untilInFront } from '@/services/untilInFront';

import { bytesOf, setbackOf, type MoveParts, type Setback } from './moveParts';
import type { Shelf } from './Shelf';

export interface Returned {
  /** As it now stands in the library. */
  item: MediaItem;
  former: ShelfEntry;
  time: FormerTime;
  isRerouted: boolean;
  /** A favourite whose flag Android did not take with the file. */
  lacksMark: boolean;
}

export interface BroughtBack {
  returned: Returned[];
  setback: Setback | undefined;
  favouritesLost: boolean;
}

/** Copies are let go in groups of this many, which bounds both the room a restore takes and the date writes. */
const GROUP_SIZE = 25;

function foldersToTry({ originalVolume, originalRelativePath, mediaType }: ShelfEntry): MediaFolder[] {
  const own = folderAt(originalVolume, originalRelativePath);
  const fallback = fallbackFolders[mediaType];
  return [...new Set([own, folderAt(originalVolume, fallback), folderAt(PRIMARY_VOLUME, fallback)])];
}

function returnedAt(written: WrittenItem, former: ShelfEntry, isRerouted: boolean): Returned {
  const { id, uri, thumbnailUri, folder, filename, sizeBytes } = written;
  const modifiedAt = former.originalModifiedAt;
  return {
    item: { ...itemOfEntry(former, id, { uri, thumbnailUri }), folder, filename },
    former,
    time: {
      volume: folder.volume,
      folder: folder.path,
      filename,
      sizeBytes,
      modifiedAt,
      id,
      restoredAt: Date.now(),
    },
    isRerouted,
    lacksMark: former.isFavorite && !written.isFavorite,
  };
}

async function writeBack({ writer }: MoveParts, shelf: Shelf, entry: ShelfEntry): Promise<Returned> {
  const storedPath = shelf.folder.path(entry.id);
  const { sha256 } = await writer.fingerprintStored(storedPath);
  const { filename, mediaType, isFavorite, originalModifiedAt: modifiedAt } = entry;
  const folders = foldersToTry(entry);
  for (let tried = 0; ; tried++) {
    try {
      const folder = folders[tried]!;
      const request = { storedPath, sha256, folder, filename, mediaType, modifiedAt, isFavorite };
      return returnedAt(await writer.writeBack(request), entry, tried > 0);
    } catch (error) {
      if (faultOf(error) !== 'folderRefused' || tried === folders.length - 1) throw error;
    }
  }
}

async function markAgain(
  { device, writer, report }: MoveParts,
  favourites: readonly Returned[],
): Promise<boolean> {
  if (favourites.length === 0) return true;
  report(null);
  await untilInFront(device.lifecycle);
  const ids = favourites.map(({ item }) => item.id);
  return (await writer.setFavorite(ids, true).catch(() => 'refused')) === 'granted';
}

/** Writes a shelf's files back to the library. A copy goes only once its bytes, date and flag are back. */
export async function bringBack(
  parts: MoveParts,
  shelf: Shelf,
  entries: readonly ShelfEntry[],
): Promise<BroughtBack> {
  const returned: Returned[] = [];
  const released: ShelfEntry[] = [];
  const leftBehind: ShelfEntry[] = [];
  let setback: Setback | undefined;

  for (let start = 0; start < entries.length; start += GROUP_SIZE) {
    const group: Returned[] = [];
    for (const [offset, entry] of entries.slice(start, start + GROUP_SIZE).entries()) {
      parts.report({ step: 'restoring', done: start + offset, total: entries.length });
      try {
        group.push(await writeBack(parts, shelf, entry));
      } catch (error) {
        leftBehind.push(entry);
        setback = setbackOf(error, bytesOf(leftBehind));
      }
    }
    await parts.dates.remember(group.map(({ time }) => time));
    released.push(
      ...(await shelf.discard(group.flatMap(({ former, lacksMark }) => (lacksMark ? [] : former)))),
    );
    returned.push(...group);
  }

  const favourites = returned.filter(({ lacksMark }) => lacksMark);
  const areMarked = await markAgain(parts, favourites);
  released.push(...(await shelf.discard(favourites.map(({ former }) => former))));
  // Dates that a full disk turned away may fit now.
  await parts.dates.remember([]);

  if (returned.length > 0) parts.library.add(returned.map(({ item }) => item));
  shelf.unlist(released);
  return { returned, setback, favouritesLost: !areMarked };
}
