import { expect, it } from 'vitest';

import { type ApiClient, createEmail, readResponse } from '@/test/support/apiClient';
import { createEntryRecord, deleteRecord, editRecord } from '@/test/support/syncRecords';

import { type ContractServer, NOW_MS } from './contractServer';

const getPullStatus = async (client: ApiClient) => (await client.send('GET', '/sync/pull')).status;

export function defineAccountTests(server: ContractServer) {
  async function signInTwice() {
    const email = createEmail();
    return { email, phone: await server.signIn(email), tablet: await server.signIn(email) };
  }

  it.each([
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['POST', '/media'],
    ['GET', `/media/${'0'.repeat(64)}`],
    ['POST', '/auth/sign-out'],
    ['DELETE', '/account'],
  ])('requires a session for %s %s', async (method, path) => {
    expect(await readResponse(server.client.send(method, path))).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('ends only the session that signs out', async () => {
    const { phone, tablet } = await signInTwice();
    await phone.send('POST', '/auth/sign-out');
    expect([await getPullStatus(phone), await getPullStatus(tablet)]).toEqual([401, 200]);
  });

  it('ends every session when the account is deleted', async () => {
    const { phone, tablet } = await signInTwice();
    await phone.send('DELETE', '/account');
    expect([await getPullStatus(phone), await getPullStatus(tablet)]).toEqual([401, 401]);
  });

  it('registers the address of a deleted account as a new, empty user', async () => {
    const { email, phone } = await signInTwice();
    await phone.push([createEntryRecord(NOW_MS)]);
    await phone.send('DELETE', '/account');

    const newUser = await server.signIn(email);
    expect(newUser.userId).not.toBe(phone.userId);
    expect(await newUser.pullAll()).toEqual([]);
  });

  async function createOwnerAndOtherUser() {
    const owner = await server.createUser();
    const record = createEntryRecord(NOW_MS);
    const { cursor } = await owner.pull();
    await owner.push([record]);
    return { owner, record, cursor, otherUser: await server.createUser() };
  }

  it("returns none of a user's records to another user, even with the owner's cursor", async () => {
    const { cursor, otherUser } = await createOwnerAndOtherUser();
    expect(await otherUser.pullAll(cursor)).toEqual([]);
  });

  it('keeps a record when another user pushes a deletion with its id', async () => {
    const { owner, record, otherUser } = await createOwnerAndOtherUser();
    await otherUser.push([{ ...deleteRecord(record, NOW_MS + 1), userId: owner.userId }]);
    expect(await owner.pullAll()).toEqual([record]);
  });

  it("does not reveal a record through another user's stale push", async () => {
    const { record, otherUser } = await createOwnerAndOtherUser();
    const { results } = await otherUser.push([editRecord(record, NOW_MS - 1, { note: 'Older' })]);
    expect(results).toEqual([{ id: record.id, status: 'applied' }]);
  });

  it("keeps a user's records when another account is deleted", async () => {
    const { owner, record, otherUser } = await createOwnerAndOtherUser();
    await otherUser.push([record]);
    await otherUser.send('DELETE', '/account');
    expect(await owner.pullAll()).toEqual([record]);
  });
}
