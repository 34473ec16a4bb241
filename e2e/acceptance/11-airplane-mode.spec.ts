import { expect, test } from '../support/app';
import { expectTiles, expectViewing, openTab, photoRows, shownTile } from '../support/browsing';
import { button } from '../support/grid';
import { holdUndoOpen, libraryPaths } from '../support/shelves';

const paths = ['DCIM/Camera/a.jpg', 'DCIM/Camera/b.jpg', 'Movies/c.mp4'];
const [A, B, VIDEO] = paths;

test('Check 11: every flow works with no request beyond the preview’s own server', async ({
  page,
  openApp,
  touch,
  faults,
}) => {
  test.slow();
  const back = () => page.evaluate(() => window.standIn.back());
  const act = async (path, action) => {
    await touch.longPress(shownTile(page, path));
    await button(page, action).tap();
  };
  await holdUndoOpen(page);
  await openApp({
    rows: photoRows(paths, { latitude: 48.8584, longitude: 2.2945 }),
    query: { access: 'ask', consent: 'allow', lock: 'pass' },
  });

  await test.step('grant access and browse', async () => {
    await button(page, 'Allow access').tap();
    await button(page, 'Allow all').tap();
    await page.getByRole('radio', { name: 'Month' }).tap();
    await button(page, 'Masonry').tap();
    await button(page, 'Videos').tap();
    await expectTiles(page, [VIDEO]);
    await button(page, 'Videos').tap();
  });

  await test.step('view a photo, its details and a video', async () => {
    await shownTile(page, A).tap();
    await expectViewing(page, 'a.jpg');
    await button(page, 'Details').tap();
    await expect(page.getByText(/48\.858/)).toBeVisible();
    await back();
    await expect(page.getByRole('dialog', { name: 'Details' })).toHaveCount(0);
    await back();
    await shownTile(page, VIDEO).tap();
    await expect(page.getByTestId('viewer').locator('video')).not.toHaveJSProperty('currentTime', 0);
    await back();
    await expect(page.getByTestId('viewer')).toHaveCount(0);
  });

  await test.step('open an album and search', async () => {
    await openTab(page, 'Albums');
    await button(page, /^Camera/).tap();
    await expectTiles(page, [A, B]);
    await back();
    await openTab(page, 'Search');
    await page.getByTestId('search-field').fill('b.j');
    await expectTiles(page, [B]);
    await openTab(page, 'Timeline');
  });

  await test.step('share, favourite, hide and delete', async () => {
    await act(A, 'Share');
    await expect.poll(() => page.evaluate(() => window.standIn.shared().length)).toBe(1);
    await act(A, 'Favourite');
    await expect(shownTile(page, A)).toHaveAccessibleName(/favourite$/);
    await act(B, 'Hide');
    await expectTiles(page, [A, VIDEO]);
    await act(VIDEO, 'Delete');
    await expectTiles(page, [A]);
  });

  await test.step('Favourites, vault, bin and Settings', async () => {
    await openTab(page, 'Library');
    await button(page, 'Favourites').tap();
    await expectTiles(page, [A]);
    await back();
    await button(page, 'Vault').tap();
    await act(B, 'Unhide');
    await expect(page.getByText('Vault is empty')).toBeVisible();
    await back();
    await button(page, 'Recycle bin').tap();
    await button(page, 'Empty bin').tap();
    await page
      .getByRole('dialog', { name: 'Empty the bin?' })
      .getByRole('button', { name: 'Empty bin' })
      .tap();
    await button(page, 'Undo').tap();
    await act(VIDEO, 'Restore');
    await expect.poll(() => libraryPaths(page)).toEqual(paths);
    await back();
    await button(page, 'Settings').tap();
    await page.getByRole('radio', { name: '5' }).tap();
    await expect(page.getByRole('radio', { name: '5' })).toBeChecked();
  });

  expect(faults).toEqual([]);
});
