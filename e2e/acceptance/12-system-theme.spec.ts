import { expect, test } from '../support/app';
import { numberedRows, pinnedHeader, scrollGrid, settledGrid } from '../support/grid';

test('Check 12: the app turns dark with the system, without a restart', async ({ page, openApp }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await openApp({ rows: numberedRows(100) });
  const title = page.getByRole('heading', { name: 'Timeline' });
  const ground = pinnedHeader(page);
  await expect(title).toHaveCSS('color', 'rgb(43, 43, 40)');
  await expect(ground).toHaveCSS('background-color', 'rgb(250, 250, 247)');
  const before = await scrollGrid(page, 2000);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(245, 245, 239)');
  await expect(ground).toHaveCSS('background-color', 'rgb(22, 22, 19)');
  expect((await settledGrid(page)).offset).toBe(before.offset);
});
