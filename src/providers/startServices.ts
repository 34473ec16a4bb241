import { timelineWording } from '@/constants/wording/timeline';
import { exifDateRepository } from '@/database/exifDateRepository';
import { formerTimeRepository } from '@/database/formerTimeRepository';
import type { KeyValueStore } from '@/database/keyValueStore';
import { settingsRepository } from '@/database/settingsRepository';
import type { Device } from '@/device/device';
import { libraryLoader, type LibraryLoader } from '@/services/library/libraryLoader';
import { restoredDates } from '@/services/library/restoredDates';
import { useCatalogue } from '@/stores/catalogueStore';
import { firstPaint } from '@/stores/firstPaint';
import { showNotice } from '@/stores/noticeStore';
import { useSettings } from '@/stores/settingsStore';

import { startShelves, type Shelves } from './startShelves';

export interface AppServices {
  device: Device;
  library: LibraryLoader;
  shelves: Shelves;
}

async function keepSettings(store: KeyValueStore): Promise<void> {
  const repository = settingsRepository(store);
  useSettings.setState(await repository.load());
  useSettings.subscribe((settings) => {
    repository.save(settings).catch(() => showNotice(timelineWording.settingsNotSaved));
  });
}

/** Builds the services, and wires what they publish to the stores. */
export async function startServices(device: Device, store: KeyValueStore): Promise<AppServices> {
  const dates = restoredDates(device.media, formerTimeRepository(device.files));
  const library = libraryLoader({
    device,
    exifDateRepository: exifDateRepository(store),
    formerTimes: dates.formerTimes,
    publish: useCatalogue.setState,
    firstPaint,
  });
  void library.reload();
  await keepSettings(store);
  return { device, library, shelves: startShelves({ device, store, library, dates }) };
}
