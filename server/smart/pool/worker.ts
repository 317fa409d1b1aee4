import { parseInput } from '../parseInput';

import { startWorker } from './startWorker';

startWorker(parseInput);
