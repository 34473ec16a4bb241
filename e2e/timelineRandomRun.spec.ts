import * as fc from 'fast-check';

import { expect, test } from './support/app';
import {
  button,
  DAY_MS,
  grid,
  numberedRows,
  pinnedHeader,
  readGrid,
  scrollGrid,
  waitForHeight,
} from './support/grid';

const rows = numberedRows(5000, { perDay: 11, everyDays: 2 }).map((row, index) => ({
  ...row,
  ...(index % 13 === 0 && { mediaType: 'video', durationMs: 9000 }),
  ...(index % 9 === 0 && { path: `Pictures/Screenshots/${index}.png` }),
}));

/** Each step gets two seeded shares, from 0 to 1. */
const steps = {
  drag: ({ touch }, a) => touch.drag({ x: 150, y: 480 }, { x: 150, y: 180 + a * 600 }, { steps: 4 }),
  fling: ({ touch }, a) =>
    touch.drag({ x: 150, y: 480 }, { x: 150, y: a < 0.5 ? 160 : 800 }, { steps: 3, fling: true }),
  leap: ({ page }, a) =>
    grid(page).evaluate((list, share) => (list.scrollTop = share * list.scrollHeight), a),
  pinch: ({ touch }, a, b) => touch.pinch({ x: 190, y: 200 + b * 500 }, 160, 80 + a * 200),
  regroup: ({ page }, a) => page.getByRole('radio', { name: a < 0.5 ? 'Day' : 'Month' }).tap(),
  relayout: ({ page }) => button(page, /Masonry|Square grid/).tap(),
  chip: ({ page }, a) =>
    button(page, ['Photos', 'Videos', 'Screenshots', 'High-res'][Math.floor(a * 4)]).tap(),
  add: ({ page }, a, b) =>
    page.evaluate((row) => window.standIn.add([row]), {
      path: `DCIM/added-${a}-${b}.jpg`,
      modifiedAt: rows[Math.floor(a * rows.length)].takenAt + DAY_MS,
    }),
  removeInView: async ({ page }, a) => {
    const { tiles } = await readGrid(page);
    await page.evaluate(
      (paths) => window.standIn.remove(paths),
      tiles.slice(0, a * 30).map(({ path }) => path),
    );
  },
  scrub: async ({ page, touch }, a) => {
    await scrollGrid(page, (await readGrid(page)).offset + 5);
    const handle = await page
      .getByTestId('scrubber')
      .evaluateAll((found) => found[0]?.getBoundingClientRect().y);
    if (handle) await touch.drag({ x: 395, y: handle + 26 }, { x: 395, y: 170 + a * 640 }, { steps: 4 });
  },
  jump: async ({ page }, a) => {
    await pinnedHeader(page).getByRole('button').dispatchEvent('click');
    const months = page.getByRole('dialog').getByRole('button', { name: /items?$/ });
    await months.first().waitFor();
    await months.nth(Math.floor(a * (await months.count()))).dispatchEvent('click');
  },
};

/** What is wrong with the screen, if anything. */
function flawsOf({ tiles, headers, pinned, height, offset, contentHeight, mounted }) {
  if (!pinned || tiles.length === 0) return ['nothing is drawn'];
  const flaws = [];
  const END_ROOM = 88;
  let filledTo = pinned.height;
  for (const box of [...tiles, ...headers].sort((a, b) => a.y - b.y)) {
    if (box.y > filledTo + 8) flaws.push(`blank at ${filledTo}`);
    filledTo = Math.max(filledTo, box.y + box.height);
  }
  if (filledTo + 8 < Math.min(height, contentHeight - offset - END_ROOM))
    flaws.push(`blank from ${filledTo}`);

  const next = headers.find(({ y }) => y > 1);
  if (Math.abs(pinned.y - Math.min(0, (next?.y ?? Infinity) - pinned.height)) > 1)
    flaws.push('the pinned header is astray');
  for (const { y, label, path, hasPicture } of tiles) {
    const { title } = headers.findLast((header) => header.y > 1 && header.y < y) ?? pinned;
    if (!label?.includes(title.replace(/^(\w{3})\w* (\d{4})$/, '$1 $2')))
      flaws.push(`${label} is under ${title}`);
    if (!hasPicture) flaws.push(`${path} has no picture`);
  }
  const screenful = ((412 / tiles[0].width) * height) / Math.min(...tiles.map((tile) => tile.height));
  if (mounted > 4 * screenful + 12) flaws.push(`${mounted} tiles are mounted`);
  return flaws;
}

for (const seed of [1, 2]) {
  test(`random run ${seed} never shows an error, a blank or a wrong header`, async ({
    page,
    openApp,
    touch,
  }) => {
    test.slow();
    await openApp({ rows });
    await waitForHeight(page, 200_000);
    const share = fc.noBias(fc.nat(999)).map((thousandths) => thousandths / 1000);
    const step = fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(steps))), share, share);
    for (const [name, a, b] of fc.sample(step, { seed, numRuns: 60 })) {
      await test.step(`${name} ${a} ${b}`, async () => {
        await steps[name]({ page, touch }, a, b);
        await expect.poll(async () => flawsOf(await readGrid(page))).toEqual([]);
      });
    }
  });
}
