import { copyFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { getMonthRange } from '@/core/calendar/day';
import { RECORD_KINDS } from '@/core/records/kinds';
import { findAttachmentBytes } from '@/db/queries/attachments';
import { listDrafts } from '@/db/queries/draftReview';
import { listDayTotals } from '@/db/queries/totals';
import { RECORD_TABLES } from '@/db/schema/records';
import { listQueuedVersions } from '@/db/sync/queue';
import { findSyncState } from '@/db/sync/state';
import expectedRecords from '@/test/fixtures/device-v1.json';
import { openNodeDatabase } from '@/test/support/nodeDriver';
import { createTemporaryPath } from '@/test/support/temporaryFiles';

async function openFixture() {
  const filePath = createTemporaryPath('device.db');
  copyFileSync('test/fixtures/device-v1.db', filePath);
  return (await openNodeDatabase(filePath)).db;
}

describe('a device database of version 1.0', () => {
  test.each(RECORD_KINDS)('keeps every %s', async (kind) => {
    const db = await openFixture();
    const table = RECORD_TABLES[kind];

    expect(await db.select().from(table).orderBy(table.id)).toMatchObject(expectedRecords[kind]);
  });

  test('keeps its day totals', async () => {
    const dayTotals = await listDayTotals(await openFixture(), expectedRecords.ledger[0].id, getMonthRange('2026-03'));

    expect(dayTotals).toMatchObject([
      { day: '2026-03-02', incomeMinor: 9_999_999_999, expenseMinor: 0 },
      { day: '2026-03-15', incomeMinor: 0, expenseMinor: 120_000 },
    ]);
  });

  test('keeps its photo', async () => {
    const { attachmentKey } = expectedRecords.entry.find(({ type }) => type === 'income');

    expect([...(await findAttachmentBytes(await openFixture(), attachmentKey))]).toEqual([255, 216, 255, 217]);
  });

  test('keeps its pending draft', async () => {
    expect(await listDrafts(await openFixture(), undefined)).toMatchObject([
      { note: 'Corner Bakery', amountMinor: 350 },
    ]);
  });

  test('keeps its unsynced changes queued', async () => {
    expect(await listQueuedVersions(await openFixture(), 0, 1000)).toHaveLength(
      Object.values(expectedRecords).flat().length
    );
  });

  test('still belongs to its account', async () => {
    expect(await findSyncState(await openFixture())).toMatchObject({ userId: 'fixture-user' });
  });
});
