import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useVaultActivity } from '@/hooks/vault/useVaultActivity';
import type { MediaItem } from '@/models/media';
import { useAppServices } from '@/providers/servicesContext';

import { Playback } from './Playback';

/** Plays `item` while it is a video and on screen. */
export function usePlayback(item: MediaItem): Playback {
  const { lifecycle } = useAppServices().device;
  const [playback] = useState(() => new Playback(lifecycle));
  const { id, uri, mediaType } = item;

  useEffect(() => (mediaType === 'video' ? playback.open(uri) : undefined), [playback, id, uri, mediaType]);

  // Watching a video in the vault is not being idle.
  const noteActivity = useVaultActivity();
  const isPlaying = useStore(playback.state, (state) => state.isPlaying);
  const keepsVaultOpen = isPlaying && item.stored?.shelf === 'vault';
  useEffect(() => {
    if (!keepsVaultOpen) return undefined;
    const timer = setInterval(noteActivity, 1000);
    return () => clearInterval(timer);
  }, [keepsVaultOpen, noteActivity]);

  return playback;
}
