import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  cameraRows,
  cameraTile,
  holdUndoOpen,
  libraryPaths,
  selectTiles,
  storedFileCount,
  tiles,
} from './support/shelves';

const allow = { consent: 'allow' };

test.beforeEach(({ page }) => holdUndoOpen(page));

test('Share hands the selected items to the share sheet', async ({ page, openApp, touch }) => {
  await openApp({ rows: cameraRows(3) });
  await selectTiles(page, touch, [0, 2]);
  await expectAccessible(page);
  await button(page, 'Share').tap();
  await button(page, 'Close').tap();
  const { rows, shared } = await page.evaluate(() => ({
    rows: window.standIn.rows(),
    shared: window.standIn.shared(),
  }));
  expect(shared).toEqual([[expect.stringContaining(rows[0].id), expect.stringContaining(rows[2].id)]]);
  await expect(page.getByText('2 selected')).toHaveCount(0);
});

for (const [cause, query, message] of [
  ['a refusal', { consent: 'refuse' }, 'Not deleted — permission refused'],
  ['a full disk', { free: 1_000_000 }, 'Not enough space'],
  ['refused location access', { location: 'refused' }, 'Nothing moved — location access refused'],
] as const) {
  test(`${cause} changes nothing, says why and keeps the selection`, async ({ page, openApp, touch }) => {
    await openApp({ rows: cameraRows(2, { sizeBytes: 5_000_000 }), query });
    await selectTiles(page, touch, [0]);
    await button(page, 'Delete').tap();
    await expect(page.getByText(message, { exact: true })).toBeVisible();
    await expect(page.getByText('1 selected')).toBeVisible();
    expect([(await libraryPaths(page)).length, await storedFileCount(page)]).toEqual([2, 0]);
    const snackbar = await page.getByTestId('snackbar').boundingBox();
    expect(snackbar.y + snackbar.height).toBeLessThan((await button(page, 'Delete').boundingBox()).y);
  });
}

test('an action on more than 500 items does nothing', async ({ page, openApp, touch }) => {
  await openApp({ rows: cameraRows(501), query: allow });
  await selectTiles(page, touch, [0]);
  await expect(async () => {
    await button(page, 'Select all').tap();
    await expect(page.getByText('501 selected')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await button(page, 'Delete').tap();
  await expect(page.getByText('Select up to 500 items')).toBeVisible();
  expect(await libraryPaths(page)).toHaveLength(501);
});

test('the grid keeps its place through a delete and its Undo', async ({ page, openApp, touch }) => {
  await openApp({ rows: cameraRows(600), query: allow });
  const [kept, deleted] = [cameraTile(page, 300), cameraTile(page, 304)];
  await expect(async () => {
    await page.getByTestId('grid').evaluate((grid) => (grid.scrollTop = grid.scrollHeight * 0.485));
    await expect(deleted).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await selectTiles(page, touch, [304]);
  const { y } = await kept.boundingBox();
  await button(page, 'Delete').tap();
  await expect(deleted).toHaveCount(0);
  await expect.poll(async () => (await kept.boundingBox()).y).toBeCloseTo(y, 0);
  await button(page, 'Undo').tap();
  await expect(deleted).toBeInViewport();
  await expect.poll(async () => (await kept.boundingBox()).y).toBeCloseTo(y, 0);
  await expect(page.getByTestId('broken-image')).toHaveCount(0);
});

test('the viewer moves on after Delete and Hide, and closes after the last item', async ({
  page,
  openApp,
}) => {
  await openApp({ rows: cameraRows(3), query: allow });
  await cameraTile(page, 1).tap();
  const viewer = page.getByTestId('viewer');
  await button(page, 'Delete').tap();
  await expect(viewer).toContainText('IMG_2.jpg');
  await expectAccessible(page);
  await button(page, 'Hide').tap();
  await expect(viewer).toContainText('IMG_0.jpg');
  await button(page, 'Delete').tap();
  await expect(viewer).toHaveCount(0);
  await expect(page.getByText('Item no longer available')).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(tiles(page)).toHaveCount(1);
});

test('the viewer’s Favourite is a toggle', async ({ page, openApp }) => {
  await openApp({ rows: cameraRows(1), query: allow });
  await cameraTile(page, 0).tap();
  for (const isOn of [true, false]) {
    await button(page, 'Favourite').tap();
    await expect(button(page, 'Favourite')).toHaveAttribute('aria-pressed', String(isOn));
    expect(await page.evaluate(() => window.standIn.rows()[0].isFavorite)).toBe(isOn);
  }
});
