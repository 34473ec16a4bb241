import { expect, test } from '../support/app';
import { button, cameraRows, openShelf, selectTiles, tiles } from '../support/shelves';

test('Check 08: four hidden items leave the Timeline, and the vault lists them only after a successful unlock', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: cameraRows(6), query: { consent: 'allow' } });
  await selectTiles(page, touch, [0, 1, 2, 3]);
  await expect(page.getByText('4 selected')).toBeVisible();
  await button(page, 'Hide').tap();
  await expect(tiles(page)).toHaveCount(2);

  await openShelf(page, 'Vault');
  await expect(button(page, 'Cancel')).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);
  await button(page, 'Cancel').tap();
  await expect(page.getByText('Vault is locked')).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);

  await button(page, 'Unlock').tap();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await button(page, 'Unlock').tap();
  await expect(tiles(page)).toHaveCount(4);
});
