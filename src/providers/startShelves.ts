import type { Device } from '@/device/device';
import type { WorkProgress } from '@/models/actionOutcome';
import type { MediaItem } from '@/models/media';
import { outcomeNotice } from '@/models/outcomeNotice';
import { shelfServices, type ShelfServices, type ShelfSupplies } from '@/services/shelf/shelfServices';
import { vaultLock, type VaultLock } from '@/services/vault/vaultLock';
import { usePendingAction, useWorkProgress } from '@/stores/actionStore';
import { lastActiveAt } from '@/stores/activityStore';
import { answerConfirmation } from '@/stores/confirmationStore';
import { firstPaint } from '@/stores/firstPaint';
import { clearNotice, useNotice } from '@/stores/noticeStore';
import { useShelfPhases, useShelves } from '@/stores/shelfStore';
import { useVault } from '@/stores/vaultStore';

export interface Shelves extends ShelfServices {
  vault: VaultLock;
}

const NO_ITEMS: readonly MediaItem[] = [];
const PROGRESS_EVERY_MS = 100;

let progressShownAt = 0;

/** Drawing every one of 10,000 steps would take longer than the work. */
function showProgress(progress: WorkProgress | null): void {
  const shown = useWorkProgress.getState().progress;
  if (progress?.step === shown?.step && Math.abs(Date.now() - progressShownAt) < PROGRESS_EVERY_MS) return;
  progressShownAt = Date.now();
  useWorkProgress.setState({ progress });
}

function startVaultLock(device: Device, onChange: () => void): VaultLock {
  return vaultLock({
    device,
    lastActiveAt,
    publish(status) {
      // A question about the vault's items must not outlast the lock.
      if (useVault.getState().status === 'open') answerConfirmation(false);
      useVault.setState({ status });
      onChange();
    },
  });
}

/** Builds the bin, the vault and the actions, and wires what they publish to the stores. */
export function startShelves(supplies: ShelfSupplies): Shelves {
  // Held here, so that no store has the vault's items while it is locked.
  let vaultItems = NO_ITEMS;
  const showVault = (): void =>
    useShelves.setState({ vault: useVault.getState().status === 'open' ? vaultItems : NO_ITEMS });

  const services = shelfServices({
    ...supplies,
    onListing(shelf, { phase, items }) {
      if (shelf === 'bin') useShelves.setState({ bin: items });
      else vaultItems = items;
      showVault();
      useShelfPhases.setState({ [shelf]: phase });
    },
    onPending(pending) {
      if (pending) clearNotice();
      usePendingAction.setState({ pending });
    },
    onProgress: showProgress,
    onOutcome: (outcome) => useNotice.setState({ notice: outcomeNotice(outcome) }),
  });
  void firstPaint().then(services.recover);

  return { ...services, vault: startVaultLock(supplies.device, showVault) };
}
