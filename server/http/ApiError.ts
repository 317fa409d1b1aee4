import { ERROR_STATUSES, type ErrorCode } from '@/core/api/errors';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are returned to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, { retryAfterSeconds, ...errorOptions }: ApiErrorOptions = {}) {
    super(message, errorOptions);
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
