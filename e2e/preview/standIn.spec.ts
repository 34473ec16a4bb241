import { expect, test } from '../support/app';

const rows = [{ path: 'DCIM/a.jpg', modifiedAt: Date.UTC(2024, 5, 12) }];

test('100,000 items open, and only the first piece is needed for the first tiles', async ({
  page,
  openApp,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/library/1', (route) => released.then(() => route.continue()));
  await openApp({ items: 100_000 });

  await expect(page.getByTestId(/^tile:/).first()).toBeVisible();
  release();
  const listHeight = () => page.getByTestId('grid').evaluate((grid) => grid.scrollHeight);
  await expect.poll(listHeight, { timeout: 60_000 }).toBeGreaterThan(4_000_000);
  expect(await page.evaluate(() => window.standIn.rows().length)).toBe(100_000);
});

test('another app adds and removes files', async ({ page, openApp }) => {
  await openApp({ rows });
  await page.evaluate(() => {
    window.standIn.add([{ path: 'Pictures/b.jpg', modifiedAt: Date.now(), width: 200, height: 100 }]);
    window.standIn.remove(['DCIM/a.jpg']);
  });

  await expect(page.getByTestId('tile:Pictures/b.jpg').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await expect(page.getByTestId('tile:DCIM/a.jpg')).toHaveCount(0);
  expect(await page.evaluate(() => window.standIn.rows())).toMatchObject([{ path: 'Pictures/b.jpg' }]);
});

test('a simulated dialog puts the app in the background, and Back refuses it', async ({ page, openApp }) => {
  const isInFront = () => page.evaluate(() => window.standIn.phone.isInFront());
  await openApp({ rows, query: { access: 'ask' } });
  await page.getByRole('button', { name: 'Allow access' }).click();

  await expect(page.getByRole('dialog')).toContainText('Simulated');
  expect(await isInFront()).toBe(false);
  await page.evaluate(() => window.standIn.back());
  await expect.poll(isInFront).toBe(true);
  await expect(page.getByRole('button', { name: 'Allow access' })).toBeVisible();
});

test('the tests notice console errors and requests to other servers', async ({ page, openApp, faults }) => {
  await openApp({ rows });
  // The same server under another name is foreign to the fixture, which stops the request before it leaves.
  await page.evaluate(async () => {
    console.error('trouble');
    await fetch(location.href.replace('127.0.0.1', 'localhost')).catch(() => undefined);
  });

  await expect.poll(() => faults.join('\n')).toMatch(/Request to http:\/\/localhost[^]*ERR_FAILED/);
  expect(faults.splice(0)).toContainEqual(expect.stringContaining('Console error: trouble'));
});
