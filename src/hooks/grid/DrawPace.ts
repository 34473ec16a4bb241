import { itemsBetween, type GridGeometry } from '@/models/gridGeometry';
import { shapeKey } from '@/models/gridPlan';
import type { Run } from '@/models/selection';
import type { GridStore } from '@/stores/gridStore';

// Pictures load once the list has rested this long.
const REST_MS = 150;
// Two scroll events in a row that each move this share of the screen mean that drawing has fallen behind:
// Android's fastest fling moves about a sixth of it in a frame.
const BEHIND_SHARE = 0.35;
const SLOW_DP_PER_MS = 2.5;
// A phone that fell behind once may only have been busy, so each fling tries a little more.
const RETRY_GROWTH = 1.05;

interface Viewport {
  readonly geometry: GridGeometry | null;
  readonly offset: number;
}

/**
 * Decides how much the grid draws: what is on screen before what is near it, and no picture for a tile
 * that is only being passed, under the scrubber or in a fling that this phone cannot keep up with.
 */
export class DrawPace {
  isHolding = false;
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

  /** Holds pictures back until the list rests. Tiles within `reach` of the screen keep theirs. */
  hold(reach = 0): void {
    if (!this.isHolding) this.store.setState({ pictured: this.runInView(reach) });
    this.isHolding = true;
    this.afterPaint(REST_MS, () => this.release());
  }

  release(): void {
    if (!this.isHolding) return;
    this.isHolding = false;
    this.store.setState({ pictured: this.runInView(0) });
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
      this.hold();
    } else if (speed > this.speedLimit) {
      this.speedLimit *= RETRY_GROWTH;
      this.hold(viewportHeight);
    }
    this.last = { at, wasBehind: isBehind };
  }

  private drawAll(): void {
    const { geometry } = this.viewport;
    this.store.setState({ drawsAheadFor: geometry && shapeKey(geometry.plan), pictured: null });
  }

  private runInView(reach: number): Run {
    const { geometry, offset } = this.viewport;
    const inView = geometry
      ? itemsBetween(geometry, offset - reach, offset + geometry.viewportHeight + reach)
      : [];
    return [inView[0] ?? 0, (inView[inView.length - 1] ?? -1) + 1];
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
