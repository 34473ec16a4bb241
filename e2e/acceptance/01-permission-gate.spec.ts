import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { button, numbered, numberedRows, tile } from '../support/grid';

test('Check 01: without access the gate shows, and granting access opens the Timeline', async ({
  page,
  openApp,
}) => {
  await openApp({ rows: numberedRows(10), query: { access: 'ask' } });
  await expect(button(page, 'Allow access')).toBeVisible();
  await expect(page.getByTestId('grid')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Allow access').tap();
  await button(page, 'Allow all').tap();
  await expect(tile(page, numbered(0))).toBeVisible();
  await expect(page.getByText('Showing selected items only')).toHaveCount(0);
});
