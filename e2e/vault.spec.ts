import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  cameraRows,
  cameraTile,
  libraryPaths,
  openShelf,
  selectTiles,
  shelvedFiles,
  storedFileCount,
  tiles,
} from './support/shelves';

const rows = cameraRows(2);
const locked = (page) => page.getByText('Vault is locked');
const isWindowSecure = (page) => page.evaluate(() => window.standIn.phone.isWindowSecure);
const leaveAndReturn = async (page) => {
  await page.evaluate(() => window.standIn.setInFront(false));
  await page.evaluate(() => window.standIn.setInFront(true));
};

async function openVault(page, openApp, { lock = 'pass', hidden = rows } = {}) {
  await openApp({ rows: [], files: shelvedFiles('vault', hidden), query: { lock, consent: 'allow' } });
  await openShelf(page, 'Vault');
}

for (const [lock, message] of [
  ['none', 'Set a screen lock to use the vault'],
  ['fail', 'Vault is locked'],
]) {
  test(`shows nothing with lock=${lock}`, async ({ page, openApp }) => {
    await openVault(page, openApp, { lock });
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.locator('img')).toHaveCount(0);
    await expectAccessible(page);
  });
}

test('unhides, warns about uninstalling, and locks when its screen is left', async ({
  page,
  openApp,
  touch,
}) => {
  await openVault(page, openApp);
  await expect(page.getByText('Uninstalling the app erases the bin and the vault.')).toBeVisible();
  await selectTiles(page, touch, [0]);
  await expectAccessible(page);
  await button(page, 'Unhide').tap();
  await expect(tiles(page)).toHaveCount(1);
  expect([await libraryPaths(page), await isWindowSecure(page)]).toEqual([[rows[0].path], true]);

  await button(page, 'Back').tap();
  await expect.poll(() => isWindowSecure(page)).toBe(false);
  await page.evaluate(() => (window.standIn.phone.hasLock = false));
  await button(page, 'Vault').tap();
  await expect(page.getByText('Set a screen lock to use the vault')).toBeVisible();
});

test('the background locks it and closes its viewer and details, with nothing visible', async ({
  page,
  openApp,
}) => {
  await openVault(page, openApp);
  await cameraTile(page, 0).tap();
  await expect(page.getByTestId('viewer').getByRole('toolbar').getByRole('button')).toHaveText([
    /Unhide/,
    /Delete permanently/,
    /Details/,
  ]);
  await button(page, 'Details').tap();
  await expect(page.getByRole('dialog', { name: 'Details' })).toContainText('IMG_0.jpg');
  await leaveAndReturn(page);
  await expect(locked(page)).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
  await expect(page.getByText(/IMG_0|Item no longer available/)).toHaveCount(0);

  await button(page, 'Unlock').tap();
  await expect(tiles(page)).toHaveCount(2);
  await expect(page.getByTestId('viewer')).toHaveCount(0);
});

test('locking withdraws the question about an erase', async ({ page, openApp, touch }) => {
  await openVault(page, openApp);
  await selectTiles(page, touch, [0]);
  await button(page, 'Delete permanently').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await leaveAndReturn(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await storedFileCount(page)).toBe(4);
});

test('locks after 60 s without a touch', async ({ page, openApp, touch }) => {
  await page.clock.install();
  await openVault(page, openApp);
  await expect(tiles(page)).toHaveCount(2);
  await page.clock.fastForward(35_000);
  await touch.tap(page.getByRole('heading', { name: 'Vault' }));
  await page.clock.fastForward(35_000);
  await expect(tiles(page)).toHaveCount(2);
  await page.clock.fastForward(26_000);
  await expect(locked(page)).toBeVisible({ timeout: 5000 });
});

test('is not idle while a video plays', async ({ page, openApp }) => {
  await page.clock.install();
  const video = { ...rows[0], path: 'Movies/clip.mp4', durationMs: 3000 };
  await openVault(page, openApp, { hidden: [video] });
  await page.getByTestId(`tile:${video.path}`).tap();
  await page.locator('video').evaluate((player) => ((player.loop = true), player.play()));
  for (let seconds = 0; seconds < 90; seconds += 10) {
    await page.clock.fastForward(10_000);
    await expect(page.locator('video')).toHaveJSProperty('paused', false);
  }
  await page
    .locator('video')
    .evaluate(
      (player) => new Promise((paused) => (player.addEventListener('pause', paused), player.pause())),
    );
  await expect(async () => {
    await page.clock.fastForward(61_000);
    await expect(locked(page)).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
});
