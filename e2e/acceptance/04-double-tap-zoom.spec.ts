import { expect, test } from '../support/app';
import { openViewer, photoRows, viewerZoom } from '../support/browsing';

test('Check 04: a double tap zooms to 2.5× on the tap, and a second returns to 1×', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ rows: photoRows(['DCIM/a.jpg']) });
  await openViewer(page, 'DCIM/a.jpg');

  // 100 right of the middle becomes 250, so the photo moves 150 left to keep that spot under the finger.
  await touch.doubleTap({ x: 306, y: 457.5 });
  await expect.poll(() => viewerZoom(page)).toMatchObject({ scale: 2.5, x: -150 });

  await touch.doubleTap({ x: 100, y: 300 });
  await expect.poll(() => viewerZoom(page)).toEqual({ scale: 1, x: 0, y: 0 });
});
