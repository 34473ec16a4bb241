import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { button, expectViewing, MIDDLE, openViewer, photoRows, shownTile } from './support/browsing';

const rows = photoRows(['Movies/a.mp4', 'Movies/b.mp4', 'Movies/c.jpg']);
const videoOf = (page) => page.getByTestId('viewer').locator('video');

/** The sample clip is short. Looping keeps it playing for as long as a test needs. */
async function keepPlaying(page) {
  await videoOf(page).evaluate((video) => Object.assign(video, { loop: true }).play());
}

test.describe('on a video', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ rows });
    await shownTile(page, 'Movies/a.mp4').tap();
    await expect(videoOf(page)).not.toHaveJSProperty('currentTime', 0);
  });

  test('it plays to its end, then plays again, pauses, seeks and mutes', async ({ page, touch }) => {
    await expect(videoOf(page)).toHaveJSProperty('ended', true);
    const duration = await videoOf(page).evaluate((video) => video.duration);
    await expect(page.getByTestId('total-time')).toHaveText(`0:0${Math.round(duration)}`);
    await expect(page.getByTestId('elapsed-time')).toHaveText(`0:0${Math.round(duration)}`);
    await expectAccessible(page);

    await button(page, 'Mute').tap();
    await expect(videoOf(page)).toHaveJSProperty('muted', true);
    await button(page, 'Unmute').tap();
    await expect(videoOf(page)).toHaveJSProperty('muted', false);

    const bar = await page.getByRole('slider', { name: 'Seek' }).boundingBox();
    const along = (share) => ({ x: bar.x + bar.width * share, y: bar.y + bar.height / 2 });
    await touch.drag(along(0.9), along(0.25));
    await expect
      .poll(() => videoOf(page).evaluate((video) => video.currentTime / video.duration))
      .toBeCloseTo(0.25, 1);

    await videoOf(page).evaluate((video) => Object.assign(video, { loop: true }));
    await button(page, 'Play').tap();
    await expect(videoOf(page)).toHaveJSProperty('paused', false);
    await button(page, 'Pause').tap();
    await expect(videoOf(page)).toHaveJSProperty('paused', true);
  });

  test('the bars give way while it plays, and it stops when the app is left', async ({ page, touch }) => {
    await keepPlaying(page);
    await expect(button(page, 'Details')).toHaveCount(0);
    await touch.tap(MIDDLE);
    await expect(button(page, 'Pause')).toBeVisible();
    await page.evaluate(() => window.standIn.setInFront(false));
    await expect(videoOf(page)).toHaveJSProperty('paused', true);
    await page.evaluate(() => window.standIn.setInFront(true));
    await expect(button(page, 'Play')).toBeVisible();
  });

  test('it stops when its page is left, and only one player is live', async ({ page, touch }) => {
    await keepPlaying(page);
    const first = await videoOf(page).elementHandle();
    await touch.drag({ x: 350, y: 450 }, { x: 60, y: 450 });
    await expect.poll(() => first.evaluate((video) => video.paused)).toBe(true);
    await expect(videoOf(page)).not.toHaveJSProperty('currentTime', 0);
    await touch.drag({ x: 350, y: 450 }, { x: 60, y: 450 });
    await expectViewing(page, 'c.jpg');
    await expect(videoOf(page)).toHaveCount(0);
  });
});

test('a video that cannot be played says so', async ({ page, openApp }) => {
  await openApp({ rows: photoRows(['Movies/a.mp4'], { corrupt: true }) });
  await openViewer(page, 'Movies/a.mp4');
  await expect(page.getByText("Can't play this video")).toBeVisible();
  await expect(button(page, 'Play')).toHaveCount(0);
});
