import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

import { formatStartupError } from '@/server/lifecycle';
import type { Environment, Settings } from '@/server/settings';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { loadEnvironment } from './server/environment';
import { parseDevSettings, prepareDatabase, startDevServer } from './server/startDevServer';
import { startStatusServer } from './server/statusRoutes';

const DATABASE_RETRY_INTERVAL_MS = 3000;

const EXPO_DEFAULTS: Environment = {
  // Expo must start without a network, so it makes no API call, sends no telemetry and downloads no debugger.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function startExpo(environment: Environment): ChildProcess {
  const { APP_PORT = '8081', DISPLAY, WAYLAND_DISPLAY } = environment;
  console.log(`App (browser): http://localhost:${APP_PORT}`);
  console.log('Phones use a development build (expo-dev-client). Expo Go cannot run this app.');

  const hasDisplay = process.platform !== 'linux' || Boolean(DISPLAY ?? WAYLAND_DISPLAY);
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Expo inherits the terminal, so that its keyboard commands work.
  return spawn(process.execPath, [cliPath, 'start', 'dev', '--web', '--port', APP_PORT, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...EXPO_DEFAULTS, BROWSER: hasDisplay ? undefined : 'none', ...environment },
  });
}

/** Returns the reason why PostgreSQL cannot be used, or undefined if it can. */
function findDatabaseError(settings: Settings): Promise<string | undefined> {
  return prepareDatabase(settings).then(() => undefined, formatStartupError);
}

/** Serves the reason at /dev/status for as long as PostgreSQL is unavailable. */
async function waitForDatabase(settings: Settings): Promise<void> {
  let message = await findDatabaseError(settings);
  while (message !== undefined) {
    const reportedMessage = message;
    console.error(`\n${message}\nThe app still runs, without sign-in, sync and smart entry.\n`);
    const statusServer = await startStatusServer(settings, message);
    while (message === reportedMessage) {
      await setTimeout(DATABASE_RETRY_INTERVAL_MS);
      message = await findDatabaseError(settings);
    }
    await statusServer.close();
  }
}

async function startDevelopment(): Promise<void> {
  const environment = loadEnvironment();
  const expo = startExpo(environment);
  let devServer: FastifyInstance | undefined;

  expo.once('exit', async (exitCode) => {
    await devServer?.close();
    process.exit(exitCode);
  });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    expo.kill();
    await devServer?.close();
  });

  try {
    await waitForDatabase(parseDevSettings(environment));
    devServer = await startDevServer(environment);
  } catch (error) {
    console.error(`\nThe dev server did not start: ${formatStartupError(error)}\nSee .env.example for its settings.\n`);
  }
}

void startDevelopment();
