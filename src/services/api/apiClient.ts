import type { z } from 'zod';

import { formatFirstIssue } from '@/core/api/errors';

import { encodeMultipartForm, type MultipartForm } from './multipart';
import { readErrorResponse, RequestError } from './requestError';

export const DEFAULT_TIMEOUT_MS = 10_000;

interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, options: FetchOptions) => Promise<Response>;
}

export interface ApiRequest {
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE';
  /** Starts with a slash and includes the query string. */
  path: string;
  /** The session token. */
  token?: string;
  headers?: Record<string, string>;
  json?: unknown;
  form?: MultipartForm;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Aborting it rejects with the code `canceled`. */
  signal?: AbortSignal;
}

/** Every method rejects with a `RequestError` unless the response has a 2xx status. */
export interface ApiClient {
  requestJson<Body>(request: ApiRequest, responseSchema: z.ZodType<Body>): Promise<Body>;
  requestBytes(request: ApiRequest): Promise<Uint8Array>;
  /** For a response without a body. */
  requestEmpty(request: ApiRequest): Promise<void>;
}

function buildFetchOptions({ method, token, headers, json, form }: ApiRequest, signal: AbortSignal): FetchOptions {
  // On Android, expo/fetch gives a POST without a body one zero byte, which the server rejects.
  const hasJsonBody = json !== undefined || method === 'POST';
  const jsonContent = hasJsonBody ? { contentType: 'application/json', body: JSON.stringify(json ?? {}) } : undefined;
  const content = form ? encodeMultipartForm(form) : jsonContent;
  return {
    method,
    headers: {
      ...headers,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(content && { 'content-type': content.contentType }),
    },
    body: content?.body,
    signal,
  };
}

/** Rejects at the timeout or on cancellation, also if `work` ignores its signal. */
async function runWithTimeout<Result>(
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: ApiRequest,
  work: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const cancellationError = new RequestError('canceled', 'the request was canceled');
  if (signal?.aborted) throw cancellationError;

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const abortRequest = (error: RequestError): void => {
      reject(error);
      controller.abort();
    };
    const cancelRequest = (): void => abortRequest(cancellationError);
    const timer = setTimeout(
      () => abortRequest(new RequestError('timeout', `no response in ${timeoutMs} ms`)),
      timeoutMs
    );
    signal?.addEventListener('abort', cancelRequest);

    work(controller.signal)
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancelRequest);
      });
  });
}

async function readJsonBody<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await response.json());
  if (!result.success) throw new RequestError('invalid_response', formatFirstIssue(result.error, 'response'));
  return result.data;
}

function toRequestError(cause: unknown): RequestError {
  if (cause instanceof RequestError) return cause;
  if (cause instanceof SyntaxError) return new RequestError('invalid_response', 'the response is not JSON');
  return new RequestError('network_error', 'the connection to the server failed', { cause });
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  const urlPrefix = baseUrl.replace(/\/$/, '');

  async function sendRequest<Body>(
    request: ApiRequest,
    readBody: (response: Response) => Promise<Body>
  ): Promise<Body> {
    try {
      return await runWithTimeout(request, async (signal) => {
        const response = await fetch(urlPrefix + request.path, buildFetchOptions(request, signal));
        if (!response.ok) throw await readErrorResponse(response);
        return readBody(response);
      });
    } catch (error) {
      throw toRequestError(error);
    }
  }

  return {
    requestJson: (request, responseSchema) =>
      sendRequest(request, (response) => readJsonBody(response, responseSchema)),
    requestBytes: (request) => sendRequest(request, async (response) => new Uint8Array(await response.arrayBuffer())),
    requestEmpty: (request) => sendRequest(request, async () => undefined),
  };
}
