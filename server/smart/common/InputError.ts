import type { InputErrorCode } from '@/core/api/smart';

/** Thrown by a parser for input that it cannot use. The route returns `code` and `message` to the client. */
export class InputError extends Error {
  override readonly name = 'InputError';

  constructor(
    readonly code: InputErrorCode,
    message: string
  ) {
    super(message);
  }
}
