import { randomUUID } from 'node:crypto';

import { toOffsetDateTime } from '@/core/calendar/dateTime';
import { FREE_ENTITLEMENT, type Entitlement } from '@/core/plans';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { createTimeOrderedId } from '@/core/records/timeOrderedIds';
import { createLedger } from '@/db/queries/ledgers';
import { runWrite, type RecordInput, type WriteContext, type Writer } from '@/db/write/writer';

import { openNodeDatabase } from './nodeDriver';

export const TEST_NOW_MS = Date.parse('2026-03-15T12:00:00Z');

export const VIP_ENTITLEMENT: Entitlement = { plan: 'vip', vipExpiresAt: '2099-01-01T00:00:00Z', proof: null };

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** An empty, migrated database with the app's write path. Tests assign to `state` to change the time or the plan. */
export async function createTestDevice(filePath?: string) {
  const database = await openNodeDatabase(filePath);
  const state = { nowMs: TEST_NOW_MS, entitlement: FREE_ENTITLEMENT };
  const context: WriteContext = {
    database,
    clock: { now: () => state.nowMs },
    createId: () => createTimeOrderedId(randomUUID()),
    getEntitlement: () => state.entitlement,
  };
  return {
    ...context,
    db: database.db,
    state,
    write: <Result>(work: (writer: Writer) => Promise<Result>) => runWrite(context, work),
  };
}

/** A test device that has a default ledger. */
export async function createOnboardedDevice(currency = 'USD', filePath?: string) {
  const device = await createTestDevice(filePath);
  const ledgerId = await device.write((writer) => createLedger(writer, { name: 'Personal', currency }));
  return { ...device, ledgerId };
}

export function buildEntry(ledgerId: string, overrides: Partial<RecordInput<'entry'>> = {}): RecordInput<'entry'> {
  return {
    id: randomUUID(),
    ledgerId,
    type: 'expense',
    amountMinor: 1000,
    categoryId: deriveCategoryId(ledgerId, overrides.type === 'income' ? 'salary' : 'food'),
    occurredAt: toOffsetDateTime(TEST_NOW_MS),
    note: '',
    source: 'manual',
    attachmentKey: null,
    repeatRuleId: null,
    isAutomatic: false,
    ...overrides,
  };
}
