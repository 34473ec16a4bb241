import { useEffect, useState } from 'react';

import type { Device } from '@/device/device';
import type { FileFacts } from '@/models/itemDetails';
import type { MediaItem } from '@/models/media';
import { useAppServices } from '@/providers/servicesContext';

async function positionOf({ access, media }: Device, item: MediaItem): Promise<FileFacts['position']> {
  if (!(await access.hasLocation())) return 'unavailable';
  return (await media.position(item.uri, item.mediaType)) ?? 'none';
}

async function readFacts(device: Device, item: MediaItem): Promise<FileFacts> {
  const [place, position] = await Promise.all([
    item.stored ? null : device.media.locate(item.id).catch(() => null),
    positionOf(device, item).catch(() => 'unavailable' as const),
  ]);
  return {
    folder: place?.folder ?? item.folder,
    sizeBytes: (item.stored ?? place)?.sizeBytes ?? null,
    position,
  };
}

/** An item's size and position, which the index does not list. Null while they are being read. */
export function useFileFacts(item: MediaItem): FileFacts | null {
  const { device } = useAppServices();
  const [read, setRead] = useState<{ id: string; facts: FileFacts } | null>(null);

  useEffect(() => {
    let isWanted = true;
    void readFacts(device, item).then((facts) => isWanted && setRead({ id: item.id, facts }));
    return () => {
      isWanted = false;
    };
  }, [device, item]);

  return read?.id === item.id ? read.facts : null;
}
