import { expect, test } from '../support/app';
import { numberedRows, scrollGrid, settledGrid } from '../support/grid';

test('Check 03: the month header stays pinned until the next month starts', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: numberedRows(140) });
  await page.getByRole('radio', { name: 'Month' }).tap();
  const june = { title: 'June 2024', count: '70 items' };
  await touch.drag({ x: 200, y: 700 }, { x: 200, y: 300 });
  const scrolled = await settledGrid(page);
  expect(scrolled.offset).toBeGreaterThan(300);
  expect(scrolled.pinned).toMatchObject({ ...june, y: 0 });

  const near = await scrollGrid(page, 2800);
  const mayTop = near.offset + near.headers.find(({ title }) => title === 'May 2024').y;
  const { height } = near.pinned;
  for (const distance of [height + 1, height, 30, 12, 2]) {
    const { pinned, headers } = await scrollGrid(page, mayTop - distance);
    expect(pinned).toMatchObject(june);
    // Once May's header arrives, the two touch: no gap and no overlap.
    expect(pinned.y + height).toBeCloseTo(Math.min(height, headers[0].y), 0);
  }
  for (const past of [0, 1, 500]) {
    expect((await scrollGrid(page, mayTop + past)).pinned).toMatchObject({ title: 'May 2024', y: 0 });
  }
});
