import { timelineWording } from '@/constants/wording/timeline';
import { countLabel, dayLabel, momentLabel, monthLabel } from '@/utils/format';

import { NO_DATE } from './itemDate';
import type { MediaItem } from './media';
import type { Grouping } from './settings';

export const periodTitle = (time: number, grouping: Grouping): string =>
  time <= NO_DATE ? timelineWording.noDate : grouping === 'day' ? dayLabel(time) : monthLabel(time);

export const yearTitle = (time: number): string =>
  time === NO_DATE ? timelineWording.noDate : String(new Date(time).getFullYear());

function spokenDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return countLabel(seconds, 'second');
  const minutes = countLabel(Math.floor(seconds / 60), 'minute');
  return seconds % 60 === 0 ? minutes : `${minutes} ${countLabel(seconds % 60, 'second')}`;
}

/** "Video, 12 seconds, Mon 3 Mar 2025, 14:05, favourite". */
export function spokenItem({ mediaType, durationMs, createdAt, isFavorite, stored }: MediaItem): string {
  const parts = [mediaType === 'video' ? 'Video' : 'Photo'];
  if (mediaType === 'video' && durationMs) parts.push(spokenDuration(durationMs));
  parts.push(createdAt === NO_DATE ? timelineWording.noDate : momentLabel(createdAt));
  if (isFavorite) parts.push('favourite');
  if (stored?.shelf === 'bin') parts.push(`deleted ${dayLabel(stored.at)}`);
  return parts.join(', ');
}
