import { itemAt, itemNear, maxOffset } from '@/models/gridGeometry';
import type { MediaItem } from '@/models/media';
import { runsCover, withRun, type Runs } from '@/models/selection';

import type { GridDriver } from './GridDriver';

interface Point {
  x: number;
  y: number;
}

interface Drag {
  items: readonly MediaItem[];
  before: Runs;
  selects: boolean;
  from: number;
  to: number;
  start: Point;
  finger: Point;
}

const EDGE_ZONE = 64;
const TOP_SPEED_DP_PER_MS = 1.6;
// A long press near an edge must not scroll until the finger sets off.
const LEAST_TRAVEL = 16;

/** A long press, then a drag that selects all between its two ends and scrolls at the edges. */
export class DragSelection {
  private drag: Drag | null = null;

  constructor(private readonly driver: GridDriver) {}

  readonly isActive = (): boolean => this.drag !== null;

  /** Returns whether there was a tile under the finger. */
  begin(finger: Point): boolean {
    const { geometry, offset } = this.driver;
    const from = geometry ? itemAt(geometry, finger.x, offset + finger.y) : undefined;
    if (from === undefined) return false;
    const { items, selected } = this.driver.store.getState();
    const selects = !runsCover(selected, from, from + 1);
    this.drag = { items, before: selected, selects, from, to: -1, start: finger, finger };
    this.move(finger);
    this.scrollAtEdges(this.drag, Date.now());
    return true;
  }

  move(finger: Point): void {
    const { drag } = this;
    const { geometry, offset } = this.driver;
    if (!drag || !geometry) return;
    // Its indices count in a list that is gone.
    if (drag.items !== geometry.plan.items) return this.end();
    drag.finger = finger;
    const y = Math.max(0, Math.min(finger.y, geometry.viewportHeight));
    const to = itemNear(geometry, finger.x, offset + y);
    if (to === drag.to) return;
    drag.to = to;
    const run = [Math.min(drag.from, to), Math.max(drag.from, to) + 1] as const;
    this.driver.store.setState({ selected: withRun(drag.before, run, drag.selects) });
  }

  end(): void {
    this.drag = null;
  }

  private scrollAtEdges(drag: Drag, lastFrameAt: number): void {
    requestAnimationFrame(() => {
      const { geometry, offset } = this.driver;
      if (this.drag !== drag || !geometry) return;
      const now = Date.now();
      const { y } = drag.finger;
      const pastTop = geometry.plan.headerHeight + EDGE_ZONE / 2 - y;
      const pastBottom = y - (geometry.viewportHeight - geometry.plan.endHeight - EDGE_ZONE / 2);
      const pull = Math.max(-1, Math.min(1, (Math.max(0, pastBottom) - Math.max(0, pastTop)) / EDGE_ZONE));
      const travel = (y - drag.start.y) * Math.sign(pull);
      const target = offset + pull * TOP_SPEED_DP_PER_MS * Math.min(now - lastFrameAt, 50);
      const hasRoom = pull < 0 ? offset > 0 : offset < maxOffset(geometry);
      if (travel >= LEAST_TRAVEL && hasRoom) {
        this.driver.jumpTo(target);
        this.move(drag.finger);
      }
      this.scrollAtEdges(drag, now);
    });
  }
}
