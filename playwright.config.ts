import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromium';

export default defineConfig({
  testDir: '__tests__/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './__tests__/e2e/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // Set by globalSetup, before each worker loads this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    trace: 'retain-on-failure',
  },
});
