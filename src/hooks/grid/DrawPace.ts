import { itemsBetween, type GridGeometry } from '@/models/gridGeometry';
import { shapeKey } from '@/models/gridPlan';
import { withRun } from '@/models/selection';
import type { GridStore } from '@/stores/gridStore';

// Pictures load once the list has rested this long.
const REST_MS = 150;
// Two scroll events in a row that each move this share of the screen mean that drawing has fallen behind:
// Android's fastest fling moves about a sixth of it in a frame.
const BEHIND_SHARE = 0.35;
const SLOW_DP_PER_MS = 2.5;
// A phone that fell behind once may only have been busy, so each fling tries a little more.
const RETRY_GROWTH = 1.05;

// In screens: just past the edge, as far as the list draws ahead at rest, and as far as its spare cells lie.
const EDGE_REACH = 0.02;
const DRAWN_REACH = 0.6;
const SPARE_REACH = 2;

interface Viewport {
  readonly geometry: GridGeometry | null;
  readonly offset: number;
}

/**
 * Decides how much the grid draws: what is on screen before what is near it, and no picture for a tile
 * that is only being passed, under the scrubber or in a fling that this phone cannot keep up with.
 */
export class DrawPace {
  private isHolding = false;
  /** Counts changes of pace. A step that was put off runs only if none came after it. */
  private turn = 0;
  private last = { at: 0, wasBehind: false };
  /** The speed, in dp a millisecond, past which drawing pictures has fallen behind here. */
  private speedLimit = Infinity;

  constructor(
    private readonly viewport: Viewport,
    private readonly store: GridStore,
  ) {}

  /** For a jump or a new layout: draws the screen alone, and what lies around it once that has painted. */
  screenFirst(): void {
    if (this.store.getState().drawsAheadFor) this.store.setState({ drawsAheadFor: null });
    if (!this.isHolding) this.afterPaint(0, () => this.drawAll());
  }

  /** Holds pictures back until the list rests. Tiles within `reach` screens keep theirs, as dropping them is work too. */
  hold(reach = SPARE_REACH): void {
    if (!this.isHolding) this.allowPictures(reach);
    this.isHolding = true;
    this.afterPaint(REST_MS, () => this.release());
  }

  release(): void {
    if (!this.isHolding) return;
    this.isHolding = false;
    this.allowPictures(EDGE_REACH);
    this.afterPaint(0, () => this.drawAll());
  }

  /** `distance` counts from where the list last drew, so the event that ends a jump has none. */
  onScroll(distance: number, viewportHeight: number): void {
    const at = Date.now();
    const speed = distance / Math.max(1, at - this.last.at);
    const isFast = speed > SLOW_DP_PER_MS;
    const isBehind = isFast && distance > viewportHeight * BEHIND_SHARE;
    if (this.isHolding) {
      if (isFast) this.hold();
    } else if (isBehind && this.last.wasBehind) {
      this.speedLimit = Math.min(this.speedLimit, Math.max(SLOW_DP_PER_MS, speed / 2));
      this.hold(EDGE_REACH);
    } else if (speed > this.speedLimit) {
      this.speedLimit *= RETRY_GROWTH;
      this.hold(DRAWN_REACH);
    }
    this.last = { at, wasBehind: isBehind };
  }

  private drawAll(): void {
    const { geometry } = this.viewport;
    this.store.setState({ drawsAheadFor: geometry && shapeKey(geometry.plan), pictured: null });
  }

  private allowPictures(reach: number): void {
    const { geometry, offset } = this.viewport;
    if (!geometry) return;
    const screen = geometry.viewportHeight;
    const near = itemsBetween(geometry, offset - reach * screen, offset + (1 + reach) * screen);
    if (near.length === 0) return;
    const run = [near[0]!, near[near.length - 1]! + 1] as const;
    this.store.setState(({ pictured }) => ({ pictured: withRun(pictured ?? [], run, true) }));
  }

  // Timed from the frames after this one, or a slow render would count as a rest.
  private afterPaint(delayMs: number, step: () => void): void {
    const turn = ++this.turn;
    const ifLatest = (next: () => unknown) => (): unknown => turn === this.turn && next();
    requestAnimationFrame(
      ifLatest(() => requestAnimationFrame(ifLatest(() => setTimeout(ifLatest(step), delayMs)))),
    );
  }
}
