import { countLabel, numberLabel } from '@/utils/format';

export const shelfWording = {
  share: 'Share',
  favourite: 'Favourite',
  hide: 'Hide',
  delete: 'Delete',
  restore: 'Restore',
  unhide: 'Unhide',
  purge: 'Delete permanently',
  emptyBin: 'Empty bin',
  undo: 'Undo',
  cancel: 'Cancel',

  purgeQuestion: (count: number) => `Delete ${countLabel(count)} permanently?`,
  emptyBinQuestion: 'Empty the bin?',
  eraseWarning: (count: number, size: string) =>
    `This erases ${countLabel(count)} (${size}) from the phone. You have 5 seconds to undo it.`,

  binTitle: 'Recycle bin',
  binEmpty: 'Bin is empty',
  binEmptyHint: 'What you delete stays here until you clear it.',
  binTotal: (count: number, size: string) => `${countLabel(count)} · ${size}`,
  loading: 'Loading',
  loadFailed: 'Couldn’t read these items',
  loadFailedHint: 'Nothing has been erased.',
  tryAgain: 'Try again',

  vaultTitle: 'Vault',
  vaultEmpty: 'Vault is empty',
  vaultEmptyHint: 'Select photos or videos and tap Hide to keep them here.',
  vaultLocked: 'Vault is locked',
  vaultLockedHint: 'Use your fingerprint or your phone’s PIN to see hidden items.',
  unlock: 'Unlock',
  unlockReason: 'Unlock the vault',
  noScreenLock: 'Set a screen lock to use the vault',
  noScreenLockHint: 'Add a PIN or a fingerprint in the phone’s settings, then come back.',
  uninstallWarning: 'Uninstalling the app erases the bin and the vault.',

  steps: {
    copying: 'Making safe copies',
    checking: 'Checking',
    restoring: 'Putting back',
    erasing: 'Erasing',
  },
  stepCount: (done: number, total: number) => `${numberLabel(done)} of ${numberLabel(total)}`,
} as const;

/** The sentences that tell how an action ended. */
export const outcomeWording = {
  done: {
    delete: (items: string) => `${items} moved to the bin`,
    hide: (items: string) => `${items} hidden`,
    restore: (items: string) => `${items} restored`,
    unhide: (items: string) => `${items} unhidden`,
    purge: (items: string) => `${items} deleted permanently`,
    emptyBin: () => 'Bin emptied',
    favourite: null,
    share: null,
  },
  left: {
    delete: (items: string) => `${items} not deleted`,
    hide: (items: string) => `${items} not hidden`,
    restore: (items: string) => `${items} still in the bin`,
    unhide: (items: string) => `${items} still in the vault`,
    purge: (items: string) => `${items} not erased`,
    emptyBin: (items: string) => `${items} not erased`,
    favourite: (items: string) => `${items} not changed`,
    share: (items: string) => `${items} not shared`,
  },
  problems: {
    tooMany: 'Select up to 500 items',
    busy: 'Wait for the last action to finish',
    refused: 'Not deleted — permission refused',
    locationRefused: 'Nothing moved — location access refused',
    missing: 'Item no longer available',
    noSpace: 'Not enough space',
    failed: 'Something went wrong',
  },
  hideRefused: 'Hiding has to delete the original, so nothing was hidden.',
  favouriteRefused: 'Your favourites are unchanged.',
  locationReason:
    'Without it Android strips the position from a file’s copy. Allow photo locations in the system settings.',
  spaceNeeded: (size: string) => `This needs ${size} free.`,
  binHolds: (size: string) => `Emptying the recycle bin frees ${size}.`,
  rerouted: (items: string, folders: string) =>
    `${items} went to ${folders}, as Android won’t write to the original folder.`,
  favouritesLost: 'The favourite mark could not be set again.',
} as const;
