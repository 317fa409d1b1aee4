import { beforeEach, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/server/durations';
import type { SignedInClient } from '@/test/support/apiClient';
import { createEntryRecord, deleteRecord, editRecord, toIsoString } from '@/test/support/syncRecords';

import { type ContractServer, NOW_MS } from './contractServer';

export function defineClockSkewTests(server: ContractServer) {
  const futureRecord = createEntryRecord(NOW_MS + DAY_MS);
  const { id } = futureRecord;
  const laterEdit = editRecord(futureRecord, NOW_MS + 1, { note: 'Edited on another device' });
  let user: SignedInClient;

  beforeEach(async () => {
    user = await server.createUser();
  });

  it("returns the server's time from push and pull", async () => {
    const expected = { serverTime: toIsoString(NOW_MS) };
    expect([await user.push([]), await user.pull()]).toMatchObject([expected, expected]);
  });

  it('keeps a stamp that is five minutes ahead', async () => {
    const record = createEntryRecord(NOW_MS + 5 * MINUTE_MS);
    await user.push([record]);
    expect(await user.pullAll()).toEqual([record]);
  });

  it('restamps a record from the future and returns the stored stamp', async () => {
    const updatedAt = toIsoString(NOW_MS);
    expect((await user.push([futureRecord])).results).toEqual([{ id, status: 'applied', updatedAt }]);
    expect(await user.pullAll()).toEqual([{ ...futureRecord, updatedAt }]);
  });

  it('restamps both times of a deletion to follow the stored version', async () => {
    await user.push([laterEdit]);
    await user.push([deleteRecord(laterEdit, NOW_MS + 365 * DAY_MS)]);
    expect(await user.pullAll()).toEqual([deleteRecord(laterEdit, NOW_MS + 2)]);
  });

  it('lets a later edit replace one from a clock that is a year ahead', async () => {
    await user.push([editRecord(futureRecord, NOW_MS + 365 * DAY_MS, {})]);
    await user.push([laterEdit]);
    expect(await user.pullAll()).toEqual([laterEdit]);
  });

  it('gives a replay of a restamped record the same result', async () => {
    const { results } = await user.push([futureRecord]);
    server.clock.advance(HOUR_MS);
    expect((await user.push([futureRecord])).results).toEqual(results);
  });

  it.each([
    { description: 'still in the future', elapsedMs: HOUR_MS },
    { description: 'no longer in the future', elapsedMs: 2 * DAY_MS },
  ])('keeps a later edit when a stamp that is $description is replayed', async ({ elapsedMs }) => {
    await user.push([futureRecord]);
    await user.push([laterEdit]);
    server.clock.advance(elapsedMs);
    expect((await user.push([futureRecord])).results).toEqual([{ id, status: 'stale', record: laterEdit }]);
  });

  it('recognizes a replay after another version was also restamped', async () => {
    await user.push([futureRecord]);
    await user.push([editRecord(laterEdit, NOW_MS + HOUR_MS, {})]);
    expect((await user.push([futureRecord])).results).toEqual([{ id, status: 'stale', record: laterEdit }]);
  });
}
