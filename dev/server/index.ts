import { closeOnSignal, exitWithError } from '@/server/lifecycle';

import { loadEnvironment } from './environment';
import { startDevServer } from './startDevServer';

startDevServer(loadEnvironment()).then(closeOnSignal, exitWithError);
