import { VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { browsingWording } from '@/constants/wording/browsing';
import type { Playback, PlaybackState } from '@/hooks/viewer/Playback';
import type { MediaItem } from '@/models/media';

import { PageFault } from './PageFault';
import { Still } from './Picture';

interface VideoPageProps {
  item: MediaItem;
  playback: Playback;
  isCurrent: boolean;
}

/** A video's still and, while its page is the one on screen, its player. */
export function VideoPage({ item, playback, isCurrent }: VideoPageProps): ReactNode {
  const player = useStore(playback.state, (state) =>
    isCurrent && state.uri === item.uri ? state.player : null,
  );
  const hasFailed = useStore(playback.state, (state) => state.hasFailed);
  const [drawing, setDrawing] = useState<PlaybackState['player']>(null);

  if (player && hasFailed) {
    return <PageFault glyph="videocam-off-outline" text={browsingWording.viewer.cannotPlay} />;
  }
  return (
    <>
      {player && (
        <VideoView
          player={player}
          // A SurfaceView ignores transforms, clipping and fades.
          surfaceType="textureView"
          nativeControls={false}
          contentFit="contain"
          playsInline
          style={styles.video}
          onFirstFrameRender={() => setDrawing(player)}
        />
      )}
      {(!player || drawing !== player) && <Still item={item} />}
    </>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
