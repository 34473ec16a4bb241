import { faultOf } from '@/device/deviceError';
import type { ShelfEntry } from '@/models/shelfEntry';
import { untilInFront } from '@/services/untilInFront';

import { isSameFile, type MoveParts } from './moveParts';
import type { Shelf } from './Shelf';

type Original = 'same' | 'changed' | 'gone' | 'unreadable';

async function originalOf({ writer }: MoveParts, shelf: Shelf, entry: ShelfEntry): Promise<Original> {
  if (entry.originalId === null) return 'gone';
  try {
    const original = await writer.fingerprintItem(entry.originalId);
    return isSameFile(original, await writer.fingerprintStored(shelf.folder.path(entry.id)))
      ? 'same'
      : 'changed';
  } catch (error) {
    return faultOf(error) === 'missing' ? 'gone' : 'unreadable';
  }
}

/**
 * Decides about copies whose delete was refused, failed or was cut short. A copy is dropped only where its
 * original is there with the same hash. Resolves to the entries whose original cannot be found.
 */
export async function settle(
  parts: MoveParts,
  shelf: Shelf,
  copies: readonly ShelfEntry[],
): Promise<ShelfEntry[]> {
  const { lifecycle } = parts.device;
  const dropped: ShelfEntry[] = [];
  const verdicts: Record<Original, ShelfEntry[]> = { same: [], changed: [], gone: [], unreadable: [] };

  for (const [done, entry] of copies.entries()) {
    let original: Original;
    // While a delete dialog is up, an original that is there now may be gone in a moment.
    do {
      await untilInFront(lifecycle);
      parts.report({ step: 'checking', done, total: copies.length });
      original = await originalOf(parts, shelf, entry);
    } while (!lifecycle.isInFront());
    if (original === 'same') dropped.push(...(await shelf.discard([entry])));
    verdicts[original].push(entry);
  }

  shelf.unlist(dropped);
  // These stay pending, so the next start looks again.
  shelf.list(verdicts.unreadable);
  await shelf.commit([...verdicts.gone, ...verdicts.changed]);
  return verdicts.gone;
}
