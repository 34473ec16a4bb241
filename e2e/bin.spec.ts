import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  cameraRows,
  cameraTile,
  holdUndoOpen,
  libraryPaths,
  openShelf,
  selectTiles,
  shelvedFiles,
  storedFileCount,
  tiles,
} from './support/shelves';

const rows = cameraRows(3, { sizeBytes: 2_000_000 });
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).tap();

async function openBin(page, openApp) {
  await openApp({ rows: [], files: shelvedFiles('bin', rows), query: { consent: 'allow' } });
  await openShelf(page, 'Recycle bin');
  await expect(tiles(page)).toHaveCount(3);
}

test('shows its total size, and restores in bulk, with Undo', async ({ page, openApp, touch }) => {
  await holdUndoOpen(page);
  await openBin(page, openApp);
  await expect(page.getByText('3 items · 6 MB').filter({ visible: true })).toBeVisible();
  await selectTiles(page, touch, [0, 2]);
  await button(page, 'Restore').tap();
  await expect(page.getByText('2 items restored')).toBeVisible();
  expect(await libraryPaths(page)).toEqual([rows[0].path, rows[2].path]);
  await expectAccessible(page);
  await button(page, 'Undo').tap();
  await expect(tiles(page)).toHaveCount(3);
  expect(await libraryPaths(page)).toEqual([]);
});

test('Delete permanently asks first, and can be cancelled or undone', async ({ page, openApp, touch }) => {
  await holdUndoOpen(page);
  await openBin(page, openApp);
  await selectTiles(page, touch, [1]);
  await button(page, 'Delete permanently').tap();
  await expect(page.getByText('Delete 1 item permanently?')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => window.standIn.back());
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Delete permanently').tap();
  await confirm(page, 'Delete permanently');
  await expect(tiles(page)).toHaveCount(2);
  expect(await storedFileCount(page)).toBe(6);
  await button(page, 'Undo').tap();
  await expect(cameraTile(page, 1)).toBeVisible();
});

test('Empty bin erases the files once its snackbar has closed', async ({ page, openApp }) => {
  await openBin(page, openApp);
  await button(page, 'Empty bin').tap();
  await confirm(page, 'Empty bin');
  await expect(page.getByText('Bin is empty').filter({ visible: true })).toBeVisible();
  await expect.poll(() => storedFileCount(page)).toBe(0);
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expectAccessible(page);
});

test('its viewer offers Restore, Delete permanently and Details, and nothing else', async ({
  page,
  openApp,
}) => {
  await openBin(page, openApp);
  await cameraTile(page, 0).tap();
  const viewer = page.getByTestId('viewer');
  await expect(viewer.getByRole('toolbar').getByRole('button')).toHaveText([
    /Restore/,
    /Delete permanently/,
    /Details/,
  ]);
  await button(page, 'Restore').tap();
  await expect(viewer).toContainText('IMG_1.jpg');
  expect(await libraryPaths(page)).toEqual([rows[0].path]);
});
