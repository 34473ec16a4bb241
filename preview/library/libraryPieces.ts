import { indexRows, newestOf, type LibraryRow } from '@/device/standIn/libraryRow';
import { NEWEST_IN_FIRST_PIECE, pictureKeyOf, type LibraryPiece } from '@/device/standIn/previewProtocol';

// Small enough to parse within a frame or two on a slow machine.
const PIECE_SIZE = 2000;

export function libraryPieces(rows: readonly LibraryRow[]): LibraryPiece[] {
  const items = indexRows(rows, 1);
  for (const item of items) item.picture = pictureKeyOf(item);
  const newest = new Set(newestOf(items, NEWEST_IN_FIRST_PIECE));
  const rest = items.filter((item) => !newest.has(item));
  const groups = [[...newest]];
  for (let start = 0; start < rest.length; start += PIECE_SIZE)
    groups.push(rest.slice(start, start + PIECE_SIZE));
  return groups.map((group, number) => ({ items: group, isLast: number === groups.length - 1 }));
}
