import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import { createApiClient } from '@/src/services/api/apiClient';
import { encodeMultipartForm } from '@/src/services/api/multipart';

const REQUEST = { method: 'GET', path: '/' } as const;
const responseSchema = z.object({ count: z.number() });

async function createClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server.close().closeAllConnections());
  return createApiClient({ baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, fetch });
}

it('times out while the response body is incomplete', async () => {
  const api = await createClient((_, response) => response.write('{"count":'));
  await expect(api.requestJson({ ...REQUEST, timeoutMs: 200 }, responseSchema)).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('cancels a request in flight', async () => {
  const controller = new AbortController();
  const api = await createClient(() => controller.abort());
  await expect(api.requestEmpty({ ...REQUEST, signal: controller.signal })).rejects.toMatchObject({ code: 'canceled' });
});

it('sends an empty JSON object for a POST without a body', async () => {
  const api = await createClient((request, response) => request.pipe(response));
  await expect(api.requestJson({ method: 'POST', path: '/' }, z.strictObject({}))).resolves.toEqual({});
});

it('reports a broken connection', async () => {
  const api = await createClient((request) => request.socket.destroy());
  await expect(api.requestEmpty(REQUEST)).rejects.toMatchObject({ code: 'network_error' });
});

it('reports the code, status and Retry-After of an error response', async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'too many requests' });
  const api = await createClient((_, response) => response.writeHead(429, { 'retry-after': '7' }).end(body));
  await expect(api.requestEmpty(REQUEST)).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterMs: 7000,
  });
});

it.each([
  { status: 200, body: '<html>Log in to the hotel network</html>' },
  { status: 401, body: '<html>Proxy authentication</html>' },
  { status: 200, body: '{"count":"one"}' },
])('rejects $status $body as an invalid response', async ({ status, body }) => {
  const api = await createClient((_, response) => response.writeHead(status).end(body));
  await expect(api.requestJson(REQUEST, responseSchema)).rejects.toMatchObject({ code: 'invalid_response' });
});

it('encodes a multipart form that a standard parser reads back', async () => {
  const file = Uint8Array.from({ length: 256 }, (_, index) => index);
  const { body, contentType } = encodeMultipartForm({ fields: { text: '午餐 40\n€', password: undefined }, file });
  const form = await new Response(body, { headers: { 'content-type': contentType } }).formData();

  expect([...form.keys()]).toEqual(['text', 'file']);
  expect(form.get('text')).toBe('午餐 40\n€');
  expect(new Uint8Array(await (form.get('file') as File).arrayBuffer())).toEqual(file);
});
