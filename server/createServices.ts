import { systemClock } from '@/core/clock';

import { createSmtpMailer } from './auth/mailer';
import type { ServerServices } from './context';
import { SECOND_MS } from './durations';
import type { Settings } from './settings';
import { createParserPool } from './smart/pool/parserPool';

/** Creates the real services. `workerPath` is the path of smart/pool/worker.ts or of its bundle. */
export function createServices(settings: Settings, workerPath: string): ServerServices {
  return {
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    parserPool: createParserPool({
      workerPath,
      workerCount: settings.PARSER_WORKER_COUNT,
      maxQueueLength: settings.PARSER_QUEUE_LENGTH,
      timeoutMs: settings.PARSER_TIMEOUT_SECONDS * SECOND_MS,
      maxMemoryBytes: settings.PARSER_MEMORY_MB * 1024 ** 2,
    }),
  };
}
