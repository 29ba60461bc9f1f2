import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/make-camera-feed.ts',
  // A browser drawing video with no GPU keeps two cores busy by itself.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // Touches and live capture run in real time. A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    permissions: ['camera', 'microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
