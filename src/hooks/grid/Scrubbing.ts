import memoize from 'memoize-one';

import { monthAt, monthTop, scrubOffset } from '@/models/calendar';
import type { MediaItem } from '@/models/media';
import { sectionStarts } from '@/models/sections';

import type { GridDriver } from './GridDriver';

/** Moves the list for the scrubber: one jump a frame at most, and no pictures for what it only passes. */
export class Scrubbing {
  private readonly monthsOf = memoize((items: readonly MediaItem[]) => sectionStarts(items, 'month'));
  private wanted: number | null = null;

  constructor(
    private readonly driver: GridDriver,
    private readonly onNewMonth: () => void,
  ) {}

  /** `share` is how far down its track the handle is, from 0 to 1. */
  readonly moveTo = (share: number): void => {
    if (this.wanted === null) requestAnimationFrame(() => this.jump());
    this.wanted = share;
  };

  readonly release = (): void => {
    this.jump();
    this.driver.pace.release();
  };

  /** To the start of the next older (1) or newer (-1) month. */
  stepMonth(step: 1 | -1): void {
    const { geometry, offset } = this.driver;
    if (!geometry) return;
    const months = this.monthsOf(geometry.plan.items);
    const month = Math.max(0, Math.min(monthAt(geometry, months, offset) + step, months.length - 2));
    this.driver.jumpTo(monthTop(geometry, months, month));
  }

  private jump(): void {
    const { wanted } = this;
    const { geometry, offset } = this.driver;
    this.wanted = null;
    if (wanted === null || !geometry?.plan.items.length) return;
    const months = this.monthsOf(geometry.plan.items);
    const target = scrubOffset(geometry, months, wanted);
    if (monthAt(geometry, months, target) !== monthAt(geometry, months, offset)) this.onNewMonth();
    this.driver.pace.hold();
    this.driver.jumpTo(target);
  }
}
