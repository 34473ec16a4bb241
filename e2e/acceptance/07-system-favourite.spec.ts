import { expect, test } from '../support/app';
import { button, cameraRows, cameraTile, selectTiles } from '../support/shelves';

test('Check 07: a favourite is written to the device’s own record, which other galleries read', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: cameraRows(2) });
  await selectTiles(page, touch, [1]);
  await button(page, 'Favourite').tap();
  await button(page, 'Allow').tap();
  await expect(cameraTile(page, 1)).toHaveAccessibleName(/favourite/);
  const favourites = await page.evaluate(() => window.standIn.rows().filter((row) => row.isFavorite));
  expect(favourites).toMatchObject([{ path: 'DCIM/Camera/IMG_1.jpg' }]);
});
