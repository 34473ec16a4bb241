import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamped, panned, panReach, swipeDirection, UNZOOMED, type Framing, type Point } from '@/models/zoom';

import { PAGE_GAP, setZoom, SETTLE, zoomOf, type StageMotion } from './useStageMotion';
import type { Paging } from './useViewedItem';

// Past the first or last item the page follows the finger this much.
const GIVE = 0.25;
const LEAST_DRAG = 10;
// A finger that has rested this long is not flicking, whatever speed it last had.
const REST_MS = 100;

type Move = Point & { at: number };

function noteMove(last: SharedValue<Move>, { x, y }: Point): void {
  'worklet';
  if (x !== last.get().x || y !== last.get().y) last.set({ x, y, at: Date.now() });
}

function isRecent({ at }: Move): boolean {
  'worklet';
  return Date.now() - at < REST_MS;
}

/** One finger's drag: it pans a zoomed picture, and at 1× turns the page or, downwards, closes the viewer. */
export function useStageDrag(
  motion: StageMotion,
  framing: Framing,
  { items, index, page, turnTo }: Paging,
  close: () => void,
): PanGesture {
  // Gesture Handler counts from where it recognises a drag. Counting from the touch loses none of it.
  const touch = useSharedValue({ x: 0, y: 0 });
  const start = useSharedValue({ kind: 'pan' as 'pan' | 'turn' | 'pull', zoom: UNZOOMED, position: 0 });
  const lastMove = useSharedValue<Move>({ x: 0, y: 0, at: 0 });
  const { width, height } = framing.screen;
  const firstPage = page - index;
  const lastPage = firstPage + items.length - 1;

  const travel = (finger: { absoluteX: number; absoluteY: number }): Point => {
    'worklet';
    return { x: finger.absoluteX - touch.get().x, y: finger.absoluteY - touch.get().y };
  };

  const follow = (by: Point): void => {
    'worklet';
    noteMove(lastMove, by);
    const { kind, zoom, position } = start.get();
    if (kind === 'pan') return setZoom(motion, panned(zoom, by, framing));
    if (kind === 'pull') return motion.pull.set(Math.max(0, by.y));
    const wanted = position - by.x / (width + PAGE_GAP);
    const possible = clamped(wanted, firstPage, lastPage);
    motion.position.set(possible + (wanted - possible) * GIVE);
  };

  return Gesture.Pan()
    .maxPointers(1)
    .minDistance(LEAST_DRAG)
    .onBegin((finger) => touch.set({ x: finger.absoluteX, y: finger.absoluteY }))
    .onStart((finger) => {
      const by = travel(finger);
      const zoom = zoomOf(motion);
      const kind = zoom.scale > 1 ? 'pan' : Math.abs(by.x) >= Math.abs(by.y) ? 'turn' : 'pull';
      start.set({ kind, zoom, position: motion.position.get() });
      follow(by);
    })
    .onUpdate((finger) => follow(travel(finger)))
    .onEnd((finger, wasLifted) => {
      const { kind, zoom } = start.get();
      const by = travel(finger);
      const isMoving = isRecent(lastMove.get());
      const speed = isMoving ? { x: finger.velocityX, y: finger.velocityY } : { x: 0, y: 0 };
      if (kind === 'turn') {
        const step = wasLifted ? swipeDirection(by.x, speed.x, width) : 0;
        const target = clamped(motion.page.get() - step, firstPage, lastPage);
        motion.page.set(target);
        motion.position.set(withTiming(target, SETTLE));
        scheduleOnRN(turnTo, target);
      } else if (kind === 'pull') {
        if (wasLifted && swipeDirection(by.y, speed.y, height) > 0) scheduleOnRN(close);
        else motion.pull.set(withTiming(0, SETTLE));
      } else if (wasLifted && isMoving) {
        const reach = panReach(zoom.scale, framing);
        motion.x.set(withDecay({ velocity: speed.x, clamp: [-reach.x, reach.x] }));
        motion.y.set(withDecay({ velocity: speed.y, clamp: [-reach.y, reach.y] }));
      }
    });
}
