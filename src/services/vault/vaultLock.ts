import { shelfWording } from '@/constants/wording/shelves';
import type { Device } from '@/device/device';
import { untilInFront } from '@/services/untilInFront';

export type VaultStatus = 'locked' | 'asking' | 'noScreenLock' | 'open';

export interface VaultLock {
  /** Shows the system's prompt. Never rejects: whatever goes wrong leaves the vault locked. */
  unlock(): Promise<void>;
  lock(): void;
}

interface VaultLockParts {
  device: Pick<Device, 'lock' | 'lifecycle'>;
  lastActiveAt(): number;
  publish(status: VaultStatus): void;
}

const IDLE_MS = 60_000;
/** A prompt's answer arrives just before the app is in front again. Any longer, and the user went elsewhere. */
const RETURN_MS = 3000;
/** Long enough for the vault's last frame to leave the screen. */
const UNCOVER_MS = 1000;

export function vaultLock({ device, lastActiveAt, publish }: VaultLockParts): VaultLock {
  const { lock: screenLock, lifecycle } = device;
  let status: VaultStatus = 'locked';
  let attempt = 0;
  let isSecured = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function become(next: VaultStatus): void {
    clearTimeout(timer);
    publish((status = next));
    // Recents takes its picture as the app leaves, so the window stays secured until the app is back.
    if (next !== 'open' && next !== 'asking' && isSecured && lifecycle.isInFront())
      timer = setTimeout(uncover, UNCOVER_MS);
  }

  function uncover(): void {
    if (!lifecycle.isInFront()) return;
    isSecured = false;
    screenLock.secureWindow(false).catch(console.warn);
  }

  function lock(): void {
    attempt++;
    become('locked');
  }

  function lockWhenIdle(since: number, wait = IDLE_MS): void {
    timer = setTimeout(() => {
      const activeAt = lastActiveAt();
      // Only a newer touch puts it off, and by a minute at most, whatever happens to the clock.
      if (activeAt === since) lock();
      else lockWhenIdle(activeAt, Math.min(IDLE_MS, activeAt + IDLE_MS - Date.now()));
    }, wait);
  }

  async function ask(isStillWanted: () => boolean): Promise<VaultStatus> {
    if (!(await screenLock.isSet())) return 'noScreenLock';
    if (!(await screenLock.authenticate(shelfWording.unlockReason))) return 'locked';
    const passedAt = Date.now();
    await untilInFront(lifecycle);
    if (!isStillWanted() || Date.now() - passedAt > RETURN_MS) return 'locked';
    isSecured = true;
    await screenLock.secureWindow(true);
    return lifecycle.isInFront() ? 'open' : 'locked';
  }

  async function noticeNewScreenLock(): Promise<void> {
    if ((await screenLock.isSet()) && status === 'noScreenLock') become('locked');
  }

  lifecycle.subscribe((inFront) => {
    if (status === 'noScreenLock' && inFront) noticeNewScreenLock().catch(console.warn);
    else if (status === 'open' ? !inFront : status === 'locked' && inFront) lock();
  });

  return {
    lock,
    async unlock() {
      if (status === 'asking' || status === 'open') return;
      const thisAttempt = ++attempt;
      // Leaving the vault's screen locks it, which also voids a prompt that is still up.
      const isStillWanted = (): boolean => attempt === thisAttempt;
      become('asking');
      const answer = await ask(isStillWanted).catch((): VaultStatus => 'locked');
      if (isStillWanted()) {
        become(answer);
        if (answer === 'open') lockWhenIdle(lastActiveAt());
      }
    },
  };
}
