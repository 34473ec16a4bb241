import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PAGE_GAP, zoomOf, type StageMotion } from '@/hooks/viewer/useStageMotion';
import { UNZOOMED } from '@/models/zoom';

interface SlideProps {
  motion: StageMotion;
  page: number;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

/** Puts one page where the gestures have moved it. */
export function Slide({ motion, page, width, isCurrent, children }: SlideProps): ReactNode {
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = motion.page.get() === page ? zoomOf(motion) : UNZOOMED;
    const translateX = (page - motion.position.get()) * (width + PAGE_GAP) + x;
    return { transform: [{ translateX }, { translateY: y + motion.pull.get() }, { scale }] };
  });
  return (
    <Animated.View
      testID={isCurrent ? 'viewer-page' : 'viewer-neighbour'}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, placed]}
    >
      {children}
    </Animated.View>
  );
}
