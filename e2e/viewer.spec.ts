import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import {
  button,
  expectViewing,
  MIDDLE,
  NOON,
  openViewer,
  photoRows,
  shownTile,
  viewerZoom,
} from './support/browsing';

const rows = photoRows(['DCIM/a.jpg', 'DCIM/b.jpg', 'DCIM/c.jpg', 'DCIM/d.jpg', 'DCIM/e.jpg']);
const LEFT = { x: 60, y: 450 };
const RIGHT = { x: 350, y: 450 };
const scaleOf = (page) => async () => (await viewerZoom(page)).scale;

test.describe('on the second of five photos', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ rows, query: { consent: 'allow' } });
    await openViewer(page, 'DCIM/b.jpg');
  });

  test('swipes turn the page, with only neighbours mounted, and stop at the end', async ({ page, touch }) => {
    await touch.drag(RIGHT, LEFT);
    await expectViewing(page, 'c.jpg');
    await expect(page.getByTestId('viewer-neighbour')).toHaveCount(2);
    await touch.drag(MIDDLE, { x: 166, y: 457 });
    await expectViewing(page, 'c.jpg');
    for (const name of ['b.jpg', 'a.jpg', 'a.jpg']) {
      await touch.drag(LEFT, RIGHT);
      await expectViewing(page, name);
    }
  });

  test('swipes in quick succession each count', async ({ page, touch }) => {
    for (let swipe = 0; swipe < 3; swipe++) await touch.drag(RIGHT, LEFT, { steps: 4, fling: true });
    await expectViewing(page, 'e.jpg');
  });

  test('a pinch zooms between 1× and 5×', async ({ page, touch }) => {
    await touch.pinch(MIDDLE, 100, 250);
    await expect.poll(scaleOf(page)).toBeGreaterThan(1.6);
    expect(await scaleOf(page)()).toBeLessThanOrEqual(2.5);
    await touch.pinch(MIDDLE, 40, 400);
    await expect.poll(scaleOf(page)).toBe(5);
    await touch.pinch(MIDDLE, 400, 30);
    await expectViewing(page, 'b.jpg');
  });

  test('at 2.5× a drag of 40 moves the photo 40, and a long one stops at its edge', async ({
    page,
    touch,
  }) => {
    await touch.doubleTap(MIDDLE);
    await expect.poll(scaleOf(page)).toBe(2.5);
    const { x, y } = await viewerZoom(page);
    await touch.drag(LEFT, { x: LEFT.x + 40, y: LEFT.y });
    await expect.poll(() => viewerZoom(page)).toEqual({ scale: 2.5, x: x + 40, y });

    await touch.drag({ x: 10, y: 100 }, { x: 400, y: 800 });
    const { width, height } = await page
      .getByTestId('viewer-page')
      .locator('img')
      .first()
      .evaluate((image) => ({ width: image.naturalWidth, height: image.naturalHeight }));
    const lowest = Math.round(Math.max(0, (412 * (height / width) * 2.5 - 915) / 2));
    await expect.poll(() => viewerZoom(page)).toEqual({ scale: 2.5, x: 309, y: lowest });
  });

  test('turning the phone fits the photo again', async ({ page, touch }) => {
    await touch.drag(RIGHT, LEFT);
    await expectViewing(page, 'c.jpg');
    await touch.doubleTap(RIGHT);
    await expect.poll(scaleOf(page)).toBe(2.5);
    await page.setViewportSize({ width: 915, height: 412 });
    await expectViewing(page, 'c.jpg');
  });

  test('a long pull down closes it, and a short one does not', async ({ page, touch }) => {
    await touch.drag(MIDDLE, { x: 206, y: 500 });
    await expectViewing(page, 'b.jpg');
    await touch.drag(MIDDLE, { x: 206, y: 750 });
    await expect(page.getByTestId('viewer')).toHaveCount(0);
  });

  test('a tap hides the bars and another shows them', async ({ page, touch }) => {
    await expect(page.getByRole('toolbar').getByRole('button')).toHaveText([
      /Share/,
      /Favourite/,
      /Details/,
      /Hide/,
      /Delete/,
    ]);
    await expectAccessible(page);
    await touch.tap(MIDDLE);
    await expect(button(page, 'Details')).toHaveCount(0);
    await touch.tap(MIDDLE);
    await expect(button(page, 'Details')).toBeVisible();
  });

  test('Back closes the details first, then the viewer', async ({ page }) => {
    await button(page, 'Details').tap();
    await expect(page.getByTestId('detail:filename')).toBeInViewport();
    await expectAccessible(page);
    await page.evaluate(() => window.standIn.back());
    await expect(page.getByTestId('detail:filename')).toHaveCount(0);
    await expectViewing(page, 'b.jpg');
    await page.evaluate(() => window.standIn.back());
    await expect(page.getByTestId('viewer')).toHaveCount(0);
  });

  test('a new photo leaves it on screen, and Delete removes it and moves on', async ({ page }) => {
    await page.evaluate(
      (takenAt) => window.standIn.add([{ path: 'DCIM/new.jpg', takenAt, modifiedAt: takenAt }]),
      NOON + 1,
    );
    await expect(page.getByText('3 of 6')).toBeVisible();
    await expectViewing(page, 'b.jpg');

    await button(page, 'Delete').tap();
    await expectViewing(page, 'c.jpg');
    const paths = await page.evaluate(() => window.standIn.rows().map(({ path }) => path));
    expect(paths.sort()).toEqual(['a', 'c', 'd', 'e', 'new'].map((name) => `DCIM/${name}.jpg`));
    await expect(page.getByText('Item no longer available')).toHaveCount(0);
  });

  test('it closes with a message when another app removes the photo, also after Favourite', async ({
    page,
  }) => {
    await expect(button(page, 'Favourite')).toHaveAttribute('aria-pressed', 'false');
    await button(page, 'Favourite').tap();
    await expect(button(page, 'Favourite')).toHaveAttribute('aria-pressed', 'true');
    await page.evaluate(() => window.standIn.remove(['DCIM/b.jpg']));
    await expect(page.getByText('Item no longer available')).toBeVisible();
    await expect(page.getByTestId('viewer')).toHaveCount(0);
  });
});

test('closing brings the tile of the last photo seen into view', async ({ page, openApp, touch }) => {
  const many = photoRows(Array.from({ length: 30 }, (_, n) => `DCIM/${n}.jpg`));
  await openApp({ rows: many, settings: { columns: 2 } });
  await openViewer(page, 'DCIM/5.jpg');
  for (let next = 6; next <= 11; next++) {
    await touch.drag(RIGHT, LEFT, { steps: 4 });
    await expectViewing(page, `${next}.jpg`);
  }
  await button(page, 'Back').tap();
  await expect(shownTile(page, 'DCIM/11.jpg')).toBeInViewport({ ratio: 0.9 });
});

test('a photo that cannot be decoded says so', async ({ page, openApp }) => {
  await openApp({ rows: photoRows(['DCIM/a.jpg'], { corrupt: true }) });
  await openViewer(page, 'DCIM/a.jpg');
  await expect(page.getByText("Can't show this photo")).toBeVisible();
});

test('without location access the details say "Location unavailable"', async ({ page, openApp }) => {
  await openApp({
    rows: photoRows(['DCIM/a.jpg'], { latitude: 1, longitude: 2 }),
    query: { location: 'refused' },
  });
  await openViewer(page, 'DCIM/a.jpg');
  await button(page, 'Details').tap();
  await expect(page.getByTestId('detail:location')).toHaveText('Location unavailable');
});
