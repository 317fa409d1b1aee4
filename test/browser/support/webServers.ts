import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { API_URL, APP_URL } from './urls';

const SERVER_OPTIONS = { timeout: 600_000, cwd: path.resolve(__dirname, '../../..') };

/** The backend and a release-mode web build. With APP_URL set, servers that are already running are used instead. */
export function listWebServers({ isMinified }: { isMinified: boolean }): PlaywrightTestConfig['webServer'] {
  if (process.env.APP_URL) return [];

  const exportCommand = `expo export --platform web ${isMinified ? '' : '--no-minify'} --output-dir dist dev`;
  return [
    {
      ...SERVER_OPTIONS,
      command: 'tsx test/browser/support/startBackend.ts',
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      ...SERVER_OPTIONS,
      command: `${exportCommand} && sirv dev/dist --single --quiet --port ${new URL(APP_URL).port}`,
      url: APP_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ];
}
