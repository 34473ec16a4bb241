import type { MediaItem } from './media';
import { sectionOfItem, type SectionStarts } from './sections';
import type { Grouping, TileLayout } from './settings';

/** The list's own side padding. With half a gap inside each tile it makes the page's margin. */
export const GRID_PADDING = 7;
/** Masonry crops a photo that is wider than 3:1 or taller than 1:3. */
export const MAX_SHAPE = 3;

/**
 * A cell of the list, as one number, since 100,000 objects would cost more than laying them out.
 * From zero up it is the index of the cell's first item; below zero it is a header, or the room at the end.
 */
export type Cell = number;

export const END_CELL: Cell = -1;
const headerCell = (section: number): Cell => -2 - section;
export const sectionOfHeader = (cell: Cell): number => -2 - cell;

export interface GridShape {
  grouping: Grouping;
  layout: TileLayout;
  columns: number;
  width: number;
  headerHeight: number;
  /** Room after the last row, for the floating bar. */
  endHeight: number;
}

/** What the list holds and how tall each cell is. Where cells lie is FlashList's to say. */
export interface GridPlan extends GridShape {
  items: readonly MediaItem[];
  starts: SectionStarts;
  cells: readonly Cell[];
  /** The index in `cells` of each section's header, then that of the end cell. */
  headerIndices: readonly number[];
  /** A whole row in the square grid, one tile in masonry. */
  itemsPerCell: number;
  columnWidth: number;
  gap: number;
  radius: number;
  /** Sets a cell's height and span, in the form that FlashList's `overrideItemLayout` takes. */
  measure(into: { size?: number; span?: number }, cell: Cell): void;
}

export function planGrid(items: readonly MediaItem[], starts: SectionStarts, shape: GridShape): GridPlan {
  const { layout, columns, headerHeight, endHeight } = shape;
  const isMasonry = layout === 'masonry';
  const itemsPerCell = isMasonry ? 1 : columns;
  const cells: Cell[] = [];
  const headerIndices: number[] = [];
  let count = 0;
  for (let section = 0; section < starts.length - 1; section++) {
    headerIndices[section] = count;
    cells[count++] = headerCell(section);
    for (let index = starts[section]!, end = starts[section + 1]!; index < end; index += itemsPerCell) {
      cells[count++] = index;
    }
  }
  headerIndices.push(count);
  cells.push(END_CELL);

  const [gap, radius] = columns > 3 ? [4, 8] : [6, 12];
  const columnWidth = (shape.width - 2 * GRID_PADDING) / columns;
  const side = columnWidth - gap;
  const fullSpan = isMasonry ? columns : 1;

  // Heights are whole dp. Android keeps positions as 32-bit floats, which hold whole numbers exactly to 16 million.
  const measure: GridPlan['measure'] = (into, cell) => {
    if (cell < 0) {
      into.size = cell === END_CELL ? endHeight : headerHeight;
      into.span = fullSpan;
      return;
    }
    let tallness = 1;
    if (isMasonry) {
      const { width, height } = items[cell]!;
      if (width > 0) tallness = height / width;
      if (tallness > MAX_SHAPE) tallness = MAX_SHAPE;
      else if (tallness < 1 / MAX_SHAPE) tallness = 1 / MAX_SHAPE;
    }
    into.size = (side * tallness + gap + 0.5) | 0;
  };

  return { ...shape, items, starts, cells, headerIndices, itemsPerCell, columnWidth, gap, radius, measure };
}

/** Differs between two plans whose tiles all need drawing again. */
export const shapeKey = ({ grouping, layout, columns, width }: GridShape): string =>
  `${grouping} ${layout} ${columns} ${width}`;

export function cellHeight(plan: GridPlan, cell: Cell): number {
  const into = { size: 0 };
  plan.measure(into, cell);
  return into.size;
}

/** The indices of the items in a cell. A row ends with its section. */
export function itemsOfCell(plan: GridPlan, cell: Cell): number[] {
  if (cell < 0) return [];
  if (plan.itemsPerCell === 1) return [cell];
  const end = Math.min(cell + plan.itemsPerCell, plan.starts[sectionOfItem(plan.starts, cell) + 1]!);
  const indices: number[] = [];
  for (let index = cell; index < end; index++) indices.push(index);
  return indices;
}
