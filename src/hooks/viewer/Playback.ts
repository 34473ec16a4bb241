import { createVideoPlayer } from 'expo-video';
import { createStore } from 'zustand';

import type { Lifecycle } from '@/device/device';

export interface PlaybackState {
  /** The video that `player` holds. */
  uri: string | null;
  player: ReturnType<typeof createVideoPlayer> | null;
  hasFailed: boolean;
  isPlaying: boolean;
  /** Carries over from one video to the next. */
  isMuted: boolean;
  elapsedMs: number;
  /** Zero until the player knows. */
  totalMs: number;
}

const idle = { uri: null, player: null, hasFailed: false, isPlaying: false, elapsedMs: 0, totalMs: 0 };
const TICK_SECONDS = 0.25;
const END_SLACK_SECONDS = 0.05;

/** The viewer's one live player. Its state is what the player reports, not what was asked of it. */
export class Playback {
  readonly state = createStore<PlaybackState>(() => ({ ...idle, isMuted: false }));

  constructor(private readonly lifecycle: Lifecycle) {}

  /** Starts a video. The function that it returns stops it and frees the player. */
  open(uri: string): () => void {
    const { setState, getState } = this.state;
    const player = createVideoPlayer({ uri });
    let hasBeenReady = false;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') setState({ hasFailed: true, isPlaying: false });
        if (status !== 'readyToPlay' || hasBeenReady) return;
        hasBeenReady = true;
        setState({ totalMs: Number.isFinite(player.duration) ? player.duration * 1000 : 0 });
        if (this.lifecycle.isInFront()) player.play();
      }),
      player.addListener('playingChange', ({ isPlaying }) => setState({ isPlaying })),
      player.addListener('mutedChange', ({ muted }) => setState({ isMuted: muted })),
      player.addListener('timeUpdate', ({ currentTime }) => setState({ elapsedMs: currentTime * 1000 })),
      player.addListener('playToEnd', () => {
        // Android's player would otherwise start again by itself at the next seek.
        player.pause();
        setState({ elapsedMs: getState().totalMs });
      }),
    ];
    const stopWatching = this.lifecycle.subscribe((inFront) => inFront || player.pause());
    player.muted = getState().isMuted;
    player.timeUpdateEventInterval = TICK_SECONDS;
    setState({ ...idle, uri, player });

    return () => {
      stopWatching();
      subscriptions.forEach((subscription) => subscription.remove());
      setState(idle);
      player.timeUpdateEventInterval = 0;
      player.release();
    };
  }

  readonly pause = (): void => this.state.getState().player?.pause();

  readonly play = (): void => {
    const { player, totalMs } = this.state.getState();
    if (player && totalMs > 0 && player.currentTime >= totalMs / 1000 - END_SLACK_SECONDS) this.seek(0);
    player?.play();
  };

  seek(elapsedMs: number): void {
    const { player } = this.state.getState();
    if (player) player.currentTime = elapsedMs / 1000;
    this.state.setState({ elapsedMs });
  }

  readonly toggleMute = (): void => {
    const { player, isMuted } = this.state.getState();
    if (player) player.muted = !isMuted;
  };
}
