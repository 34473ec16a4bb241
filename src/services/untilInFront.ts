import type { Lifecycle } from '@/device/device';

/** Resolves once the app is in front with no system dialog over it, which may be now. */
export const untilInFront = (lifecycle: Lifecycle): Promise<void> =>
  new Promise((resolve) => {
    if (lifecycle.isInFront()) return resolve();
    const stop = lifecycle.subscribe((inFront) => {
      if (!inFront) return;
      stop();
      resolve();
    });
  });
