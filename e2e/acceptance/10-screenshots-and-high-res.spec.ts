import { expect, test } from '../support/app';
import { button, readGrid } from '../support/grid';

const row = (path, width, height, day) => ({ path, width, height, modifiedAt: Date.UTC(2024, 5, day, 12) });

test('Check 10: Screenshots and High-res together show only screenshots of 12 MP or more', async ({
  page,
  openApp,
}) => {
  await openApp({
    rows: [
      row('Pictures/Screenshots/exactly.png', 4000, 3000, 9),
      row('Pictures/Screenshots/under.png', 3999, 3000, 8),
      row('DCIM/screenshots/old/over.png', 6000, 4000, 7),
      row('Pictures/Screenshots/unknown.png', null, null, 7),
      row('DCIM/Camera/large.jpg', 6000, 4000, 7),
    ],
  });
  await button(page, 'Screenshots').tap();
  await button(page, 'High-res').tap();
  await expect
    .poll(async () => (await readGrid(page)).tiles.map(({ path }) => path))
    .toEqual(['Pictures/Screenshots/exactly.png', 'DCIM/screenshots/old/over.png']);
});
