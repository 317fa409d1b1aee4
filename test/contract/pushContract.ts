import { beforeEach, expect, it } from 'vitest';

import { SYNC_LIMITS } from '@/core/api/sync';
import { readResponse, type SignedInClient } from '@/test/support/apiClient';
import { createEntryRecord, createEntryRecords, deleteRecord, editRecord } from '@/test/support/syncRecords';

import { type ContractServer, NOW_MS } from './contractServer';

export function definePushTests(server: ContractServer) {
  const record = createEntryRecord(NOW_MS);
  const laterRecord = editRecord(record, NOW_MS + 1, { note: 'Dinner' });
  let user: SignedInClient;

  beforeEach(async () => {
    user = await server.createUser();
  });

  const pushForStatuses = async (records: unknown[]) => (await user.push(records)).results.map(({ status }) => status);

  it('returns data as it was sent', async () => {
    const records = [
      createEntryRecord(NOW_MS, { amountMinor: 9_999_999_999 }),
      createEntryRecord(NOW_MS, { unknownField: { tags: ['a', 1, null] } }),
      createEntryRecord(NOW_MS, { note: 'NUL \u0000, lone surrogate \ud83d' }),
      createEntryRecord(NOW_MS, { note: `'quotes" {braces}, \\backslash\n昼食 🍜` }),
    ];
    await user.push(records);
    expect(await user.pullAll()).toEqual(records);
  });

  it('applies a later version', async () => {
    await user.push([record]);
    expect(await pushForStatuses([laterRecord])).toEqual(['applied']);
    expect(await user.pullAll()).toEqual([laterRecord]);
  });

  it('returns the winning record for a stale version', async () => {
    await user.push([laterRecord]);
    expect((await user.push([record])).results).toEqual([{ id: record.id, status: 'stale', record: laterRecord }]);
  });

  it('compares stamps as instants, not as text', async () => {
    await user.push([record]);
    expect(await pushForStatuses([{ ...laterRecord, updatedAt: '2026-03-10T20:00:00+09:00' }])).toEqual(['stale']);
  });

  it('acknowledges a replay without a new change', async () => {
    await user.push([record]);
    const { cursor } = await user.pull();
    expect(await pushForStatuses([record])).toEqual(['applied']);
    expect(await user.pullAll(cursor)).toEqual([]);
  });

  it('breaks a tie identically in either order of arrival', async () => {
    const tiedRecord = editRecord(record, NOW_MS, { note: 'Supper' });
    const otherUser = await server.createUser();
    await user.push([record]);
    await user.push([tiedRecord]);
    await otherUser.push([tiedRecord]);
    await otherUser.push([record]);
    expect(await user.pullAll()).toEqual(await otherUser.pullAll());
  });

  it('keeps the latest of several versions in one push', async () => {
    expect(await pushForStatuses([record, laterRecord, record])).toEqual(['applied', 'applied', 'stale']);
    expect(await user.pullAll()).toEqual([laterRecord]);
  });

  it('accepts a seeded record only until it is edited', async () => {
    const seededRecord = editRecord(record, 0, {});
    expect(await pushForStatuses([seededRecord])).toEqual(['applied']);
    await user.push([laterRecord]);
    expect(await pushForStatuses([seededRecord])).toEqual(['stale']);
  });

  it('keeps records of different kinds that share an id', async () => {
    const budget = { ...laterRecord, kind: 'budget', data: { ledgerId: 'a', month: '2026-03', totalLimitMinor: 100 } };
    await user.push([record, budget]);
    expect(await user.pullAll()).toEqual([record, budget]);
  });

  it('stores a deletion with null, missing or empty data as a tombstone without content', async () => {
    const deletions = [null, undefined, {}].map((data) => ({ ...deleteRecord(createEntryRecord(0), NOW_MS), data }));
    await user.push(deletions);
    expect(await user.pullAll()).toEqual(deletions.map((deletion) => ({ ...deletion, data: null })));
  });

  it('rejects invalid records without blocking a valid one', async () => {
    const invalidRecords = [
      null,
      'text',
      { ...record, kind: 'constructor' },
      { ...record, id: 'NUL\u0000' },
      { ...record, updatedAt: 'yesterday' },
      { ...record, updatedAt: '1969-12-31T23:59:59Z' },
      { ...record, deletedAt: '9999-12-31T23:59:59-10:00' },
      { ...record, data: null },
      createEntryRecord(NOW_MS, { amountMinor: 0 }),
      createEntryRecord(NOW_MS, { amountMinor: 12.5 }),
      createEntryRecord(NOW_MS, { note: 'x'.repeat(201) }),
      createEntryRecord(NOW_MS, { oversized: 'x'.repeat(SYNC_LIMITS.maxRecordBytes) }),
      createEntryRecord(NOW_MS, { nested: JSON.parse(`${'['.repeat(100)}${']'.repeat(100)}`) }),
    ];
    expect(await pushForStatuses([...invalidRecords, record])).toEqual([
      ...invalidRecords.map(() => 'rejected'),
      'applied',
    ]);
    expect(await user.pullAll()).toEqual([record]);
  });

  it('names the invalid field of a rejected record', async () => {
    expect((await user.push([editRecord(record, NOW_MS, { amountMinor: -1 })])).results).toEqual([
      { id: record.id, status: 'rejected', message: expect.stringContaining('data.amountMinor') },
    ]);
  });

  it('rejects a push of more than 1,000 records', async () => {
    const response = await readResponse(user.send('POST', '/sync/push', { records: createEntryRecords(1001, NOW_MS) }));
    expect(response).toMatchObject({ status: 400, code: 'invalid_request' });
  });
}
