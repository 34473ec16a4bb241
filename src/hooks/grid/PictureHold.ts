import { itemsBetween, type GridGeometry } from '@/models/gridGeometry';
import type { GridStore } from '@/stores/gridStore';

// Pictures load once the list has rested this long.
const REST_MS = 150;
// Two scroll events in a row that each move this share of the screen mean that drawing has fallen behind:
// Android's fastest fling moves about a sixth of it in a frame.
const BEHIND_SHARE = 0.35;
const SLOW_DP_PER_MS = 2.5;

/** Keeps tiles that are only being passed from loading pictures: under the scrubber, or in a fling too fast to draw. */
export class PictureHold {
  private restTimer: ReturnType<typeof setTimeout> | undefined;
  private holds = 0;
  private last = { at: 0, wasBehind: false };

  constructor(private readonly store: GridStore) {}

  /** Holds pictures back until the list rests. The tiles in view at `offset` keep theirs. */
  hold(geometry: GridGeometry, offset: number): void {
    if (!this.store.getState().pictured) {
      const inView = itemsBetween(geometry, offset, offset + geometry.viewportHeight);
      this.store.setState({ pictured: [inView[0] ?? 0, (inView[inView.length - 1] ?? -1) + 1] });
    }
    const hold = ++this.holds;
    clearTimeout(this.restTimer);
    // Timed from the next frame, or a slow render would count as a rest.
    requestAnimationFrame(() => {
      if (hold === this.holds) this.restTimer = setTimeout(() => this.release(), REST_MS);
    });
  }

  release(): void {
    this.holds++;
    clearTimeout(this.restTimer);
    if (this.store.getState().pictured) this.store.setState({ pictured: null });
  }

  /** `from` is where the list last drew, so the event that ends a jump moves it nowhere. */
  onScroll(geometry: GridGeometry, from: number, to: number): void {
    const at = Date.now();
    const distance = Math.abs(to - from);
    const isFast = distance / Math.max(1, at - this.last.at) > SLOW_DP_PER_MS;
    const isBehind = isFast && distance > geometry.viewportHeight * BEHIND_SHARE;
    const isHeld = this.store.getState().pictured !== null;
    if (isHeld ? isFast : isBehind && this.last.wasBehind) this.hold(geometry, to);
    this.last = { at, wasBehind: isBehind };
  }
}
