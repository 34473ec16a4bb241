import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  expectTiles,
  expectViewing,
  openSettings,
  openTab,
  openViewer,
  photoRows,
} from './support/browsing';

const stored = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('settings')));

test('un-favouriting in the viewer over Favourites moves on, and closes after the last', async ({
  page,
  openApp,
}) => {
  const favourites = ['DCIM/a.jpg', 'DCIM/b.jpg'];
  const rows = [...photoRows(favourites, { isFavorite: true }), ...photoRows(['DCIM/plain.jpg'])];
  await openApp({ rows, query: { consent: 'allow' } });
  await openTab(page, 'Library');
  await expectAccessible(page);
  await button(page, 'Favourites').tap();
  await expectTiles(page, favourites);
  await expectAccessible(page);

  await openViewer(page, 'DCIM/b.jpg');
  await button(page, 'Favourite').tap();
  await expectViewing(page, 'a.jpg');
  await button(page, 'Favourite').tap();
  await expect(page.getByTestId('viewer')).toHaveCount(0);
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await expect(page.getByText('Item no longer available')).toHaveCount(0);
});

test.describe('Settings', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ rows: photoRows(['DCIM/a.jpg']) });
    await openSettings(page);
  });

  test('saves each choice, and takes 12,5 for 12.5', async ({ page }) => {
    await page.getByRole('radio', { name: 'Month' }).tap();
    await page.getByRole('radio', { name: 'Masonry' }).tap();
    await page.getByLabel('Recent window').fill('7');
    await page.getByLabel('High-res threshold').fill('12,5');
    await expect
      .poll(() => stored(page))
      .toMatchObject({ grouping: 'month', layout: 'masonry', recentDays: 7, highResMegapixels: 12.5 });
    await expect(page.getByRole('radiogroup', { name: 'Theme' }).getByRole('radio')).toHaveText(['System']);
    await expect(page.getByText('Vault items are not encrypted')).toBeVisible();
    await expect(page.getByText('Uninstalling the app erases the bin and the vault')).toBeVisible();
  });

  test('refuses a number outside its range, and keeps the one from before', async ({ page }) => {
    for (const [label, texts, complaint] of [
      ['Recent window', ['0', '91', '2,5', 'x'], 'Enter a whole number from 1 to 90'],
      ['High-res threshold', ['0,9', '201', '-3'], 'Enter a number from 1 to 200'],
    ]) {
      for (const text of texts) {
        await page.getByLabel(label).clear();
        await page.getByLabel(label).pressSequentially(text);
        await expect(page.getByText(complaint)).toBeVisible();
        expect(await stored(page)).toMatchObject({ recentDays: 30, highResMegapixels: 12 });
      }
    }
    await expectAccessible(page);
  });
});
