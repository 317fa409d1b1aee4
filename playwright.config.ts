import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/support/chromium';
import { APP_URL } from './test/browser/support/urls';
import { listWebServers } from './test/browser/support/webServers';

export default defineConfig({
  testDir: 'test/browser',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
  },
  // Minifying would double the build time.
  webServer: listWebServers({ isMinified: false }),
});
