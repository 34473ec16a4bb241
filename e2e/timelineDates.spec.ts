import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  nextFrames,
  numberedRows,
  pinnedHeader,
  readGrid,
  scrollGrid,
  settledGrid,
  waitForHeight,
} from './support/grid';
import { pointOf } from './support/Touch';

const rows = numberedRows(4000);

test('the scrubber appears with a scroll, marks years, and lands on the month that it names', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows, settings: { grouping: 'month' } });
  await waitForHeight(page, 150_000);
  const handle = page.getByTestId('scrubber');
  await expect(handle).toHaveCount(0);
  await touch.drag({ x: 200, y: 600 }, { x: 200, y: 400 });

  for (const y of [430, 640, 260]) {
    await touch.down(handle);
    await touch.move({ x: 390, y });
    await settledGrid(page);
    await expect(page.getByText('2022', { exact: true })).toBeVisible();
    const month = await page.getByTestId('scrubber-month').innerText();
    expect((await pointOf(handle)).y).toBeCloseTo(y, -1);
    await touch.up();
    const { pinned, tiles } = await settledGrid(page);
    expect(pinned).toMatchObject({ title: month, y: 0 });
    expect(tiles[0].label).toContain(`${month.slice(0, 3)} ${month.slice(-4)}`);
    await expect(page.getByRole('slider', { name: 'Date' })).toHaveAttribute('aria-valuetext', month);
  }
  expect(
    (await page.evaluate(() => window.standIn.phone.haptics)).filter((kind) => kind === 'tick').length,
  ).toBeGreaterThan(5);

  await touch.drag(handle, { x: 390, y: 910 });
  expect((await settledGrid(page)).tiles.at(-1).path).toBe(rows.at(-1).path);
  await expect(handle).toHaveCount(0);
});

test('the scrubber loads no picture for what it passes, and all where it rests', async ({
  page,
  openApp,
  touch,
}) => {
  await page.clock.install();
  await openApp({ rows });
  await waitForHeight(page, 150_000);
  await scrollGrid(page, 500);
  await touch.down(page.getByTestId('scrubber'));
  // With the clock in the test's hands, a busy machine cannot turn a pass into a rest.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  for (const y of [300, 400, 500, 600]) {
    const { offset } = await readGrid(page);
    await touch.move({ x: 390, y }, 2);
    await expect
      .poll(() => page.clock.runFor(17).then(async () => (await readGrid(page)).offset))
      .toBeGreaterThan(offset);
    const { tiles } = await readGrid(page);
    expect(tiles.filter(({ hasPicture }) => hasPicture)).toEqual([]);
    expect(tiles.length).toBeGreaterThan(5);
  }
  await page.clock.resume();
  await expect
    .poll(async () => (await readGrid(page)).tiles.every(({ hasPicture }) => hasPicture))
    .toBe(true);
});

test('a short list has no scrubber', async ({ page, openApp }) => {
  await openApp({ rows: numberedRows(21) });
  await scrollGrid(page, 200);
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('the pinned header opens the months that have items, and one jumps to its start', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: numberedRows(900, { perDay: 30, everyDays: 45 }), settings: { layout: 'masonry' } });
  await waitForHeight(page, 40_000);
  await touch.tap(pinnedHeader(page));
  const sheet = page.getByRole('dialog', { name: 'Jump to date' });
  await expect(sheet.getByRole('heading', { name: '2024' })).toBeInViewport();
  await expect(sheet.getByRole('button', { name: /April 2024/ })).toHaveCount(0);
  await nextFrames(page, 30);
  await expectAccessible(page);

  await button(page, 'October 2023, 30 items').tap();
  await expect(sheet).toHaveCount(0);
  const { pinned, headers } = await settledGrid(page);
  expect(pinned).toMatchObject({ title: 'Mon 2 Oct 2023', y: 0 });
  expect(headers[0].y).toBeCloseTo(0, 0);

  await touch.tap(pinnedHeader(page));
  await expect(sheet.getByRole('heading', { name: '2024' })).toBeInViewport();
  await page.evaluate(() => window.standIn.back());
  await expect(sheet).toHaveCount(0);
  await expect(page.getByRole('tablist')).toBeVisible();
});
