import { defineConfig } from '@playwright/test';

import { PHONE_SCREEN } from './e2e/support/phoneScreen';
import { ensureBrowser } from './preview/ensureBrowser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env['CI']),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_SCREEN,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: ensureBrowser() },
  },
});
