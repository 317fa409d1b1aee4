import type { Clock } from '@/core/clock';

import type { Mailer } from './auth/mailer';
import type { Database } from './db/database';
import type { RateLimiters } from './http/rateLimiters';
import type { Settings } from './settings';
import type { ParserPool } from './smart/pool/parserPool';

/** The dependencies that an entry point passes to `startServer`. */
export interface ServerServices {
  clock: Clock;
  mailer: Mailer;
  parserPool: ParserPool;
}

/** The options of every route plugin. */
export interface ServerContext extends ServerServices {
  settings: Settings;
  database: Database;
  rateLimiters: RateLimiters;
}
