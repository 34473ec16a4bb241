import memoize from 'memoize-one';

import { monthAt, monthTop, scrubOffset } from '@/models/calendar';
import { itemsBetween } from '@/models/gridGeometry';
import type { MediaItem } from '@/models/media';
import { sectionStarts } from '@/models/sections';
import type { GridStore } from '@/stores/gridStore';

import type { GridDriver } from './GridDriver';

// Pictures load once the handle has rested this long.
const REST_MS = 150;

/** Moves the list for the scrubber: one jump a frame at most, and no pictures for what it only passes. */
export class Scrubbing {
  private readonly monthsOf = memoize((items: readonly MediaItem[]) => sectionStarts(items, 'month'));
  private wanted: number | null = null;
  private restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly driver: GridDriver,
    private readonly store: GridStore,
    private readonly onNewMonth: () => void,
  ) {}

  /** `share` is how far down its track the handle is, from 0 to 1. */
  readonly moveTo = (share: number): void => {
    if (this.wanted === null) requestAnimationFrame(() => this.race());
    this.wanted = share;
  };

  readonly release = (): void => {
    this.jump();
    this.showPictures();
  };

  /** To the start of the next older (1) or newer (-1) month. */
  stepMonth(step: 1 | -1): void {
    const { geometry, offset } = this.driver;
    if (!geometry) return;
    const months = this.monthsOf(geometry.plan.items);
    const month = Math.max(0, Math.min(monthAt(geometry, months, offset) + step, months.length - 2));
    this.driver.jumpTo(monthTop(geometry, months, month));
  }

  private race(): void {
    const { geometry, offset } = this.driver;
    if (this.wanted === null || !geometry) return;
    if (!this.store.getState().pictured) {
      const inView = itemsBetween(geometry, offset, offset + geometry.viewportHeight);
      this.store.setState({ pictured: [inView[0] ?? 0, (inView[inView.length - 1] ?? -1) + 1] });
    }
    this.jump();
    clearTimeout(this.restTimer);
    // Timed from the frame after the jump, or a slow render would count as a rest.
    requestAnimationFrame(() => {
      clearTimeout(this.restTimer);
      this.restTimer = setTimeout(() => this.showPictures(), REST_MS);
    });
  }

  private jump(): void {
    const { wanted } = this;
    const { geometry, offset } = this.driver;
    this.wanted = null;
    if (wanted === null || !geometry?.plan.items.length) return;
    const months = this.monthsOf(geometry.plan.items);
    const target = scrubOffset(geometry, months, wanted);
    if (monthAt(geometry, months, target) !== monthAt(geometry, months, offset)) this.onNewMonth();
    this.driver.jumpTo(target);
  }

  private showPictures(): void {
    clearTimeout(this.restTimer);
    if (this.wanted === null) this.store.setState({ pictured: null });
  }
}
