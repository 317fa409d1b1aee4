import type { ErrorResponse } from '@/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('request_too_large', message);
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'the server failed to process the request', { cause: error });
}

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error);
  const { code, message, statusCode, retryAfterSeconds } = apiError;
  if (statusCode >= 500) request.log.error({ err: apiError }, message);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');

  // Fastify closes the connection after an oversized body. A client that is still uploading would then see a
  // connection reset instead of this response, so the rest of the body is discarded instead.
  reply.removeHeader('connection');
  request.raw.unpipe().resume();

  reply.code(statusCode).send({ code, message } satisfies ErrorResponse);
}
