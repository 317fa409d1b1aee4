import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

/** Below the 30 s after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** On a termination signal or an uncaught error, finishes the requests in flight and then exits. */
export function closeOnSignal(app: FastifyInstance): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
  });
}

/** For errors at startup, which contain no user data. */
export function formatStartupError(error: unknown): string {
  // Node reports a failed connection to a host with several addresses as an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(formatStartupError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatStartupError(error.cause)}` : error.message;
}

export function exitWithError(error: unknown): never {
  console.error(formatStartupError(error));
  process.exit(1);
}
