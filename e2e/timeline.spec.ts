import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  columnsOf,
  DAY_MS,
  numbered,
  numberedRows,
  readGrid,
  scrollGrid,
  settledGrid,
  tile,
  waitForHeight,
} from './support/grid';

const paths = async (page) => (await readGrid(page)).tiles.map(({ path }) => path);

test('partial access shows its banner, and Change widens it', async ({ page, openApp }) => {
  await openApp({ rows: numberedRows(6), query: { access: 'partial' } });
  await expect(page.getByText('Showing selected items only')).toBeVisible();
  expect((await settledGrid(page)).tiles.length).toBeLessThan(6);
  await button(page, 'Change').tap();
  await button(page, 'Allow all').tap();
  await expect.poll(() => paths(page)).toHaveLength(6);
  await expect(page.getByText('Showing selected items only')).toHaveCount(0);
});

test('access denied for good offers the system’s settings', async ({ page, openApp }) => {
  await openApp({ rows: numberedRows(6), query: { access: 'denied' } });
  await expect(button(page, 'Open settings')).toBeVisible();
});

test('an empty library says so, and fills when a photo arrives', async ({ page, openApp }) => {
  await openApp({ rows: [] });
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate((rows) => window.standIn.add(rows), numberedRows(1));
  await expect(tile(page, numbered(0))).toBeVisible();
  await expect(page.getByText('No photos or videos yet')).toHaveCount(0);
});

test('a failed load offers Try again', async ({ page, openApp, faults }) => {
  let isDown = true;
  await page.route(/\/library\//, (route) => (isDown ? route.fulfill({ status: 500 }) : route.fallback()));
  await openApp({ rows: numberedRows(3) });
  await expect(page.getByText('Couldn’t load your library')).toBeVisible();
  isDown = false;
  await button(page, 'Try again').tap();
  await expect(tile(page, numbered(2))).toBeVisible();
  faults.length = 0;
});

test('tiles show badges, the broken-image glyph, and what a screen reader needs', async ({
  page,
  openApp,
  faults,
}) => {
  const takenAt = await page.evaluate(() => new Date(2025, 2, 3, 14, 5).getTime());
  await openApp({
    rows: [
      {
        path: 'Movies/a.mp4',
        mediaType: 'video',
        durationMs: 12_000,
        isFavorite: true,
        takenAt,
        modifiedAt: takenAt,
      },
      { path: 'DCIM/broken.jpg', corrupt: true, modifiedAt: takenAt - 1 },
    ],
  });
  await expect(tile(page, 'Movies/a.mp4')).toHaveAccessibleName(
    'Video, 12 seconds, Mon 3 Mar 2025, 14:05, favourite',
  );
  await expect(tile(page, 'Movies/a.mp4')).toContainText('0:12');
  await expect(tile(page, 'DCIM/broken.jpg').getByTestId('broken-image')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Mon 3 Mar 2025' })).toBeVisible();
  await expectAccessible(page);
  faults.length = 0;
});

test('a photo moves to its EXIF date once that has been read', async ({ page, openApp }) => {
  await openApp({
    rows: [{ path: 'DCIM/old.jpg', exifDate: '2011-01-13T14:33:39', modifiedAt: Date.UTC(2025, 1, 1) }],
  });
  await expect(page.getByTestId('pinned-header')).toContainText('Thu 13 Jan 2011');
});

test('Photos and Videos unite, and Recent narrows them', async ({ page, openApp }) => {
  const row = (path, mediaType, days) => ({ path, mediaType, modifiedAt: Date.now() - days * DAY_MS });
  await openApp({ rows: [row('a.jpg', 'photo', 1), row('b.mp4', 'video', 29), row('c.mp4', 'video', 31)] });
  for (const [chip, expected] of [
    ['Videos', ['b.mp4', 'c.mp4']],
    ['Photos', ['a.jpg', 'b.mp4', 'c.mp4']],
    ['Recent', ['a.jpg', 'b.mp4']],
    ['Videos', ['a.jpg']],
  ]) {
    await button(page, chip).tap();
    await expect.poll(() => paths(page)).toEqual(expected);
  }
});

test('grouping, layout and columns outlast a restart', async ({ page, openApp }) => {
  await openApp({ rows: numberedRows(60) });
  await page.getByRole('radio', { name: 'Month' }).tap();
  await button(page, 'Masonry').tap();
  await button(page, '3 columns').tap();
  await page.reload();
  await expect(button(page, 'Square grid')).toBeVisible();
  await expect(tile(page, numbered(0))).toBeVisible();
  const shown = await settledGrid(page);
  expect([shown.pinned.title, columnsOf(shown)]).toEqual(['June 2024', 4]);
});

test('masonry keeps each photo’s shape, and no tile moves whichever way it is reached', async ({
  page,
  openApp,
}) => {
  const rows = numberedRows(3000, { perDay: 40 });
  await openApp({ rows, settings: { layout: 'masonry' } });
  await waitForHeight(page, 100_000);
  const seen = new Map();
  let metAgain = 0;
  for (const offset of [80_000, 79_500, 79_000, 78_500, 0, 78_200, 78_800, 79_400]) {
    const { tiles, pinned } = await scrollGrid(page, offset);
    expect(tiles[0].label).toContain(pinned.title);
    for (const { path, x, y, width, height } of tiles) {
      const row = rows.find((candidate) => candidate.path === path);
      expect(Math.abs(height - width * Math.min(3, Math.max(1 / 3, row.height / row.width)))).toBeLessThan(1);
      const position = [Math.round(x), Math.round(y + offset)];
      if (seen.has(path)) expect([++metAgain && position]).toEqual([seen.get(path)]);
      seen.set(path, position);
    }
  }
  expect(metAgain).toBeGreaterThan(20);
});

test('100,000 items open, and the last row ends clear of the tab bar', async ({ page, openApp }) => {
  await openApp({ items: 100_000 });
  await waitForHeight(page, 4_000_000);
  for (const offset of [1e6, 3e6, 5e5, 2e6, 4e6, 1e5])
    await page.getByTestId('grid').evaluate((grid, top) => (grid.scrollTop = top), offset);
  const { tiles, top, mounted } = await scrollGrid(page, 1e9);
  expect(mounted).toBeLessThan(4 * 21);
  expect(top + tiles.at(-1).y + tiles.at(-1).height).toBeLessThan(
    (await page.getByRole('tablist').boundingBox()).y,
  );
});

test('nothing in the bars or headers is cut off at 320 dp with text at 200%', async ({
  page,
  openApp,
  touch,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp({ rows: numberedRows(150, { perDay: 12, everyDays: 280 }), query: { fontScale: 2 } });
  const cutOff = () =>
    page
      .locator('div[dir="auto"], h1')
      .evaluateAll((texts) =>
        texts.filter((text) => text.scrollWidth > text.clientWidth + 1).map((text) => text.textContent),
      );
  await page.getByRole('radio', { name: 'Month' }).tap();
  await scrollGrid(page, 300);
  expect(await cutOff()).toEqual([]);
  await touch.longPress({ x: 50, y: 260 });
  await button(page, 'Select all').tap();
  await expect(page.getByText('150 selected')).toBeVisible();
  expect(await cutOff()).toEqual([]);
});
