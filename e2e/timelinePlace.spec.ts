import { expect, test } from './support/app';
import {
  button,
  columnsOf,
  DAY_MS,
  firstWholeTile,
  numbered,
  numberedRows,
  readGrid,
  scrollGrid,
  settledGrid,
  tile,
  waitForHeight,
} from './support/grid';

const rows = numberedRows(2000);

async function openDeep(page, openApp, options = {}) {
  await openApp({ rows, ...options });
  await waitForHeight(page, 60_000);
  return firstWholeTile(await scrollGrid(page, 40_070));
}

/** Waits for the list to take a new height, and expects the tile where it was. */
async function expectKept(page, anchor, change) {
  const { contentHeight } = await readGrid(page);
  await change();
  await expect.poll(async () => (await readGrid(page)).contentHeight).not.toBe(contentHeight);
  const kept = (await settledGrid(page)).tiles.find(({ path }) => path === anchor.path);
  expect(Math.abs(kept?.y - anchor.y)).toBeLessThanOrEqual(2);
}

test('the place is kept across columns, grouping and layout', async ({ page, openApp }) => {
  const anchor = await openDeep(page, openApp);
  const month = page.getByRole('radio', { name: 'Month' });
  const day = page.getByRole('radio', { name: 'Day' });
  const columns = button(page, /columns/);
  for (const control of [
    columns,
    columns,
    month,
    button(page, 'Masonry'),
    columns,
    day,
    button(page, 'Square grid'),
    columns,
  ]) {
    await expectKept(page, anchor, () => control.tap());
  }
  expect((await settledGrid(page)).offset).toBe(40_070);
});

test('the place is kept across rotation and font size', async ({ page, openApp }) => {
  const anchor = await openDeep(page, openApp);
  await expectKept(page, anchor, () => page.setViewportSize({ width: 915, height: 412 }));
  await expectKept(page, anchor, () => page.setViewportSize({ width: 412, height: 915 }));
  await expectKept(page, anchor, () => page.evaluate(() => window.standIn.setFontScale(2)));
});

for (const layout of ['grid', 'masonry']) {
  test(`in ${layout}, the place is kept as items come and go anywhere`, async ({ page, openApp }) => {
    const anchor = await openDeep(page, openApp, { settings: { layout } });
    const index = rows.findIndex(({ path }) => path === anchor.path);
    const add = (path, from) =>
      page.evaluate((row) => window.standIn.add([row]), { path, modifiedAt: from.takenAt + DAY_MS });
    const remove = (gone) =>
      page.evaluate(
        (paths) => window.standIn.remove(paths),
        gone.map(({ path }) => path),
      );
    await expectKept(page, anchor, () => add('DCIM/new.jpg', rows[0]));
    await expectKept(page, anchor, () => add('DCIM/near.jpg', rows[index]));
    await expectKept(page, anchor, () => remove(rows.slice(index - 300, index)));
    await expectKept(page, anchor, () => remove(rows.slice(index + 30, index + 300)));
  });
}

test('at the very top, a new photo appears', async ({ page, openApp }) => {
  await openApp({ rows });
  await waitForHeight(page, 60_000);
  await page.evaluate(() => window.standIn.add([{ path: 'DCIM/new.jpg', modifiedAt: Date.now() }]));
  await expect(tile(page, 'DCIM/new.jpg')).toBeInViewport({ ratio: 1 });
});

test('the tile at the top stays put as the rest of the library arrives', async ({ page, openApp }) => {
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route(/\/library\/[1-9]/, (route) => held.then(() => route.fallback()));
  await openApp({ rows });
  await expect(tile(page, numbered(0))).toBeVisible();
  await expectKept(page, firstWholeTile(await scrollGrid(page, 3000)), letThrough);
});

test('a chip keeps the tile if it stays, else goes to the nearest date, and comes back', async ({
  page,
  openApp,
}) => {
  const mixed = rows.map((row, index) =>
    index % 40 === 0 ? { ...row, mediaType: 'video', durationMs: 5000 } : row,
  );
  const anchor = await openDeep(page, openApp, { rows: mixed });
  const index = rows.findIndex(({ path }) => path === anchor.path);
  await expectKept(page, anchor, () => button(page, 'Photos').tap());
  await expectKept(page, anchor, () => button(page, 'Photos').tap());
  await button(page, 'Videos').tap();
  await expect(tile(page, numbered(Math.round(index / 40) * 40))).toBeInViewport();
  await expectKept(page, anchor, () => button(page, 'Videos').tap());
});

test('deep in the list: month, a filter that leaves nothing, and back again', async ({ page, openApp }) => {
  const anchor = await openDeep(page, openApp, { settings: { layout: 'masonry' } });
  await page.getByRole('radio', { name: 'Month' }).tap();
  await button(page, 'Screenshots').tap();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expectKept(page, anchor, () => button(page, 'Clear filters').tap());
});

test('a tab switch keeps the place, and tapping the active tab returns to the top', async ({
  page,
  openApp,
}) => {
  const anchor = await openDeep(page, openApp);
  const timeline = page.getByRole('tab', { name: 'Timeline' });
  await expectKept(page, anchor, async () => {
    await page.getByRole('tab', { name: 'Library' }).tap();
    await page.evaluate(() => window.standIn.add([{ path: 'DCIM/new.jpg', modifiedAt: Date.now() }]));
    await timeline.tap();
  });
  await expectKept(page, anchor, async () => {
    await page.getByRole('tab', { name: 'Library' }).tap();
    await timeline.tap();
    await button(page, /columns/).tap();
  });
  await timeline.tap();
  await expect(tile(page, 'DCIM/new.jpg')).toBeInViewport({ ratio: 1 });
});

test('item 600 is still on screen after going from three columns to five', async ({
  page,
  openApp,
  touch,
}) => {
  await openDeep(page, openApp);
  await scrollGrid(page, 37_600);
  await tile(page, numbered(600)).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await settledGrid(page);
  await touch.pinch({ x: 206, y: 500 }, 300, 170);
  await expect.poll(async () => columnsOf(await readGrid(page))).toBe(5);
  await expect(tile(page, numbered(600))).toBeInViewport();
});

for (const layout of ['grid', 'masonry']) {
  test(`in ${layout}, a pinch responds under the fingers and keeps the photo between them`, async ({
    page,
    openApp,
    touch,
  }) => {
    await openDeep(page, openApp, { settings: { layout } });
    const { tiles, top } = await readGrid(page);
    const target = tiles.find(({ x, y }) => x > 100 && x < 200 && y > 200);
    const y = top + target.y + target.height / 2;
    const middleOfTarget = async () => {
      const box = await tile(page, target.path).boundingBox();
      return box.y + box.height / 2;
    };

    await touch.down({ x: 206, y: y - 50 }, { x: 206, y: y + 50 });
    await touch.move([
      { x: 206, y: y - 70 },
      { x: 206, y: y + 70 },
    ]);
    await expect
      .poll(async () => (await tile(page, target.path).boundingBox()).width)
      .toBeCloseTo(target.width * 1.4, 0);
    await touch.up();
    await expect(button(page, '2 columns')).toBeVisible();
    expect(columnsOf(await settledGrid(page))).toBe(2);
    expect(Math.abs((await middleOfTarget()) - y)).toBeLessThanOrEqual(2);

    await touch.pinch({ x: 206, y }, 100, 300);
    expect(columnsOf(await settledGrid(page))).toBe(2);
    await touch.pinch({ x: 206, y }, 360, 40);
    await expect(button(page, '5 columns')).toBeVisible();
  });
}
