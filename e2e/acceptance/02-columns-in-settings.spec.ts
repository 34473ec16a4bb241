import { expect, test } from '../support/app';
import { button, openSettings, openTab, photoRows, shownTiles } from '../support/browsing';

test('Check 02: five columns chosen in Settings give rows of five, and six cannot be chosen', async ({
  page,
  openApp,
}) => {
  const tilesInFirstRow = () =>
    shownTiles(page).evaluateAll((tiles) => {
      const tops = tiles.map((tile) => tile.getBoundingClientRect().top);
      return tops.filter((top) => top === Math.min(...tops)).length;
    });
  await openApp({ rows: photoRows(Array.from({ length: 12 }, (_, n) => `DCIM/${n}.jpg`)) });
  await expect.poll(tilesInFirstRow).toBe(3);

  await openSettings(page);
  const choices = page.getByRole('radiogroup', { name: 'Columns' }).getByRole('radio');
  await expect(choices).toHaveText(['2', '3', '4', '5']);
  await choices.last().tap();
  await button(page, 'Back').tap();
  await openTab(page, 'Timeline');
  await expect.poll(tilesInFirstRow).toBe(5);
});
