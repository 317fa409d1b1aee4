import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { afterAll, expect, it } from 'vitest';

import { MAX_PHOTO_BYTES } from '@/core/api/media';
import { SYNC_LIMITS } from '@/core/api/sync';
import { readResponse } from '@/test/support/apiClient';
import { createEntryRecord, createPng } from '@/test/support/syncRecords';
import { startTestServer } from '@/test/support/testServer';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const server = await startTestServer({ environment: { CORS_ORIGINS: 'https://app.example, https://beta.example' } });
const user = await server.createUser();
afterAll(server.close);

/** Sends the start of a body and returns the status that arrives while the request is still unfinished. */
async function getStatusOfUnfinishedUpload(path: string, headers: Record<string, string | number>, bodyStart: string) {
  const request = createRequest(`${server.url}${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, ...headers },
  });
  request.write(bodyStart);
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

it.each([
  ['/sync/push', JSON_TYPE, '{"records": [', 400],
  ['/sync/push', JSON_TYPE, '', 400],
  ['/sync/push', JSON_TYPE, 'null', 400],
  ['/sync/push', JSON_TYPE, '{"records": {}}', 400],
  ['/sync/push', JSON_TYPE, '{"records": [], "cursor": "x"}', 400],
  ['/sync/push', JSON_TYPE, '{"records": [], "__proto__": {}}', 400],
  ['/sync/push', 'application/xml', '<records/>', 415],
  ['/sync/push', MULTIPART_TYPE, '--b--', 400],
  ['/auth/otp/verify', JSON_TYPE, '{"email": "a@example.com", "code": ["123456"]}', 400],
  ['/auth/otp/request', JSON_TYPE, '{"email": "a\\u0000@example.com"}', 400],
  ['/media', JSON_TYPE, '{}', 415],
  ['/media', 'multipart/form-data', 'no boundary', 400],
  ['/media', MULTIPART_TYPE, 'no parts', 400],
  ['/media', MULTIPART_TYPE, '', 400],
  ['/media', MULTIPART_TYPE, `${FILE_PART_HEADER}truncated`, 400],
  ['/media', MULTIPART_TYPE, `${FILE_PART_HEADER}1\r\n${FILE_PART_HEADER}2\r\n--b--\r\n`, 400],
  ['/unknown', JSON_TYPE, '{}', 404],
])('responds to POST %s with %s %j with status %i', async (path, contentType, body, status) => {
  const response = await readResponse(user.send('POST', path, body, { 'content-type': contentType }));
  expect(response).toEqual({ status, code: expect.any(String), message: expect.any(String) });
});

it.each([
  ['/sync/pull?since=%00', 400],
  ['/sync/pull?since=a&since=b', 400],
  ['/media/%00', 404],
  ['/media/..%2Fhealth', 404],
  ['/media/%E0%A4%A', 400],
  ['/rates', 400],
])('responds to GET %s with status %i', async (path, status) => {
  const response = await readResponse(user.send('GET', path));
  expect(response).toEqual({ status, code: expect.any(String), message: expect.any(String) });
});

it('rejects a record that is nested too deeply to serialize', async () => {
  const body = JSON.stringify({ records: [createEntryRecord(1, { nested: 'PLACEHOLDER' })] });
  const nestedBody = body.replace('"PLACEHOLDER"', '['.repeat(100_000) + ']'.repeat(100_000));
  const response = await readResponse(user.send('POST', '/sync/push', nestedBody));
  expect(response).toMatchObject({ status: 200, results: [{ status: 'rejected' }] });
});

it('delivers a 413 to a client that sends the whole oversized body', async () => {
  const response = await readResponse(user.send('POST', '/sync/push', ' '.repeat(2 * SYNC_LIMITS.maxPushBytes)));
  expect(response).toMatchObject({ status: 413, code: 'request_too_large' });
});

it.each([
  ['/sync/push', JSON_TYPE],
  ['/auth/otp/request', JSON_TYPE],
  ['/media', MULTIPART_TYPE],
])('rejects an oversized Content-Length at %s before the body arrives', async (path, contentType) => {
  const headers = { 'content-type': contentType, 'content-length': 2 ** 30 };
  expect(await getStatusOfUnfinishedUpload(path, headers, ' ')).toBe(413);
});

it('rejects a chunked upload as soon as it exceeds the limit', async () => {
  const bodyStart = FILE_PART_HEADER + 'x'.repeat(MAX_PHOTO_BYTES + 1024);
  expect(await getStatusOfUnfinishedUpload('/media', { 'content-type': MULTIPART_TYPE }, bodyStart)).toBe(413);
});

it('checks the proof before the body arrives', async () => {
  const headers = { 'content-type': MULTIPART_TYPE };
  expect(await getStatusOfUnfinishedUpload('/smart/parse', headers, FILE_PART_HEADER)).toBe(403);
});

it('accepts a photo of exactly the maximum size', async () => {
  expect(await user.uploadPhoto(createPng(MAX_PHOTO_BYTES))).toHaveLength(64);
});

it('accepts a JSON content type on a request without a body', async () => {
  const { send } = await server.createUser();
  expect((await send('DELETE', '/account', undefined, { 'content-type': JSON_TYPE })).status).toBe(204);
});

it.each([
  ['https://beta.example', 'https://beta.example'],
  ['https://other.example', null],
])('answers a preflight from %s with the allowed origin %j', async (origin, expectedOrigin) => {
  const headers = { origin, 'access-control-request-method': 'DELETE' };
  const response = await server.client.send('OPTIONS', '/account', undefined, headers);
  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});
