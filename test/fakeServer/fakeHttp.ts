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

export type ReadFile = (uri: string) => Uint8Array | Promise<Uint8Array>;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatFirstIssue(result.error, 'request'));
  return result.data;
}

export function parseJsonBody<Schema extends z.ZodType>(schema: Schema, { body }: FakeRequest) {
  return parseInput(schema, typeof body === 'string' ? JSON.parse(body) : undefined);
}

/** Uses `getAll` because React Native's FormData has no `get`. */
export function getFormPart({ body }: FakeRequest, name: string): unknown {
  if (!(body instanceof FormData)) throw new ApiError('unsupported_media_type', 'the body must be FormData');
  return body.getAll(name)[0];
}

/** Reads a Blob, or a React Native file part of the form `{ uri }`. */
export async function readFilePart(request: FakeRequest, readFile: ReadFile) {
  const part = getFormPart(request, 'file');
  if (part instanceof Blob) return new Uint8Array(await part.arrayBuffer());
  return readFile(parseInput(z.object({ uri: z.string() }), part).uri);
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
