import { useEffect, useState, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { overPhoto } from '@/constants/theme';
import { browsingWording } from '@/constants/wording/browsing';
import type { Playback } from '@/hooks/viewer/Playback';
import { useStageDrag } from '@/hooks/viewer/useStageDrag';
import { setZoom, type StageMotion } from '@/hooks/viewer/useStageMotion';
import { useStageZoom } from '@/hooks/viewer/useStageZoom';
import type { Paging } from '@/hooks/viewer/useViewedItem';
import { spokenItem } from '@/models/itemLabels';
import { fitted, UNZOOMED, type Size } from '@/models/zoom';

import { PhotoPage } from './PhotoPage';
import { Slide } from './Slide';
import { VideoPage } from './VideoPage';

const wording = browsingWording.viewer;
const TAP_SLOP = 10;
const spokenActions = [
  { name: 'activate', label: wording.toggleBars },
  { name: 'next', label: wording.next },
  { name: 'previous', label: wording.previous },
];

interface StageProps {
  paging: Paging;
  motion: StageMotion;
  playback: Playback;
  onTap: () => void;
  onClose: () => void;
}

/** The item and its two neighbours, and every gesture on them. */
export function Stage({ paging, motion, playback, onTap, onClose }: StageProps): ReactNode {
  const { items, index, page, turnTo } = paging;
  const item = items[index]!;
  const [{ width, height }, setSize] = useState<Size>(() => Dimensions.get('window'));
  const [isZoomed, setZoomed] = useState(false);
  // The index can lack a photo's size, or give it unrotated. The decoded picture knows.
  const [decoded, setDecoded] = useState<{ id: string; size: Size } | null>(null);
  const screen = { width, height };
  const framing = { screen, picture: fitted(decoded?.id === item.id ? decoded.size : item, screen) };

  const drag = useStageDrag(motion, framing, paging, onClose);
  const { pinch, doubleTap } = useStageZoom(motion, framing);
  const tap = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).onStart(onTap);

  useEffect(() => setZoom(motion, UNZOOMED), [motion, item.id, width, height]);
  useAnimatedReaction(
    () => motion.scale.get() > 1,
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomed, now);
    },
  );
  const backdrop = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - motion.pull.get() / height) }));

  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === 'activate') return onTap();
    const step = actionName === 'next' ? 1 : -1;
    if (!items[index + step]) return;
    motion.page.set(page + step);
    motion.position.set(page + step);
    turnTo(page + step);
  };

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(doubleTap, tap))}
      touchAction="none"
    >
      <View
        accessible
        role="img"
        aria-label={spokenItem(item)}
        aria-live="polite"
        accessibilityActions={spokenActions}
        onAccessibilityAction={act}
        collapsable={false}
        style={styles.stage}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[styles.backdrop, backdrop]} />
        {[-1, 0, 1].map((step) => {
          const shown = items[index + step];
          const isCurrent = step === 0;
          return (
            shown && (
              <Slide key={shown.id} motion={motion} page={page + step} width={width} isCurrent={isCurrent}>
                {shown.mediaType === 'video' ? (
                  <VideoPage item={shown} playback={playback} isCurrent={isCurrent} />
                ) : (
                  <PhotoPage
                    item={shown}
                    screen={screen}
                    isZoomed={isCurrent && isZoomed}
                    onDecoded={isCurrent ? setDecoded : null}
                  />
                )}
              </Slide>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: overPhoto.backdrop },
});
