import { test as base, expect } from '@playwright/test';

import type { LibraryChoice } from '../../preview/library/chooseLibrary';
import { startPreview, type Preview } from '../../preview/startPreview';

import { prepareApp, type AppSetup } from './prepareApp';
import { Touch } from './Touch';

interface Fixtures {
  /** Opens the app on a preview server of the test's own. With no library given, it shows the sample. */
  openApp: (options?: LibraryChoice & AppSetup) => Promise<void>;
  touch: Touch;
  /** Page errors, console errors and requests to anywhere but the preview. Any left here fail the test. */
  faults: string[];
}

export const test = base.extend<Fixtures>({
  faults: async ({ page }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`Page error: ${error.stack ?? error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error')
        faults.push(`Console error: ${message.text()} (${message.location().url})`);
    });
    await provide(faults);
    expect(faults).toEqual([]);
  },

  openApp: async ({ page, context, faults }, provide) => {
    const previews: Preview[] = [];
    const isForeign = (url: URL) => !previews.some((preview) => url.href.startsWith(preview.url));
    await context.route(isForeign, (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`));

    await provide(async (options = {}) => {
      const preview = await startPreview({ ...options, webRoot: process.env['GALLERY_WEB_ROOT'] });
      previews.push(preview);
      await page.goto(await prepareApp(page, preview.url, options));
      await page.locator('#root :is([role], [data-testid])').first().waitFor({ state: 'attached' });
    });

    // Stopping a server under a live page would make that page log failed requests.
    page.removeAllListeners('console').removeAllListeners('pageerror');
    await Promise.all(previews.map((preview) => preview.close()));
  },

  touch: async ({ page, context }, provide) => provide(new Touch(await context.newCDPSession(page))),
});

export { expect };
