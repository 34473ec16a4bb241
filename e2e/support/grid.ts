import { expect, type Page } from '@playwright/test';

export { button } from './button';

export const grid = (page: Page) => page.getByTestId('grid').filter({ visible: true });
export const tile = (page: Page, path: string) => page.getByTestId(`tile:${path}`).filter({ visible: true });
export const pinnedHeader = (page: Page) => page.getByTestId('pinned-header').filter({ visible: true });

/** What the grid shows now. Positions count from the grid's top left; `tiles` are those in view, in reading order. */
export const readGrid = (page: Page) =>
  grid(page).evaluate((scroller) => {
    const frame = scroller.getBoundingClientRect();
    const describe = (element: Element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const [title, count] = (element as HTMLElement).innerText.split('\n').filter((line) => /\d/.test(line));
      return { x: x - frame.x, y: y - frame.y, width, height, title, count };
    };
    const pinnedElement = [...document.querySelectorAll('[data-testid="pinned-header"]')].find((element) =>
      element.checkVisibility(),
    );
    const pinned = pinnedElement && describe(pinnedElement);
    const inView = (selector: string, top: number) =>
      [...scroller.querySelectorAll<HTMLElement>(selector)]
        .map((element) => ({
          ...describe(element),
          path: element.dataset.testid.slice('tile:'.length),
          label: element.ariaLabel,
          hasPicture: Boolean(element.querySelector('img[src]')),
        }))
        .filter(({ y, height }) => y + height > top && y < frame.height)
        .sort((a, b) => a.y - b.y || a.x - b.x);
    return {
      top: frame.y,
      height: frame.height,
      offset: scroller.scrollTop,
      contentHeight: scroller.scrollHeight,
      mounted: scroller.querySelectorAll('[data-testid^="tile:"]').length,
      pinned,
      headers: inView('[data-testid="section-header"]', 0),
      tiles: inView('[data-testid^="tile:"]', pinned?.height ?? 0),
    };
  });

export const nextFrames = (page: Page, count = 4) =>
  page.evaluate(async (frames) => {
    for (let frame = 0; frame < frames; frame++)
      await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
  }, count);

/** The grid, once it has stopped changing. */
export async function settledGrid(page: Page) {
  let before;
  for (let tries = 0; tries < 200; tries++) {
    await nextFrames(page);
    const now = await readGrid(page);
    if (JSON.stringify(now) === JSON.stringify(before)) return now;
    before = now;
  }
  throw new Error('The grid never came to rest');
}

export async function scrollGrid(page: Page, offset: number) {
  await grid(page).evaluate((scroller, top) => void (scroller.scrollTop = top), offset);
  return settledGrid(page);
}

/** The first page shows before the rest of the library, which makes the list this tall or taller. */
export const waitForHeight = (page: Page, height: number) =>
  expect
    .poll(() => grid(page).evaluate((scroller) => scroller.scrollHeight), { timeout: 60_000 })
    .toBeGreaterThan(height);

/** The first tile that the pinned header does not cover. */
export const firstWholeTile = ({ tiles, pinned }) => tiles.find(({ y }) => y >= pinned.height - 1);

export const columnsOf = ({ tiles }) => Math.round(412 / (tiles[0].width + 7));

export const DAY_MS = 86_400_000;
const SHAPES = [
  [4000, 3000],
  [3000, 4000],
  [1080, 2400],
  [1920, 1080],
  [6000, 1500],
  [2000, 2000],
  [900, 3600],
];

/** Rows named `DCIM/Camera/0.jpg` and up, newest first from June 2024, `perDay` on every `everyDays`th day. */
export const numberedRows = (count: number, { perDay = 7, everyDays = 3 } = {}) =>
  Array.from({ length: count }, (_, index) => {
    const takenAt =
      Date.UTC(2024, 5, 28, 12) - Math.floor(index / perDay) * everyDays * DAY_MS - (index % perDay) * 1000;
    const [width, height] = SHAPES[(index * 5 + (index >> 3)) % SHAPES.length];
    return { path: numbered(index), takenAt, modifiedAt: takenAt, width, height };
  });

export const numbered = (index: number) => `DCIM/Camera/${index}.jpg`;
