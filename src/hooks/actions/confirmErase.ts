import prettyBytes from 'pretty-bytes';

import { shelfWording as wording } from '@/constants/wording/shelves';
import type { MediaItem } from '@/models/media';
import { bytesOfStored } from '@/models/shelfEntry';
import { askConfirmation } from '@/stores/confirmationStore';

export const confirmErase = (kind: 'purge' | 'emptyBin', items: readonly MediaItem[]): Promise<boolean> =>
  askConfirmation({
    question: kind === 'purge' ? wording.purgeQuestion(items.length) : wording.emptyBinQuestion,
    warning: wording.eraseWarning(items.length, prettyBytes(bytesOfStored(items))),
    action: wording[kind],
  });
