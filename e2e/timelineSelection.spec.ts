import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  numbered,
  numberedRows,
  pinnedHeader,
  readGrid,
  scrollGrid,
  tile,
  waitForHeight,
} from './support/grid';

const count = (page) => page.getByRole('heading', { name: /selected$/ });
const selectedInView = async (page) =>
  (await readGrid(page)).tiles.filter(({ label }) => label.endsWith(', selected')).map(({ path }) => path);

test('a long press starts selecting, taps toggle, and Back leaves', async ({ page, openApp, touch }) => {
  await openApp({ rows: numberedRows(50) });
  await touch.longPress(tile(page, numbered(1)));
  await expect(count(page)).toHaveText('1 selected');
  expect(await page.evaluate(() => window.standIn.phone.haptics)).toEqual(['longPress']);
  await expect(page.getByRole('tablist')).toHaveCount(0);

  for (const index of [3, 5, 1]) await touch.tap(tile(page, numbered(index)));
  await expect.poll(() => selectedInView(page)).toEqual([numbered(3), numbered(5)]);
  await expect(count(page)).toHaveText('2 selected');
  await expectAccessible(page);

  await page.evaluate(() => window.standIn.back());
  await expect(page.getByRole('tablist')).toBeVisible();
  expect(await selectedInView(page)).toEqual([]);
});

test('dragging selects a range, shrinks it again, and scrolls at both edges', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: numberedRows(600) });
  await waitForHeight(page, 30_000);
  await touch.hold(tile(page, numbered(1)));
  await touch.move(tile(page, numbered(8)));
  await expect(count(page)).toHaveText('8 selected');
  await touch.move(tile(page, numbered(4)));
  await expect(count(page)).toHaveText('4 selected');
  expect((await readGrid(page)).offset).toBe(0);

  await touch.move({ x: 200, y: 900 });
  await expect.poll(async () => parseInt(await count(page).innerText())).toBeGreaterThan(60);
  await touch.move({ x: 200, y: 105 });
  await expect.poll(async () => (await readGrid(page)).offset).toBe(0);
  await touch.move(tile(page, numbered(5)));
  await touch.up();
  await expect(count(page)).toHaveText('5 selected');
});

test('a header’s check selects its day or month, and the selection survives regrouping', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: numberedRows(140) });
  await touch.longPress(tile(page, numbered(0)));
  const check = page.getByRole('checkbox', { name: 'Select Tue 25 Jun 2024' });
  await check.tap();
  await expect(count(page)).toHaveText('8 selected');
  await expect(check).toBeChecked();

  await button(page, 'Group by month').tap();
  await touch.pinch({ x: 206, y: 400 }, 300, 170);
  await expect(pinnedHeader(page)).toContainText('June 2024');
  await scrollGrid(page, 0);
  expect(await selectedInView(page)).toEqual([0, 7, 8, 9, 10, 11, 12, 13].map(numbered));
  await pinnedHeader(page).getByRole('checkbox').tap();
  await expect(count(page)).toHaveText('70 selected');
});

test('the selection drops what vanishes or is filtered out, and never gains a new arrival', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({
    rows: numberedRows(10).map((row, index) => ({ ...row, mediaType: index < 3 ? 'video' : 'photo' })),
  });
  await touch.longPress(tile(page, numbered(4)));
  await button(page, 'Select all').tap();
  await expect(count(page)).toHaveText('10 selected');
  await page.evaluate((path) => {
    window.standIn.add([{ path: 'DCIM/new.jpg', modifiedAt: Date.now() }]);
    window.standIn.remove([path]);
  }, numbered(4));
  await expect(tile(page, 'DCIM/new.jpg')).toBeVisible();
  await expect(count(page)).toHaveText('9 selected');
  await button(page, 'Photos').tap();
  await button(page, 'Photos').tap();
  await expect(count(page)).toHaveText('6 selected');
});

test('Select all takes all of 100,000', async ({ page, openApp, touch }) => {
  await openApp({ items: 100_000 });
  await waitForHeight(page, 4_000_000);
  await touch.longPress({ x: 60, y: 200 });
  await button(page, 'Select all').tap();
  await expect(count(page)).toHaveText('100,000 selected');
});
