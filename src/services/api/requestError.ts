import { errorResponseSchema, type ErrorCode } from '@/core/api/errors';

/** Failures that the device detects. `invalid_response` also covers a proxy's or a captive portal's page. */
type ClientErrorCode = 'network_error' | 'timeout' | 'canceled' | 'invalid_response';

export type RequestErrorCode = ErrorCode | ClientErrorCode;

interface RequestErrorDetails {
  status?: number;
  retryAfterMs?: number;
  cause?: unknown;
}

/** The only error that `ApiClient` rejects with. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  /** The HTTP status of an error response. */
  readonly status?: number;
  readonly retryAfterMs?: number;

  /** `code` is a `RequestErrorCode`, or a code that a newer server added. */
  constructor(
    readonly code: string,
    message: string,
    { status, retryAfterMs, cause }: RequestErrorDetails = {}
  ) {
    super(message, { cause });
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.some((code) => code === error.code);
}

export async function readErrorResponse(response: Response): Promise<RequestError> {
  const { status, headers } = response;
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => undefined));
  const retryAfterMs = Number(headers.get('retry-after')) * 1000 || undefined;
  return new RequestError(data?.code ?? 'invalid_response', data?.message ?? `unexpected HTTP status ${status}`, {
    status,
    retryAfterMs,
  });
}
