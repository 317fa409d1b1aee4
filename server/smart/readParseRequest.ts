import { formatFirstIssue } from '@/core/api/errors';
import { parseOptionsSchema, SMART_LIMITS } from '@/core/api/smart';
import { countCodePoints } from '@/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '@/server/http/ApiError';
import { readMultipart } from '@/server/http/readMultipart';

import type { ParseRequest } from './parseInput';

const MAX_UTF8_BYTES_PER_CODE_POINT = 4;

const fieldsSchema = parseOptionsSchema.extend({
  // FormData encodes each line break as CRLF, which must not count as two characters toward the limit.
  text: z
    .string()
    .transform((text) => text.replaceAll('\r\n', '\n'))
    .optional(),
});

/** Reads and validates the multipart body of POST /smart/parse, so that no worker is started for an invalid one. */
export async function readParseRequest(request: FastifyRequest): Promise<ParseRequest> {
  const { maxFileBytes, maxTextLength } = SMART_LIMITS;
  const maxFieldBytes = maxTextLength * MAX_UTF8_BYTES_PER_CODE_POINT;
  const { fields, file } = await readMultipart(request, { maxFileBytes, maxFieldBytes });

  const { data, error } = fieldsSchema.safeParse(fields);
  if (error) throw new ApiError('invalid_request', formatFirstIssue(error, 'body'));

  const { text, ...options } = data;
  if (text === undefined && file === undefined) {
    throw new ApiError('invalid_request', 'the multipart body must have a "text" or a "file" part');
  }
  if (text !== undefined && countCodePoints(text) > maxTextLength) {
    throw new ApiError('text_too_long', `the text is longer than the limit of ${maxTextLength} characters`);
  }
  return { options, text, file };
}
