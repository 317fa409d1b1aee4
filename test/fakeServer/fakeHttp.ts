import { z } from 'zod';

import { formatFirstIssue } from '@/core/api/errors';
import { ApiError } from '@/server/http/ApiError';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: RequestInit['body'];
}

/** Keyed by "METHOD /path". A handler returns a Response, a JSON value, or undefined for 204. */
export type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatFirstIssue(result.error, 'request'));
  return result.data;
}

export function parseJsonBody<Schema extends z.ZodType>(schema: Schema, { body }: FakeRequest) {
  return parseInput(schema, typeof body === 'string' ? JSON.parse(body) : undefined);
}

/** The app sends encoded bytes, and the contract tests send FormData. */
export async function readForm({ body, headers }: FakeRequest) {
  if (body instanceof FormData) return body;
  return new Response(body, { headers }).formData().catch(() => {
    throw new ApiError('unsupported_media_type', 'the body must be multipart/form-data');
  });
}

export async function readFilePart(request: FakeRequest) {
  const part = (await readForm(request)).get('file');
  if (!part || typeof part === 'string') throw new ApiError('invalid_request', 'the body has no "file" part');
  return new Uint8Array(await part.arrayBuffer());
}

function createJsonResponse(status: number, body: unknown) {
  return new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });
}

export function createErrorResponse({ statusCode, code, message }: ApiError) {
  return createJsonResponse(statusCode, { code, message });
}

export async function routeRequest(routes: FakeRoutes, request: FakeRequest) {
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  const handleRequest = routes[`${method} ${request.path.replace(/^\/media\/.+/, '/media/:key')}`];
  if (!handleRequest) return createErrorResponse(new ApiError('not_found', 'no route matches'));

  try {
    const result = await handleRequest(request);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(200, result);
  } catch (error) {
    if (error instanceof ApiError) return createErrorResponse(error);
    throw error;
  }
}
