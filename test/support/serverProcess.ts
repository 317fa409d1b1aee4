import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { findFreePort } from '@/dev/server/ports';
import type { Environment } from '@/server/settings';

export const DEV_SERVER_ARGUMENTS = ['--import', 'tsx', 'dev/server/index.ts'];

/** Requires `npm run build:server`. */
export const BUILT_SERVER_ARGUMENTS = ['server/dist/index.js'];

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const POLL_INTERVAL_MS = 50;

async function isHealthy(url: string) {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts a server as a child process on a free port, and waits until it is healthy. */
export async function startServerProcess(nodeArguments: string[], environment: Environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: String(port), EXPO_PUBLIC_API_URL: url },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  while (!(await isHealthy(url))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null) throw new Error(`the server exited with ${exitReason} before it was healthy`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  return {
    url,
    /** Returns the exit code, or null if the signal ended the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
