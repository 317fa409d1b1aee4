import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';

interface MultipartLimits {
  maxFileBytes: number;
  maxFieldBytes: number;
}

interface MultipartBody {
  fields: Record<string, unknown>;
  file: Buffer | undefined;
}

const MAX_FIELD_COUNT = 16;

/** The allowance for boundaries, part headers and short fields when Content-Length is checked. */
const MAX_OVERHEAD_BYTES = 16 * 1024;

function createFileSizeError(maxFileBytes: number): ApiError {
  return new ApiError('file_too_large', `the upload is larger than the limit of ${maxFileBytes / 1024 ** 2} MB`);
}

/** Unlike `part.toBuffer`, this rejects as soon as the limit is reached, without waiting for the end of the upload. */
async function readFile({ file }: MultipartFile, maxFileBytes: number): Promise<Buffer> {
  file.once('limit', () => file.destroy(createFileSizeError(maxFileBytes)));
  return Buffer.concat(await file.toArray());
}

async function readParts(request: FastifyRequest, limits: MultipartLimits): Promise<MultipartBody> {
  const { maxFileBytes, maxFieldBytes } = limits;
  const body: MultipartBody = { fields: {}, file: undefined };
  const parts = request.parts({
    limits: { files: 1, fileSize: maxFileBytes, fields: MAX_FIELD_COUNT, fieldSize: maxFieldBytes },
  });

  for await (const part of parts) {
    if (part.type === 'file') {
      body.file = await readFile(part, maxFileBytes);
    } else if (part.valueTruncated) {
      throw new ApiError('text_too_long', `the field "${part.fieldname}" is longer than ${maxFieldBytes} bytes`);
    } else {
      body.fields[part.fieldname] = part.value;
    }
  }
  return body;
}

/** Reads a multipart body with at most one file into memory. Nothing is written to disk. */
export async function readMultipart(request: FastifyRequest, limits: MultipartLimits): Promise<MultipartBody> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > limits.maxFileBytes + MAX_OVERHEAD_BYTES) {
    throw createFileSizeError(limits.maxFileBytes);
  }

  try {
    return await readParts(request, limits);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'the multipart body is malformed or has too many parts', { cause: error });
  }
}
