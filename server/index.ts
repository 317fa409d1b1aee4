import { fileURLToPath } from 'node:url';

import { createServices } from './createServices';
import { closeOnSignal, exitWithError } from './lifecycle';
import { parseSettings } from './settings';
import { startServer } from './startServer';

// The build writes the worker's bundle next to the bundle of this file.
const WORKER_PATH = fileURLToPath(new URL('worker.js', import.meta.url));

try {
  const settings = parseSettings(process.env);
  closeOnSignal(await startServer({ settings, services: createServices(settings, WORKER_PATH) }));
} catch (error) {
  exitWithError(error);
}
