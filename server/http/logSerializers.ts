import type { FastifyRequest } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; code?: unknown; cause?: SerializedError };

/**
 * Keeps an error's type, code and stack frames. The message is dropped because it can quote user data: Drizzle
 * includes the query's parameters, PostgreSQL the failing value, and an SMTP server the recipient.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '[redacted]', stack: '' };

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: '[redacted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern instead of the URL, which can contain a cursor or a photo's key. */
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

export const logSerializers = { err: serializeError, req: serializeRequest };
