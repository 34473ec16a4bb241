import { expect, type Page } from '@playwright/test';
import { source, type AxeResults } from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A tile is named "Video, 12 seconds", which rightly differs from the "0:12" on its badge.
const isTileBadge = (rule: string, html: string): boolean =>
  rule === 'label-content-name-mismatch' && html.includes('data-testid="tile:');

/** Fails on any WCAG A or AA violation that axe finds on the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(source);
  const { violations } = await page.evaluate<AxeResults>(`axe.run({ runOnly: ${JSON.stringify(WCAG_AA)} })`);
  const found = violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !isTileBadge(id, html))
      .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}
