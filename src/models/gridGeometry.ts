import { firstIndexWhere } from '@/utils/firstIndexWhere';

import { GRID_PADDING, itemsOfCell, MAX_SHAPE, type GridPlan } from './gridPlan';
import { sectionOfItem } from './sections';

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A plan as FlashList laid it out. Every question about positions is answered from `frameOfCell`. */
export interface GridGeometry {
  plan: GridPlan;
  viewportHeight: number;
  frameOfCell(cellIndex: number): Frame;
}

/** One past the last section, this is where the tiles end. */
export const sectionTop = ({ plan, frameOfCell }: GridGeometry, section: number): number =>
  frameOfCell(plan.headerIndices[section]!).y;

export const sectionCount = (plan: GridPlan): number => plan.starts.length - 1;

export const contentHeight = (geometry: GridGeometry): number =>
  sectionTop(geometry, sectionCount(geometry.plan)) + geometry.plan.endHeight;

export const maxOffset = (geometry: GridGeometry): number =>
  Math.max(0, contentHeight(geometry) - geometry.viewportHeight);

export const clampOffset = (geometry: GridGeometry, offset: number): number =>
  Math.max(0, Math.min(offset, maxOffset(geometry)));

/** A scroll view rests on device pixels, so a jump to a header may stop this far short of it. */
export const PIXEL_SLACK = 1;

export const sectionAt = (geometry: GridGeometry, y: number): number =>
  firstIndexWhere(
    1,
    sectionCount(geometry.plan),
    (section) => sectionTop(geometry, section) > y + PIXEL_SLACK,
  ) - 1;

/** The top of the section that holds an item. */
export const sectionTopOfItem = (geometry: GridGeometry, index: number): number =>
  sectionTop(geometry, sectionOfItem(geometry.plan.starts, index));

export function frameOfItem({ plan, frameOfCell }: GridGeometry, index: number): Frame {
  const section = sectionOfItem(plan.starts, index);
  const inSection = index - plan.starts[section]!;
  const cell = frameOfCell(plan.headerIndices[section]! + 1 + Math.floor(inSection / plan.itemsPerCell));
  const x = GRID_PADDING + cell.x + (inSection % plan.itemsPerCell) * plan.columnWidth;
  return { x, y: cell.y, width: plan.columnWidth, height: cell.height };
}

const firstCellBelow = ({ plan, frameOfCell }: GridGeometry, y: number): number =>
  firstIndexWhere(0, plan.cells.length, (cellIndex) => frameOfCell(cellIndex).y > y);

/** The indices of the items that show between two heights, in list order. */
export function itemsBetween(geometry: GridGeometry, top: number, bottom: number): number[] {
  const { plan, frameOfCell } = geometry;
  const indices: number[] = [];
  const end = firstCellBelow(geometry, bottom);
  for (let at = firstCellBelow(geometry, top - plan.columnWidth * MAX_SHAPE); at < end; at++) {
    const { y, height } = frameOfCell(at);
    if (y + height > top) indices.push(...itemsOfCell(plan, plan.cells[at]!));
  }
  return indices;
}

/** The index of the item at a point of the content, if one is there. */
export function itemAt(geometry: GridGeometry, x: number, y: number): number | undefined {
  const column = Math.max(GRID_PADDING + 1, Math.min(x, geometry.plan.width - GRID_PADDING - 1));
  return itemsBetween(geometry, y, y).find((index) => {
    const frame = frameOfItem(geometry, index);
    return column >= frame.x && column < frame.x + frame.width;
  });
}

/** The item at a point or, over a header or a gap, the last one before it. The list must have items. */
export function itemNear(geometry: GridGeometry, x: number, y: number): number {
  const { items } = geometry.plan;
  const firstBelow = (): number =>
    firstIndexWhere(1, items.length, (index) => frameOfItem(geometry, index).y > y);
  return itemAt(geometry, x, y) ?? firstBelow() - 1;
}
