import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { maxOffset, type GridGeometry } from '@/models/gridGeometry';
import { useAppServices } from '@/providers/servicesContext';

import type { GridDriver } from './GridDriver';
import { Scrubbing } from './Scrubbing';

const LINGER_MS = 3000;

export interface ScrubberState {
  gesture: PanGesture;
  /** How far down its track the handle is, from 0 to 1. */
  share: SharedValue<number>;
  isShown: boolean;
  isHeld: boolean;
  stepMonth(step: 1 | -1): void;
}

/** The handle follows the list while that scrolls; while it is held, it follows the finger on the UI thread. */
export function useScrubber(driver: GridDriver, geometry: GridGeometry, trackLength: number): ScrubberState {
  const { shell } = useAppServices().device;
  const scrubbing = useMemo(() => new Scrubbing(driver, () => shell.haptic('tick')), [driver, shell]);
  const share = useSharedValue(0);
  const grab = useSharedValue({ share: 0, y: 0 });
  const [isHeld, setHeld] = useState(false);
  const [isAwake, setAwake] = useState(false);

  useEffect(() => {
    if (isHeld) return undefined;
    const sleep = (): void => setAwake(false);
    let timer = setTimeout(sleep, LINGER_MS);
    const follow = (offset: number): void =>
      share.set(Math.max(0, Math.min(1, offset / (maxOffset(geometry) || 1))));
    follow(driver.offset);
    const stop = driver.onScroll((offset) => {
      follow(offset);
      setAwake(true);
      clearTimeout(timer);
      timer = setTimeout(sleep, LINGER_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [driver, geometry, isHeld, share]);

  const gesture = useMemo(() => {
    const { moveTo, release } = scrubbing;
    const follow = ({ absoluteY }: { absoluteY: number }): void => {
      'worklet';
      const next = Math.max(0, Math.min(1, grab.get().share + (absoluteY - grab.get().y) / trackLength));
      if (next === share.get()) return;
      share.set(next);
      scheduleOnRN(moveTo, next);
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(({ absoluteY }) => {
        grab.set({ share: share.get(), y: absoluteY });
        scheduleOnRN(setHeld, true);
      })
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => {
        scheduleOnRN(release);
        scheduleOnRN(setHeld, false);
      });
  }, [scrubbing, trackLength, share, grab]);

  return {
    gesture,
    share,
    isHeld,
    isShown: isAwake || isHeld,
    stepMonth: (step) => scrubbing.stepMonth(step),
  };
}
