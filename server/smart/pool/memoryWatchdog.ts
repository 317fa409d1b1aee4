import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 50;

// Inline source, so that the bundled worker needs no second entry file.
const WATCHDOG_SOURCE = `
  const { workerData } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData.maxMemoryBytes) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, ${POLL_INTERVAL_MS});
`;

/**
 * Kills this process when its resident set exceeds `maxMemoryBytes`. V8's heap limit does not count buffers or native
 * libraries. The check has its own thread, because a parser can block the main thread.
 */
export function startMemoryWatchdog(maxMemoryBytes: number): void {
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData: { maxMemoryBytes } }).unref();
}
