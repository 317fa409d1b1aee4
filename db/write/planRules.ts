import { isNull } from 'drizzle-orm';

import { isLedgerReadOnly, LEDGER_LIMITS, type Plan } from '@/core/plans';

import type { QueryBuilder } from '../database';
import { findRecords } from '../queries/records';
import { ledgers } from '../schema/records';

export class ReadOnlyLedgerError extends Error {
  override readonly name = 'ReadOnlyLedgerError';

  constructor(ledgerId: string) {
    super(`ledger ${ledgerId} is read-only on the free plan`);
  }
}

export class LedgerLimitError extends Error {
  override readonly name = 'LedgerLimitError';

  constructor(plan: Plan) {
    super(`the ledger count would exceed the limit of ${LEDGER_LIMITS[plan]} for plan "${plan}"`);
  }
}

export async function assertLedgersWritable(db: QueryBuilder, ledgerIds: readonly string[], plan: Plan): Promise<void> {
  const uniqueIds = [...new Set(ledgerIds)];
  const ledgersById = await findRecords(db, 'ledger', uniqueIds);
  for (const ledgerId of uniqueIds) {
    const ledger = ledgersById.get(ledgerId);
    if (!ledger || ledger.deletedAt !== null) throw new Error(`ledger ${ledgerId} does not exist`);
    if (isLedgerReadOnly(ledger, plan)) throw new ReadOnlyLedgerError(ledgerId);
  }
}

export async function assertLedgerCapacity(db: QueryBuilder, addedCount: number, plan: Plan): Promise<void> {
  if (addedCount === 0) return;
  const ledgerCount = await db.$count(ledgers, isNull(ledgers.deletedAt));
  if (ledgerCount + addedCount > LEDGER_LIMITS[plan]) throw new LedgerLimitError(plan);
}
