import { readFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'date-fns/format';
import prettyBytes from 'pretty-bytes';

import { expect, test } from './support/app';
import { button, openTab, shownTile } from './support/browsing';
import { sharedMedia } from './support/sharedMedia';

const folder = sharedMedia('phone');

async function expectShown(page, { mediaType, width, height }) {
  const media = page.getByTestId('viewer-page').locator(mediaType === 'video' ? 'video' : 'img');
  if (mediaType === 'video') await expect(media).toHaveJSProperty('ended', true, { timeout: 60_000 });
  // The still has gone once the photo itself has loaded.
  await expect(media).toHaveCount(1);
  const shape = () =>
    media.evaluate(
      (shown) => (shown.naturalWidth ?? shown.videoWidth) / (shown.naturalHeight ?? shown.videoHeight),
    );
  await expect.poll(shape).toBeCloseTo(width / height, 1);
}

async function expectDetails(page, file) {
  const detail = (name) => page.getByTestId(`detail:${name}`);
  await expect(detail('size')).toBeInViewport();
  await expect(detail('filename')).toHaveText(path.posix.basename(file.path));
  await expect(detail('folder')).toHaveText(path.posix.dirname(file.path));
  await expect(detail('dimensions')).toHaveText(`${file.width} × ${file.height}`);
  await expect(detail('size')).toHaveText(prettyBytes(file.sizeBytes));

  // The browser's clock is in UTC.
  const taken = file.takenUtc ?? (file.takenLocal && file.takenLocal + (file.offset ?? 'Z'));
  if (taken) {
    const wallClock = new Date(taken).toISOString().slice(0, -1);
    await expect(detail('date')).toHaveText(format(wallClock, 'EEE d MMM yyyy, HH:mm'));
  }
  if (file.mediaType === 'video') {
    await expect(detail('duration')).toHaveText(format(Math.round(file.durationMs / 1000) * 1000, '0:ss'));
  }
  if (file.latitude === null) return expect(detail('location')).toHaveCount(0);
  const [latitude, longitude] = (await detail('location').innerText()).split(', ').map(Number);
  expect(latitude).toBeCloseTo(file.latitude, 4);
  expect(longitude).toBeCloseTo(file.longitude, 4);
}

test('every real file opens upright or plays, and its details are right', async ({ page, openApp }) => {
  test.skip(!folder, 'The public test files are not beside the project');
  test.setTimeout(600_000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp({ folder });
  await openTab(page, 'Search');

  for (const file of JSON.parse(readFileSync(`${folder}-expected.json`, 'utf8'))) {
    await test.step(file.path, async () => {
      await page.getByTestId('search-field').fill(path.posix.basename(file.path));
      await expect(page.getByTestId('viewer')).toHaveCount(0);
      await shownTile(page, file.path).tap();
      await expectShown(page, file);
      await button(page, 'Details').tap();
      await expectDetails(page, file);
      await page.evaluate(() => window.standIn.back());
      await button(page, 'Back').tap();
    });
  }
});
