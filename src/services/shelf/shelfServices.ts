import type { KeyValueStore } from '@/database/keyValueStore';
import type { ShelfName } from '@/models/media';
import { actionRunner, type ActionListeners } from '@/services/actions/actionRunner';
import { mediaActions, type MediaActions } from '@/services/actions/mediaActions';

import type { MoveParts } from './moveParts';
import { settle } from './settle';
import { Shelf, type ShelfListing } from './Shelf';

export interface ShelfSupplies extends Pick<MoveParts, 'device' | 'library' | 'dates'> {
  store: KeyValueStore;
}

interface ShelfServiceParts extends ShelfSupplies, ActionListeners {
  onListing(shelf: ShelfName, listing: ShelfListing): void;
}

export interface ShelfServices {
  /** Null in a build that cannot write to the library. */
  actions: MediaActions | null;
  /** Lists the shelves that are not listed yet, and finishes moves that were cut short. Never rejects. */
  recover(): Promise<void>;
}

/** The bin, the vault, and the actions that move items between them and the library. */
export function shelfServices({
  device,
  store,
  library,
  dates,
  onListing,
  ...listeners
}: ShelfServiceParts): ShelfServices {
  const shelfNamed = (name: ShelfName): Shelf =>
    new Shelf(name, device.files, store, (listing) => onListing(name, listing));
  const shelves = { bin: shelfNamed('bin'), vault: shelfNamed('vault') };
  const runner = actionRunner(device.lifecycle, listeners);
  const { writer } = device;
  const parts = writer && { device, writer, library, dates, report: listeners.onProgress };

  async function recover(): Promise<void> {
    const unsettled = { bin: await shelves.bin.open(), vault: await shelves.vault.open() };
    if (!parts) return;
    await settle(parts, shelves.bin, unsettled.bin);
    const hidden = await settle(parts, shelves.vault, unsettled.vault);
    if (hidden.length > 0) await device.shell.forgetPictures();
  }

  return {
    actions: parts && mediaActions(parts, shelves, runner, listeners.onOutcome),
    recover: () => runner.enqueue(recover).catch(console.warn),
  };
}
