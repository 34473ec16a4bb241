import {
  clampOffset,
  frameOfItem,
  itemNear,
  itemsBetween,
  PIXEL_SLACK,
  type GridGeometry,
} from './gridGeometry';
import { rankIn } from './itemList';
import { listedAt, type MediaItem } from './media';

/** The point `depth` of the way down an item's tile is `y` from the top of the screen. */
interface Mark {
  item: MediaItem;
  depth: number;
  y: number;
}

/**
 * Where the user is, in terms that outlive any layout: marks on the tiles in view, the best one first.
 * Without marks it is the very top, where new photos appear.
 */
export type Place = readonly Mark[];

export const TOP: Place = [];

function markOn(geometry: GridGeometry, index: number, offset: number, depth = 0): Mark {
  const { y, height } = frameOfItem(geometry, index);
  return { item: geometry.plan.items[index]!, depth, y: y + depth * height - offset };
}

export function placeAt(geometry: GridGeometry, offset: number): Place {
  if (offset <= PIXEL_SLACK) return TOP;
  const { headerHeight } = geometry.plan;
  const inView = itemsBetween(geometry, offset + headerHeight, offset + geometry.viewportHeight);
  const marks = inView.map((index) => markOn(geometry, index, offset));
  // A tile that is cut off at the top could shrink out of sight, so whole ones come first.
  const isWhole = ({ y }: Mark): boolean => y >= headerHeight - PIXEL_SLACK;
  const cutOff = inView.filter((_, at) => !isWhole(marks[at]!));
  return [...marks.filter(isWhole), ...cutOff.map((index) => markOn(geometry, index, offset, 1))];
}

/** The place that keeps the photo under a point of the screen there. */
export function placeUnder(geometry: GridGeometry, offset: number, point: { x: number; y: number }): Place {
  if (geometry.plan.items.length === 0) return TOP;
  const index = itemNear(geometry, point.x, offset + point.y);
  const { y, height } = frameOfItem(geometry, index);
  const depth = Math.max(0, Math.min(1, (offset + point.y - y) / height));
  return [markOn(geometry, index, offset, depth), ...placeAt(geometry, offset)];
}

function nearestInDate(items: readonly MediaItem[], item: MediaItem): number {
  const older = rankIn(items, item);
  const distance = (index: number): number =>
    items[index] ? Math.abs(listedAt(items[index]) - listedAt(item)) : Infinity;
  return distance(older - 1) < distance(older) ? older - 1 : older;
}

/** The offset that puts the first mark still in the list back where it was or, failing all, the nearest date. */
export function offsetOfPlace(geometry: GridGeometry, place: Place): number {
  const { items } = geometry.plan;
  const [best] = place;
  if (!best || items.length === 0) return 0;
  const kept = place.find(({ item }) => items[rankIn(items, item)]?.id === item.id);
  const { item, depth, y } = kept ?? best;
  const frame = frameOfItem(geometry, nearestInDate(items, item));
  return clampOffset(geometry, frame.y + depth * frame.height - y);
}

/** The offset that shows an item: the present one if it is in view already, else one that centres it. */
export function offsetShowing(geometry: GridGeometry, index: number, offset: number): number {
  const { plan, viewportHeight } = geometry;
  const { y, height } = frameOfItem(geometry, index);
  const middle = y + height / 2 - offset;
  const isInView = middle >= plan.headerHeight && middle <= viewportHeight - plan.endHeight / 2;
  return isInView ? offset : clampOffset(geometry, y + (height - viewportHeight) / 2);
}
