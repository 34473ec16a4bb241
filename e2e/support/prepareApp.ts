import type { Page } from '@playwright/test';

import type { LibraryRow } from '@/device/standIn/libraryRow';
import type { Settings } from '@/models/settings';

export interface AppSetup {
  /** The stand-in's switches, such as `{ consent: 'allow' }`. */
  query?: Record<string, string | number>;
  /** In the app's own storage before it starts, by path: a text, or a copy of a row's file. */
  files?: Record<string, string | LibraryRow>;
  /** Stored before the first start. What the app stores later survives a reload. */
  settings?: Partial<Settings>;
}

/** Readies a page for the app, and returns the address to open. */
export async function prepareApp(
  page: Page,
  url: string,
  { query = {}, files, settings }: AppSetup,
): Promise<string> {
  const address = new URL(url);
  for (const [name, value] of Object.entries(query)) address.searchParams.set(name, String(value));
  await page.addInitScript(
    (seed) => {
      if (location.origin !== seed.origin) return;
      if (seed.files) Object.assign(window, { standInFiles: JSON.parse(seed.files) });
      if (seed.settings && !localStorage.getItem('settings')) localStorage.setItem('settings', seed.settings);
    },
    {
      origin: address.origin,
      files: files && JSON.stringify(files),
      settings: settings && JSON.stringify({ version: 1, ...settings }),
    },
  );
  return address.href;
}
