import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { indexFolder } from '../../preview/library/indexFolder';
import { renderPhoto } from '../../preview/pictures/render';
import { expect, test } from '../support/app';
import { sharedMedia } from '../support/sharedMedia';

const folder = sharedMedia('phone');
const expectedFile = sharedMedia('phone-expected.json');
const expected = expectedFile ? JSON.parse(readFileSync(expectedFile, 'utf8')) : [];

test.skip(!folder || !expectedFile, 'The public test files are not beside the project');

const snapshot = () =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => {
    const stats = statSync(path.join(folder, name));
    const bytes = stats.isFile() ? readFileSync(path.join(folder, name)) : '';
    return [name, stats.mtimeMs, createHash('sha256').update(bytes).digest('hex')];
  });

const takenAtOf = ({ takenUtc, takenLocal, offset }) =>
  takenUtc ? Date.parse(takenUtc) : offset ? Date.parse(takenLocal + offset) : null;

const DATES_IN_NAMES = {
  'IMG-20230311-WA0002.jpg': '2023-03-11',
  'IMG-20230312-WA0000.jpg': '2023-03-12',
  'IMG_20240612.jpg': '2024-06-12',
  'Screenshot_20151011-144144.avif': '2015-10-11',
};

/** The page's time zone is UTC. */
function headerOf(file) {
  const time =
    takenAtOf(file) ??
    (file.takenLocal && `${file.takenLocal}Z`) ??
    DATES_IN_NAMES[path.basename(file.path)] ??
    statSync(path.join(folder, file.path)).mtimeMs;
  return new Date(time).toUTCString().replace(/^(\w+), 0?(\d+ \w+ \d+).*/, '$1 $2');
}

test('the index of 45 real files agrees with their known values', async () => {
  const { rows } = await indexFolder(folder, () => undefined);

  expect(rows).toHaveLength(45);
  for (const file of expected) {
    const row = rows.find((other) => other.path === file.path);
    const near = (degrees) => (degrees === null ? null : expect.closeTo(degrees, 3));
    expect({ exifDate: null, durationMs: null, latitude: null, longitude: null, ...row }).toMatchObject({
      path: file.path,
      mediaType: file.mediaType,
      width: file.width,
      height: file.height,
      sizeBytes: file.sizeBytes,
      durationMs: file.durationMs,
      takenAt: takenAtOf(file),
      exifDate: file.takenLocal,
      latitude: near(file.latitude),
      longitude: near(file.longitude),
    });
  }
});

test('all eight EXIF orientations of one photo come out the same way up', async () => {
  const pixelsOf = async (orientation) => {
    const { bytes } = await renderPhoto(
      path.join(folder, `DCIM/Camera/Landscape_${orientation}.jpg`),
      'thumbnail',
    );
    return sharp(bytes).resize(12, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
  };
  const upright = await pixelsOf(1);
  for (const orientation of [2, 3, 4, 5, 6, 7, 8]) {
    const pixels = await pixelsOf(orientation);
    const distance =
      pixels.reduce((sum, value, at) => sum + Math.abs(value - upright[at]), 0) / pixels.length;
    expect(distance, `orientation ${orientation}`).toBeLessThan(5);
  }
});

test('the timeline shows all 45, with upright pictures, under the right headers', async ({
  page,
  openApp,
}) => {
  const before = snapshot();
  // Tall enough to hold the whole library at once.
  await page.setViewportSize({ width: 412, height: 5000 });
  await openApp({ folder, settings: { columns: 5 } });

  const shown = () =>
    page.evaluate(() => {
      const top = (element) => element.getBoundingClientRect().top;
      const headers = [...document.querySelectorAll('[data-testid="section-header"]')].sort(
        (a, b) => top(b) - top(a),
      );
      return Object.fromEntries(
        [...document.querySelectorAll('[data-testid^="tile:"]')].map((tile) => {
          const picture = tile.querySelector('img');
          return [
            tile.getAttribute('data-testid').slice('tile:'.length),
            {
              header: headers.find((header) => top(header) < top(tile))?.querySelector('[role=heading]')
                .textContent,
              shape:
                picture?.naturalWidth > 1 ? Math.log(picture.naturalWidth / picture.naturalHeight) : null,
            },
          ];
        }),
      );
    });
  const wanted = expected.map((file) => [
    file.path,
    { header: headerOf(file), shape: expect.closeTo(Math.log(file.width / file.height), 1) },
  ]);
  await expect.poll(shown, { timeout: 60_000 }).toEqual(Object.fromEntries(wanted));
  expect(snapshot()).toEqual(before);
});
