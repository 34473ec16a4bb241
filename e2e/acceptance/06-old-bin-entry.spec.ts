import { expect, test } from '../support/app';
import { cameraRows, cameraTile, openShelf, shelvedFiles } from '../support/shelves';

test('Check 06: a bin entry that is 100 days old is still there', async ({ page, openApp }) => {
  await page.clock.install({ time: new Date(2025, 3, 11, 12) });
  await openApp({ rows: [], files: shelvedFiles('bin', cameraRows(1), new Date(2025, 0, 1, 12).getTime()) });
  await openShelf(page, 'Recycle bin');
  await expect(cameraTile(page, 0)).toContainText('1 Jan 2025');
});
