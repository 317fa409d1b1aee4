import { z } from 'zod';

import type { InputErrorCode } from './smart';

const INPUT_ERROR_STATUSES = {
  file_too_large: 413,
  text_too_long: 413,
  too_many_rows: 413,
  too_many_pages: 413,
  image_too_large: 413,
  audio_too_long: 413,
  empty_input: 422,
  unsupported_file: 422,
  corrupt_file: 422,
  password_required: 422,
  password_incorrect: 422,
  no_table: 422,
  no_receipt: 422,
  no_speech: 422,
  resource_limit_exceeded: 422,
} satisfies Record<InputErrorCode, 413 | 422>;

/** The HTTP status of each error code. Only `unauthorized` is a 401, which tells a device that its session ended. */
export const ERROR_STATUSES = {
  ...INPUT_ERROR_STATUSES,
  invalid_request: 400,
  invalid_cursor: 400,
  code_incorrect: 400,
  code_expired: 400,
  unknown_provider: 400,
  invalid_id_token: 400,
  unauthorized: 401,
  entitlement_required: 403,
  not_found: 404,
  request_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  quota_exceeded: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  provider_unavailable: 503,
  smart_entry_unavailable: 503,
  server_busy: 503,
} as const;

/** `code` is a string because a newer server can add codes. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** Formats the first validation issue as "path: reason". The text never contains the invalid value. */
export function formatFirstIssue({ issues: [issue] }: z.ZodError, rootName: string): string {
  return `${[rootName, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
}
