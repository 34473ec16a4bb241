import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { Command } from 'commander';
import sharp, { type OverlayOptions } from 'sharp';

import { PHONE_SCREEN } from '../e2e/support/phoneScreen';
import { Touch } from '../e2e/support/Touch';
import { ensureBrowser } from '../preview/ensureBrowser';
import { startPreview } from '../preview/startPreview';

const ITEMS = 3000;
const GAP = 24;
const SETTLE_MS = 1500;

const [folder] = new Command('npm run screenshots --')
  .description('Takes the README’s screenshots, over the photos in a folder.')
  .argument('<folder>')
  .parse().args;

/** Each step leads to the next picture. */
const steps: ((page: Page, touch: Touch) => Promise<unknown>)[] = [
  (page) => page.getByTestId('pinned-header').waitFor(),
  async (page, touch) => {
    await page.getByRole('radio', { name: 'Month' }).tap();
    await page.getByRole('button', { name: 'Masonry' }).tap();
    await touch.drag({ x: 200, y: 600 }, { x: 200, y: 400 });
    await touch.down(page.getByTestId('scrubber'));
    await touch.move({ x: 390, y: 420 });
  },
  async (page, touch) => {
    await touch.up();
    await page.getByRole('button', { name: 'Square grid' }).tap();
    await page.waitForTimeout(SETTLE_MS);
    await touch.longPressDrag({ x: 200, y: 330 }, { x: 340, y: 470 });
  },
  async (page) => {
    await page.getByRole('button', { name: 'Cancel selection' }).tap();
    await page.getByRole('tab', { name: 'Albums' }).tap();
  },
];

async function main(): Promise<void> {
  const preview = await startPreview({ folder: folder!, items: ITEMS, report: console.log });
  const browser = await chromium.launch({ executablePath: ensureBrowser() });
  const { width, height } = PHONE_SCREEN.viewport;

  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await browser.newPage({ ...PHONE_SCREEN, colorScheme });
    const touch = new Touch(await page.context().newCDPSession(page));
    await page.goto(preview.url);
    const shots: OverlayOptions[] = [];
    for (const step of steps) {
      await step(page, touch);
      await page.waitForTimeout(SETTLE_MS);
      shots.push({ input: await page.screenshot(), left: GAP + shots.length * (width + GAP), top: GAP });
    }
    const sheet = { width: GAP + steps.length * (width + GAP), height: height + 2 * GAP };
    await sharp({ create: { ...sheet, channels: 3, background: '#8A8A80' } })
      .composite(shots)
      .jpeg({ quality: 82 })
      .toFile(path.join(__dirname, `screenshots-${colorScheme}.jpg`));
  }
  await browser.close();
  await preview.close();
}

void main();
