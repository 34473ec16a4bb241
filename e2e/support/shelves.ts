import type { Page } from '@playwright/test';

import { recordText } from '@/database/shelfRecord';
import type { LibraryRow } from '@/device/standIn/libraryRow';
import { splitPath, toPhoneItem } from '@/device/standIn/libraryRow';
import type { ShelfName } from '@/models/media';

import type { Touch } from './Touch';

import { button } from './button';

export { button };

const JUNE_2024 = Date.UTC(2024, 5, 12, 12);

/** Photos from the camera, newest first: `DCIM/Camera/IMG_0.jpg` and on. */
export const cameraRows = (count: number, fields: Partial<LibraryRow> = {}): LibraryRow[] =>
  Array.from({ length: count }, (_, index) => ({
    path: `DCIM/Camera/IMG_${index}.jpg`,
    takenAt: JUNE_2024 - index * 60_000,
    modifiedAt: JUNE_2024,
    width: 400,
    height: 300,
    ...fields,
  }));

/** The app's own files for rows that were deleted or hidden at `shelvedAt`. */
export function shelvedFiles(shelf: ShelfName, rows: LibraryRow[], shelvedAt = JUNE_2024) {
  const files: Record<string, string | LibraryRow> = {};
  rows.forEach((row, index) => {
    const { volume, mediaType, sizeBytes, isFavorite } = toPhoneItem(row, index);
    const { folderPath, filename } = splitPath(row.path);
    files[`${shelf}/${filename}`] = { ...row, content: row.path };
    files[`${shelf}/${filename}.json`] = recordText(shelf, {
      id: filename,
      originalId: null,
      originalVolume: volume,
      originalRelativePath: folderPath,
      filename,
      mediaType,
      width: row.width ?? 0,
      height: row.height ?? 0,
      durationMs: row.durationMs ?? null,
      originalCreatedAt: row.takenAt ?? row.modifiedAt,
      originalModifiedAt: row.modifiedAt,
      isFavorite,
      shelvedAt: shelvedAt - index,
      sizeBytes,
    });
  });
  return files;
}

export const tiles = (page: Page) => page.getByTestId(/^tile:/).filter({ visible: true });
export const cameraTile = (page: Page, index: number) =>
  page.getByTestId(`tile:DCIM/Camera/IMG_${index}.jpg`).filter({ visible: true });
export const libraryPaths = (page: Page) =>
  page.evaluate(() =>
    window.standIn
      .rows()
      .map(({ path }) => path)
      .sort(),
  );
export const storedFileCount = (page: Page) => page.evaluate(() => window.standIn.phone.files.size);

export async function selectTiles(page: Page, touch: Touch, [first, ...more]: number[]) {
  await touch.longPress(cameraTile(page, first!));
  for (const index of more) await cameraTile(page, index).tap();
}

export async function openShelf(page: Page, name: 'Recycle bin' | 'Vault') {
  await page.getByRole('tab', { name: 'Library' }).tap();
  await button(page, name).tap();
}

/** Runs in the page. Keeps the five seconds of Undo from running out on a slow machine. */
export function lengthenUndo() {
  const start = window.setTimeout;
  const held = (run: TimerHandler, ms?: number, ...rest: unknown[]) =>
    start(run, ms === 5000 ? 600_000 : ms, ...rest);
  Object.assign(window, { setTimeout: held });
}

export const holdUndoOpen = async (page: Page) => void (await page.addInitScript(lengthenUndo));
