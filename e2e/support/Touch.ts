import { setTimeout as pause } from 'node:timers/promises';

import type { CDPSession, Locator } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A locator stands for the centre of its element. */
export type Spot = Point | Locator;

const FRAME_MS = 16;
const LONG_PRESS_MS = 800;
// Long enough for the browser to see a finger at rest, so that letting go starts no fling.
const REST_MS = 150;

export async function pointOf(spot: Spot): Promise<Point> {
  if ('x' in spot) return spot;
  const box = await spot.boundingBox();
  if (!box) throw new Error(`Not on screen: ${String(spot)}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real fingers: the events go through the browser's input pipeline, so they scroll, fling and cancel. */
export class Touch {
  private readonly session: CDPSession;
  private fingers: Point[] = [];

  constructor(session: CDPSession) {
    this.session = session;
  }

  async down(...spots: Spot[]): Promise<void> {
    await this.send('touchStart', await Promise.all(spots.map(pointOf)));
  }

  /** Slides the fingers that are down, one to each spot. */
  async move(to: Spot | Spot[], steps = 12): Promise<void> {
    const starts = this.fingers;
    const ends = await Promise.all([to].flat().map(pointOf));
    for (let step = 1; step <= steps; step++) {
      const along = (from: number, end: number): number => from + ((end - from) * step) / steps;
      await this.send(
        'touchMove',
        starts.map(({ x, y }, finger) => ({ x: along(x, ends[finger]!.x), y: along(y, ends[finger]!.y) })),
      );
      await pause(FRAME_MS);
    }
  }

  up(): Promise<void> {
    return this.send('touchEnd', []);
  }

  /** Moves the finger that is down in one step, and lifts it at once. */
  async flick(to: Point): Promise<void> {
    await Promise.all([this.send('touchMove', [to]), this.up()]);
  }

  // Sent without waiting in between, so that a busy machine cannot stretch a tap into a long press.
  async tap(spot: Spot): Promise<void> {
    const point = await pointOf(spot);
    await Promise.all([this.send('touchStart', [point]), this.up()]);
  }

  async doubleTap(spot: Spot): Promise<void> {
    const point = await pointOf(spot);
    await Promise.all([this.tap(point), pause(60).then(() => this.tap(point))]);
  }

  /** Presses for long enough to count as a long press, and leaves the finger down. */
  async hold(spot: Spot): Promise<void> {
    await this.down(spot);
    // Timed in the page, so that its own long-press timer has fired first however busy it is.
    await this.session.send('Runtime.evaluate', {
      expression: `new Promise((done) => setTimeout(done, ${LONG_PRESS_MS}))`,
      awaitPromise: true,
    });
  }

  async longPress(spot: Spot): Promise<void> {
    await this.hold(spot);
    await this.up();
  }

  /** Comes to rest before it lets go, unless `fling` is set. */
  async drag(from: Spot, to: Spot, { steps = 12, fling = false } = {}): Promise<void> {
    await this.down(from);
    await this.move(to, steps);
    if (!fling) await pause(REST_MS);
    await this.up();
  }

  async longPressDrag(from: Spot, to: Spot): Promise<void> {
    await this.hold(from);
    await this.move(to);
    await this.up();
  }

  /** Two fingers side by side around `centre`, whose gap goes from one width to another. */
  async pinch(centre: Spot, fromGap: number, toGap: number): Promise<void> {
    const { x, y } = await pointOf(centre);
    const apart = (gap: number): Point[] => [
      { x: x - gap / 2, y },
      { x: x + gap / 2, y },
    ];
    await this.down(...apart(fromGap));
    await this.move(apart(toGap), 20);
    await this.up();
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]): Promise<void> {
    this.fingers = fingers;
    const touchPoints = fingers.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
