import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/support/chromium';
import { API_URL, APP_URL } from './test/browser/support/urls';

const SERVER_START_TIMEOUT_MS = 600_000;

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
  // With APP_URL set, the tests run against servers that are already running, such as those of `npm run dev`.
  webServer: process.env.APP_URL
    ? []
    : [
        {
          command: 'tsx test/browser/support/startBackend.ts',
          url: `${API_URL}/health`,
          timeout: SERVER_START_TIMEOUT_MS,
          cwd: __dirname,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        },
        {
          command: `expo export --platform web --output-dir dist dev && sirv dev/dist --single --quiet --port ${new URL(APP_URL).port}`,
          url: APP_URL,
          timeout: SERVER_START_TIMEOUT_MS,
          cwd: __dirname,
          env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        },
      ],
});
