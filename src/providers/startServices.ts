import { timelineWording } from '@/constants/wording/timeline';
import { exifDateRepository } from '@/database/exifDateRepository';
import type { KeyValueStore } from '@/database/keyValueStore';
import { settingsRepository } from '@/database/settingsRepository';
import type { Device } from '@/device/device';
import { libraryLoader, type LibraryLoader } from '@/services/library/libraryLoader';
import { useCatalogue } from '@/stores/catalogueStore';
import { firstPaint } from '@/stores/firstPaint';
import { showNotice } from '@/stores/noticeStore';
import { useSettings } from '@/stores/settingsStore';

export interface AppServices {
  device: Device;
  library: LibraryLoader;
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
  const library = libraryLoader({
    device,
    exifDateRepository: exifDateRepository(store),
    formerTimes: async () => new Map(),
    publish: useCatalogue.setState,
    firstPaint,
  });
  void library.reload();
  await keepSettings(store);
  return { device, library };
}
