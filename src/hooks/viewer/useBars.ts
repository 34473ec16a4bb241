import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Playback } from './Playback';

const HIDE_AFTER_MS = 3000;

interface Bars {
  areShown: boolean;
  toggle(): void;
  /** While a finger is on them they stay. */
  setHeld(isHeld: boolean): void;
}

/** The viewer's bars. They give way to a playing video, and come back when it stops. */
export function useBars(playback: Playback): Bars {
  const isPlaying = useStore(playback.state, (state) => state.isPlaying);
  const [wish, setWish] = useState<'shown' | 'hidden' | 'hiddenWhilePlaying'>('shown');
  const [isHeld, setHeld] = useState(false);
  if (wish === 'hiddenWhilePlaying' && !isPlaying) setWish('shown');

  useEffect(() => {
    if (!isPlaying || isHeld || wish !== 'shown') return undefined;
    const timer = setTimeout(() => setWish('hiddenWhilePlaying'), HIDE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isHeld, wish]);

  return {
    areShown: wish === 'shown',
    toggle: () => setWish((now) => (now !== 'shown' ? 'shown' : isPlaying ? 'hiddenWhilePlaying' : 'hidden')),
    setHeld,
  };
}
