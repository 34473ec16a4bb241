import { expect, test } from '../support/app';
import {
  button,
  cameraRows,
  cameraTile,
  holdUndoOpen,
  libraryPaths,
  openShelf,
  selectTiles,
} from '../support/shelves';

test('Check 05: a deleted photo leaves the Timeline for the bin, and Undo puts it back in its folder', async ({
  page,
  openApp,
  touch,
}) => {
  const rows = cameraRows(2);
  await holdUndoOpen(page);
  await openApp({ rows });
  await selectTiles(page, touch, [0]);
  await button(page, 'Delete').tap();
  await button(page, 'Allow').tap();
  await expect(cameraTile(page, 0)).toHaveCount(0);
  expect(await libraryPaths(page)).toEqual([rows[1].path]);

  await openShelf(page, 'Recycle bin');
  await expect(cameraTile(page, 0)).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(page.getByText('Bin is empty')).toBeVisible();
  expect(await libraryPaths(page)).toEqual(rows.map(({ path }) => path));

  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Timeline' }).tap();
  await expect(cameraTile(page, 0)).toBeVisible();
});
