import { Gesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { doubleTapped, pinched, UNZOOMED, type Framing, type Point } from '@/models/zoom';

import { easeZoom, setZoom, zoomOf, type StageMotion } from './useStageMotion';

const DOUBLE_TAP_MS = 280;
// The second tap of a pair seldom lands on the first.
const DOUBLE_TAP_SLOP = 48;
// A zoom too slight to see would still keep swipes from turning the page.
const LEAST_ZOOM = 1.05;

export function useStageZoom(
  motion: StageMotion,
  framing: Framing,
): { pinch: PinchGesture; doubleTap: TapGesture } {
  const last = useSharedValue({ scale: 1, focus: { x: 0, y: 0 } });
  const fromMiddle = (x: number, y: number): Point => {
    'worklet';
    return { x: x - framing.screen.width / 2, y: y - framing.screen.height / 2 };
  };

  const pinch = Gesture.Pinch()
    .onStart(({ scale, focalX, focalY }) => last.set({ scale, focus: fromMiddle(focalX, focalY) }))
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // When one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      const focus = fromMiddle(focalX, focalY);
      setZoom(motion, pinched(zoomOf(motion), scale / last.get().scale, last.get().focus, focus, framing));
      last.set({ scale, focus });
    })
    .onEnd(() => {
      if (motion.scale.get() < LEAST_ZOOM) easeZoom(motion, UNZOOMED);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => easeZoom(motion, doubleTapped(zoomOf(motion), fromMiddle(x, y), framing)));

  return { pinch, doubleTap };
}
