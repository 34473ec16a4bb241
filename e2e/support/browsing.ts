import { expect, type Page } from '@playwright/test';

import { button } from './button';

export { button };

export const NOON = Date.UTC(2024, 5, 12, 12);
export const MIDDLE = { x: 206, y: 457.5 };

/** Portrait photos, newest first, a minute apart. */
export const photoRows = (paths: string[], fields = {}) =>
  paths.map((path, age) => ({
    path,
    width: 3000,
    height: 4000,
    takenAt: NOON - age * 60_000,
    modifiedAt: NOON,
    ...fields,
  }));

/** Screens under the one that is showing keep their tiles, but hide them from roles. */
export const shownTiles = (page: Page) => page.getByRole('button').and(page.getByTestId(/^tile:/));
export const shownTile = (page: Page, path: string) => shownTiles(page).and(page.getByTestId(`tile:${path}`));
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

export async function expectTiles(page: Page, paths: string[]): Promise<void> {
  const ids = () =>
    shownTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.dataset['testid']).sort());
  await expect.poll(ids).toEqual(paths.map((path) => `tile:${path}`).sort());
}

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await button(page, 'Settings').tap();
}

export async function openViewer(page: Page, path: string): Promise<void> {
  await shownTile(page, path).tap();
  await expectViewing(page, path.split('/').pop()!);
}

/** The viewer shows that file, and has come to rest at 1×. */
export async function expectViewing(page: Page, filename: string): Promise<void> {
  await expect(page.getByTestId('viewer').getByText(filename, { exact: true })).toBeVisible();
  await expect.poll(() => viewerZoom(page)).toEqual({ scale: 1, x: 0, y: 0 });
}

/** How the page on screen is scaled, and how far its middle is from the screen's. */
export const viewerZoom = (page: Page) =>
  page.getByTestId('viewer-page').evaluate((element) => {
    const { a, e, f } = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: Math.round(a * 1000) / 1000, x: Math.round(e) + 0, y: Math.round(f) + 0 };
  });
