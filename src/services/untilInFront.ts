import type { Lifecycle } from '@/device/device';

/** Resolves the next time that the app comes back to the front. */
export const untilReturn = (lifecycle: Lifecycle): Promise<void> =>
  new Promise((resolve) => {
    const stop = lifecycle.subscribe((inFront) => {
      if (!inFront) return;
      stop();
      resolve();
    });
  });

/** Resolves once the app is in front with no system dialog over it, which may be now. */
export const untilInFront = (lifecycle: Lifecycle): Promise<void> =>
  lifecycle.isInFront() ? Promise.resolve() : untilReturn(lifecycle);
