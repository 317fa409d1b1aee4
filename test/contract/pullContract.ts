import { beforeEach, expect, it } from 'vitest';

import { DAY_MS } from '@/server/durations';
import { readResponse, type SignedInClient } from '@/test/support/apiClient';
import { createEntryRecord, createEntryRecords, deleteRecord, editRecord } from '@/test/support/syncRecords';

import { type ContractServer, NOW_MS } from './contractServer';

export function definePullTests(server: ContractServer) {
  const record = createEntryRecord(NOW_MS - 1);
  const deletion = deleteRecord(record, NOW_MS);
  let user: SignedInClient;

  beforeEach(async () => {
    user = await server.createUser();
  });

  async function purgeAfter(durationMs: number) {
    server.clock.advance(durationMs);
    await server.purge();
  }

  it('returns only the changes after the cursor', async () => {
    await user.push([record, createEntryRecord(NOW_MS)]);
    const { cursor } = await user.pull();
    const edit = editRecord(record, NOW_MS, { note: 'Dinner' });
    await user.push([edit]);
    expect(await user.pull(cursor)).toMatchObject({ records: [edit], hasMore: false, isReset: false });
  });

  it('returns a record with an old stamp that arrives after the cursor', async () => {
    await user.push([record]);
    const { cursor } = await user.pull();
    const oldRecord = createEntryRecord(NOW_MS - 45 * DAY_MS);
    await user.push([oldRecord]);
    expect(await user.pullAll(cursor)).toEqual([oldRecord]);
  });

  it('pages without skipping or repeating a record', async () => {
    const records = createEntryRecords(1000, NOW_MS);
    await user.push(records);
    await user.push([record]);

    const firstPage = await user.pull();
    expect(firstPage).toMatchObject({ records, hasMore: true });
    expect(await user.pull(firstPage.cursor)).toMatchObject({ records: [record], hasMore: false });
  });

  it('returns at most `limit` records', async () => {
    await user.push([record, createEntryRecord(NOW_MS)]);
    const response = await readResponse(user.send('GET', '/sync/pull?limit=1'));
    expect(response).toMatchObject({ records: [record], hasMore: true });
  });

  it('keeps the pull position in the cursor that a push returns', async () => {
    const { cursor } = await user.pull();
    await user.push([record]);
    const pushResponse = await user.push([], cursor);
    expect(await user.pull(pushResponse.cursor)).toMatchObject({ records: [record], isReset: false });
  });

  it('skips the pushed records for a device that had pulled everything', async () => {
    const { cursor } = await user.push([record], (await user.pull()).cursor);
    const laterRecord = createEntryRecord(NOW_MS);
    await user.push([laterRecord]);
    expect(await user.pullAll(cursor)).toEqual([laterRecord]);
  });

  it('rejects a malformed cursor', async () => {
    const response = await readResponse(user.send('GET', '/sync/pull?since=2026-03-10'));
    expect(response).toMatchObject({ status: 400, code: 'invalid_cursor' });
  });

  it('keeps the content of a deleted record for 30 days', async () => {
    await user.push([deletion]);
    await purgeAfter(30 * DAY_MS - 1);
    expect(await user.pullAll()).toEqual([deletion]);
  });

  it('purges only deleted records', async () => {
    await user.push([record]);
    await purgeAfter(45 * DAY_MS);
    expect(await user.pullAll()).toEqual([record]);
  });

  it('returns a purged tombstone to a device that was away', async () => {
    await user.push([record]);
    const { cursor } = await user.pull();
    await user.push([deletion]);
    await purgeAfter(30 * DAY_MS);
    expect(await user.pullAll(cursor)).toEqual([{ ...deletion, data: null }]);
  });

  it('lets no earlier version revive a purged record or its content', async () => {
    await user.push([deletion]);
    await purgeAfter(45 * DAY_MS);
    await user.push([record, deletion]);
    expect(await user.pullAll()).toEqual([{ ...deletion, data: null }]);
  });

  it('reports a reset once and starts from the beginning after a restore', async () => {
    await user.push([record]);
    const { cursor } = await user.pull();
    await server.restoreBackup(await server.createBackup());

    const firstPage = await user.pull(cursor);
    expect(firstPage).toMatchObject({ records: [record], isReset: true });
    expect(await user.pull(firstPage.cursor)).toMatchObject({ records: [], isReset: false });
  });

  /** Restores a backup without a new epoch, and returns the cursor of an acknowledged push that was lost. */
  async function loseAcknowledgedPush() {
    const backup = await server.createBackup();
    const { cursor } = await user.push([record], (await user.pull()).cursor);
    await server.restoreBackup(backup, { renewEpoch: false });
    return cursor;
  }

  it('reports a reset for a cursor that is ahead of the server', async () => {
    expect(await user.pull(await loseAcknowledgedPush())).toMatchObject({ isReset: true });
  });

  it('reports the reset even if the device pushes before it pulls', async () => {
    const { cursor } = await user.push(createEntryRecords(3, NOW_MS), await loseAcknowledgedPush());
    expect(await user.pull(cursor)).toMatchObject({ isReset: true });
  });

  it('resets every device once one of them is ahead of the server', async () => {
    const { cursor: otherDeviceCursor } = await user.pull();
    await user.pull(await loseAcknowledgedPush());
    expect(await user.pull(otherDeviceCursor)).toMatchObject({ isReset: true });
  });
}
