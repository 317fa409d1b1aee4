import type { InputErrorCode, ParseResult } from '@/core/api/smart';

/** The one message with which a worker answers a ParseRequest. IPC drops an error's class and `code`. */
export type WorkerResponse =
  { result: ParseResult } | { inputError: { code: InputErrorCode; message: string } } | { unexpectedError: unknown };
