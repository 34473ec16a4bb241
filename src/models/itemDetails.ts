import prettyBytes from 'pretty-bytes';

import { browsingWording } from '@/constants/wording/browsing';
import { timelineWording } from '@/constants/wording/timeline';
import { clockLabel, momentLabel } from '@/utils/format';

import { folderLabel } from './albums';
import { NO_DATE } from './itemDate';
import type { Coordinates, MediaFolder, MediaItem } from './media';

const wording = browsingWording.details;

/** What is read from the file when its details open. */
export interface FileFacts {
  folder: MediaFolder;
  sizeBytes: number | null;
  position: Coordinates | 'none' | 'unavailable';
}

export interface DetailRow {
  name: keyof typeof wording.rows;
  value: string;
}

/** In the form that map apps take when it is pasted. */
const coordinatesLabel = ({ latitude, longitude }: Coordinates): string =>
  `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;

/** The rows of the details panel. `facts` is null while they are being read. */
export function detailRows(item: MediaItem, facts: FileFacts | null): DetailRow[] {
  const { filename, createdAt, width, height, mediaType, durationMs } = item;
  const size = typeof facts?.sizeBytes === 'number' ? prettyBytes(facts.sizeBytes) : wording.unknown;
  const rows: DetailRow[] = [
    { name: 'filename', value: filename },
    { name: 'folder', value: folderLabel(facts?.folder ?? item.folder) },
    { name: 'date', value: createdAt === NO_DATE ? timelineWording.noDate : momentLabel(createdAt) },
    { name: 'dimensions', value: width > 0 ? `${width} × ${height}` : wording.unknown },
    { name: 'size', value: facts ? size : '…' },
  ];
  if (mediaType === 'video') {
    rows.push({ name: 'duration', value: durationMs ? clockLabel(durationMs) : wording.unknown });
  }
  const position = facts?.position ?? 'none';
  if (position !== 'none') {
    rows.push({
      name: 'location',
      value: position === 'unavailable' ? wording.locationUnavailable : coordinatesLabel(position),
    });
  }
  return rows;
}
