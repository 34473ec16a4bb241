import type { Device } from '@/device/device';
import { faultOf } from '@/device/deviceError';
import type { Fingerprint, MediaWriter } from '@/device/mediaStore';
import type { WorkProgress } from '@/models/actionOutcome';
import type { LibraryLoader } from '@/services/library/libraryLoader';
import type { RestoredDates } from '@/services/library/restoredDates';

/** What a move between the library and a shelf works with. */
export interface MoveParts {
  device: Device;
  writer: MediaWriter;
  library: Pick<LibraryLoader, 'drop' | 'add' | 'markFavorite' | 'whileWriting'>;
  dates: RestoredDates;
  /** Null while there is nothing to count, as under a system dialog. */
  report(progress: WorkProgress | null): void;
}

/** Why a move left items behind. */
export type Setback =
  { type: 'refused' | 'locationRefused' | 'missing' | 'failed' } | { type: 'noSpace'; neededBytes: number };

export function setbackOf(error: unknown, neededBytes: number): Setback {
  const fault = faultOf(error);
  if (fault === 'noSpace') return { type: 'noSpace', neededBytes };
  return {
    type: fault === 'locationNeeded' ? 'locationRefused' : fault === 'missing' ? 'missing' : 'failed',
  };
}

export const isSameFile = (a: Fingerprint, b: Fingerprint): boolean =>
  a.sha256 === b.sha256 && a.sizeBytes === b.sizeBytes;

export const bytesOf = (entries: readonly { sizeBytes: number }[]): number =>
  entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
