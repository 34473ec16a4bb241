import { DeviceError } from '@/device/deviceError';
import type { Whereabouts } from '@/device/mediaStore';
import type { MediaItem } from '@/models/media';
import type { ShelfEntry } from '@/models/shelfEntry';
import { untilInFront } from '@/services/untilInFront';

import { bytesOf, isSameFile, setbackOf, type MoveParts, type Setback } from './moveParts';
import { settle } from './settle';
import type { Shelf } from './Shelf';
import { newEntryId } from './shelfFolder';

export interface StowRequest {
  item: MediaItem;
  /** The entry that it was just restored from, when that is being undone. */
  former?: ShelfEntry;
}

export interface Stowed {
  entries: ShelfEntry[];
  setback?: Setback | undefined;
}

type Copy = ShelfEntry & { originalId: string };

/** A record takes a block of the disk, however short it is. */
const RECORD_BYTES = 4096;

function plannedCopy({ item, former }: StowRequest, place: Whereabouts, now: number): Copy {
  return {
    originalVolume: place.folder.volume,
    originalRelativePath: place.folder.path,
    filename: place.filename,
    mediaType: item.mediaType,
    width: item.width,
    height: item.height,
    durationMs: item.durationMs,
    originalCreatedAt: item.createdAt,
    originalModifiedAt: item.modifiedAt,
    isFavorite: item.isFavorite,
    shelvedAt: now,
    ...former,
    id: newEntryId(place.filename, item.mediaType),
    originalId: item.id,
    sizeBytes: place.sizeBytes,
  };
}

/** Record, copy under a temporary name, verify, rename. A failure leaves nothing behind. */
async function makeCopy(
  { device: { files }, writer }: MoveParts,
  { folder }: Shelf,
  copy: Copy,
): Promise<void> {
  const partial = folder.path(copy.id, 'partial');
  try {
    await folder.write(copy, 'pending');
    const read = await writer.copyOriginal(copy.originalId, partial);
    // Either the index's size is out of date or the read ended early. A second read tells which.
    const isWhole =
      read.sizeBytes === copy.sizeBytes || isSameFile(read, await writer.fingerprintItem(copy.originalId));
    if (!isWhole || !isSameFile(read, await writer.fingerprintStored(partial)))
      throw new DeviceError('failed');
    await files.rename(partial, folder.path(copy.id));
  } catch (error) {
    await files.remove(partial).catch(console.warn);
    await folder.dropRecords(copy.id);
    throw error;
  }
}

async function deleteOriginals(parts: MoveParts, shelf: Shelf, copies: readonly Copy[]): Promise<Stowed> {
  const { device, writer, library } = parts;
  parts.report(null);
  await untilInFront(device.lifecycle);

  // Copying can take minutes. One stale id would fail the batch, and a file edited since has no copy.
  const places = await Promise.all(
    copies.map((copy) => device.media.locate(copy.originalId).catch(() => null)),
  );
  const isCurrent = copies.map((copy, index) => places[index]?.sizeBytes === copy.sizeBytes);
  const current = copies.filter((_, index) => isCurrent[index]);
  const stale = copies.filter((_, index) => !isCurrent[index]);
  const ids = current.map((copy) => copy.originalId);
  const answer = ids.length > 0 ? await writer.delete(ids).catch(() => 'failed' as const) : 'failed';

  if (answer === 'granted') {
    library.drop(ids);
    await shelf.commit(current);
  }
  const gone = await settle(parts, shelf, answer === 'granted' ? stale : copies);
  if (answer === 'refused') return { entries: [], setback: { type: 'refused' } };
  // A delete that reports an error may still have removed some originals.
  if (gone.length > 0) library.drop(gone.map((entry) => entry.originalId ?? ''));
  const entries = answer === 'granted' ? [...current, ...gone] : gone;
  return { entries, setback: entries.length < copies.length ? { type: 'failed' } : undefined };
}

/** Moves library items onto a shelf, with one system dialog for all of them. */
export async function stow(
  parts: MoveParts,
  shelf: Shelf,
  requests: readonly StowRequest[],
): Promise<Stowed> {
  const { access, media, files } = parts.device;
  if (!(await access.hasLocation()) && !(await access.requestLocation())) {
    return { entries: [], setback: { type: 'locationRefused' } };
  }

  const now = Date.now();
  const places = await Promise.all(requests.map(({ item }) => media.locate(item.id)));
  const planned = places.flatMap((place, index) => (place ? plannedCopy(requests[index]!, place, now) : []));
  const neededBytes = bytesOf(planned) + planned.length * RECORD_BYTES;
  if (neededBytes > (await files.freeBytes()))
    return { entries: [], setback: { type: 'noSpace', neededBytes } };

  let setback: Setback | undefined = planned.length < requests.length ? { type: 'missing' } : undefined;
  const copies: Copy[] = [];
  for (const [done, copy] of planned.entries()) {
    parts.report({ step: 'copying', done, total: planned.length });
    try {
      await makeCopy(parts, shelf, copy);
      copies.push(copy);
    } catch (error) {
      setback = setbackOf(error, neededBytes);
      if (setback.type === 'noSpace' || setback.type === 'locationRefused') {
        await settle(parts, shelf, copies);
        return { entries: [], setback };
      }
    }
  }
  if (copies.length === 0) return { entries: [], setback };

  const stowed = await deleteOriginals(parts, shelf, copies);
  return { entries: stowed.entries, setback: stowed.setback ?? setback };
}
