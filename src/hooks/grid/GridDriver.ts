import type { FlashListRef } from '@shopify/flash-list';
import { Animated, type NativeScrollEvent } from 'react-native';
import { createStore } from 'zustand';

import {
  clampOffset,
  contentHeight,
  PIXEL_SLACK,
  sectionAt,
  sectionCount,
  sectionTop,
  type GridGeometry,
} from '@/models/gridGeometry';
import type { Cell, GridPlan } from '@/models/gridPlan';
import { listedAt } from '@/models/media';
import { offsetOfPlace, placeAt, TOP, type Place } from '@/models/place';
import { newGridStore } from '@/stores/gridStore';

import { DrawPace } from './DrawPace';

export interface SectionSpan {
  section: number;
  top: number;
  bottom: number;
}

export interface GridView {
  geometry: GridGeometry | null;
  /** The section at the top of the screen. */
  section: number;
  /** Some moment in that section. */
  time: number;
  /** That section and its two neighbours. */
  nearby: readonly SectionSpan[];
}

// Android runs a scroll command before it mounts the new content, and so may stop short. It is sent again.
const LANDING_FRAMES = 8;
const SIZE_SLACK = 4;

/** Steers one list: knows where it is, jumps, and keeps the user's place through every change of plan. */
export class GridDriver {
  /** Driven by the scroll view itself, off the JS thread. */
  readonly scrollY = new Animated.Value(0);
  readonly store = newGridStore();
  readonly pace = new DrawPace(this, this.store);
  readonly view = createStore<GridView>(() => ({ geometry: null, section: 0, time: 0, nearby: [] }));
  private readonly scrollListeners = new Set<(offset: number) => void>();
  private list: FlashListRef<Cell> | null = null;
  private plan: GridPlan | null = null;
  /** Serves until the user moves, so that a change and its reverse end exactly where they began. */
  private kept: { place: Place; offset: number } | null = null;
  private landing: { offset: number; framesLeft: number } | null = null;

  attach(list: FlashListRef<Cell> | null): void {
    this.list = list;
  }

  get offset(): number {
    return this.list?.getAbsoluteLastScrollOffset() ?? 0;
  }

  /** Null until the list has been laid out. */
  get geometry(): GridGeometry | null {
    const { list, plan } = this;
    if (!plan || !list?.getLayout(0)) return null;
    return {
      plan,
      viewportHeight: list.getWindowSize().height,
      frameOfCell: (index) => list.getLayout(index)!,
    };
  }

  /** Makes the next change of plan keep this place, and not the tiles at the top. */
  keep(place: Place): void {
    this.kept = { place, offset: this.offset };
  }

  /** FlashList calls this between its old layouts and its new ones, so it draws the right cells at once. */
  adopt(plan: GridPlan, layOut: () => void): number {
    const { geometry: old, kept, offset: oldOffset } = this;
    const hasMoved = !kept || Math.abs(kept.offset - oldOffset) > PIXEL_SLACK;
    const place = hasMoved ? (old ? placeAt(old, oldOffset) : TOP) : kept.place;
    layOut();
    this.plan = plan;
    const offset = this.geometry ? offsetOfPlace(this.geometry, place) : 0;
    this.kept = { place, offset };
    // Scrolling to where it already is would only stop a fling.
    if (Math.abs(offset - oldOffset) > 0.5) this.landing = { offset, framesLeft: LANDING_FRAMES };
    return offset;
  }

  /** After a plan's cells are committed. */
  settle(plan: GridPlan): void {
    this.plan = plan;
    if (this.landing?.framesLeft === LANDING_FRAMES) this.land(this.landing);
    this.refresh();
  }

  /** After any layout pass of the list, which may have changed its height. */
  refresh(): void {
    this.publish(this.offset);
  }

  /** Draws the cells at `offset`, then scrolls there, so that no blank frame shows. */
  jumpTo(offset: number): void {
    const { geometry } = this;
    if (!geometry) return;
    const target = clampOffset(geometry, offset);
    this.landing = null;
    const isFar = Math.abs(target - this.offset) > geometry.viewportHeight;
    if (isFar) this.pace.screenFirst();
    void this.list?.scrollToIndex({ index: 0, viewOffset: target, animated: false });
    this.scrollY.setValue(target);
    this.publish(target);
  }

  /** Returns false for an event from before the last change of plan, which the list must not act on. */
  report({ contentOffset, contentSize }: NativeScrollEvent): boolean {
    const { landing, geometry } = this;
    if (!geometry) return true;
    if (landing) {
      const isOldContent = Math.abs(contentSize.height - contentHeight(geometry)) > SIZE_SLACK;
      if (isOldContent && Math.abs(contentOffset.y - landing.offset) > PIXEL_SLACK) return false;
      this.landing = null;
    }
    this.pace.onScroll(Math.abs(contentOffset.y - this.offset), geometry.viewportHeight);
    this.publish(contentOffset.y);
    this.scrollListeners.forEach((listener) => listener(contentOffset.y));
    return true;
  }

  onScroll(listener: (offset: number) => void): () => void {
    this.scrollListeners.add(listener);
    return () => this.scrollListeners.delete(listener);
  }

  private land(landing: NonNullable<GridDriver['landing']>): void {
    if (this.landing !== landing) return;
    if (landing.framesLeft-- === 0) return void (this.landing = null);
    this.list?.scrollToOffset({ offset: landing.offset, animated: false });
    this.scrollY.setValue(landing.offset);
    requestAnimationFrame(() => this.land(landing));
  }

  private publish(offset: number): void {
    const shown = this.view.getState();
    const fresh = this.geometry;
    if (!fresh) return;
    const isSame =
      fresh.plan === shown.geometry?.plan && fresh.viewportHeight === shown.geometry.viewportHeight;
    const geometry = isSame ? shown.geometry! : fresh;
    const section = sectionAt(geometry, offset);
    if (isSame && section === shown.section) return;
    const nearby = [section - 1, section, section + 1]
      .filter((near) => near >= 0 && near < sectionCount(geometry.plan))
      .map((near) => ({
        section: near,
        top: sectionTop(geometry, near),
        bottom: sectionTop(geometry, near + 1),
      }));
    const first = geometry.plan.items[geometry.plan.starts[section]!];
    this.view.setState({ geometry, section, time: first ? listedAt(first) : 0, nearby });
  }
}
