import { createFakeServer } from '@/test/fakeServer/createFakeServer';
import { readResponse } from '@/test/support/apiClient';
import { sendParseRequest } from '@/test/support/parseRequests';
import { createEntryRecord, createPng } from '@/test/support/syncRecords';

// test/contract covers the fake server's behavior. These tests check that it also runs under the phone presets.

it('syncs a record', async () => {
  const user = await createFakeServer().signIn();
  const record = createEntryRecord(1);
  await user.push([record]);
  expect(await user.pullAll()).toEqual([record]);
});

it('stores a photo', async () => {
  const user = await createFakeServer().signIn();
  const response = await user.send('GET', `/media/${await user.uploadPhoto(createPng())}`);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(createPng());
});

it('returns fixed drafts', async () => {
  const { client, createProof } = createFakeServer();
  expect((await sendParseRequest(client, await createProof())).drafts).toHaveLength(3);
});

it('simulates a missing connection', async () => {
  const server = createFakeServer();
  server.setFailure('offline');
  await expect(server.signIn()).rejects.toThrow('Network request failed');
});

it('simulates an error response', async () => {
  const server = createFakeServer();
  server.setFailure('server_busy');
  expect(await readResponse(server.client.send('GET', '/rates?base=USD'))).toMatchObject({ status: 503 });
});
