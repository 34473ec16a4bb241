import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { button, expectTiles, openTab, openViewer, photoRows } from './support/browsing';

test('two folders of one name are two albums, and each opens its own items', async ({ page, openApp }) => {
  const utah = ['Pictures/Utah/Day 1/a.jpg', 'Pictures/Utah/Day 1/b.jpg'];
  await openApp({ rows: photoRows(['Pictures/Spain/Day 1/a.jpg', ...utah, 'DCIM/Camera/c.jpg']) });
  await openTab(page, 'Albums');
  await expect(button(page, 'Day 1 (Spain), 1 item')).toContainText('Spain');
  await expect(button(page, 'Camera, 1 item')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Day 1 (Utah), 2 items').tap();
  await expect(page.getByRole('heading', { name: 'Day 1 (Utah)' })).toBeVisible();
  await expectTiles(page, utah);
  await expectAccessible(page);
  await openViewer(page, utah[1]);
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('albums follow changes that were made while they were hidden', async ({ page, openApp }) => {
  await openApp({ rows: photoRows(['DCIM/Camera/a.jpg']) });
  await openTab(page, 'Albums');
  await expect(button(page, 'Camera, 1 item')).toBeVisible();
  await openTab(page, 'Timeline');
  await page.evaluate(() => window.standIn.remove(['DCIM/Camera/a.jpg']));
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
  // A hidden screen does no list work, so it still holds the old album.
  await expect(page.getByTestId('album:DCIM/Camera')).toBeAttached();

  await openTab(page, 'Albums');
  await expect(page.getByText('No folders')).toBeVisible();
});
