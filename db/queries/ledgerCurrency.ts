import { getDecimalShift, type RelabelPreview } from '@/core/money/relabel';
import { createReplacementLedgerId } from '@/core/records/derivedIds';
import type { Ledger } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { mergeLedger } from '../ledgerMerge/mergeLedger';
import { archiveUsedCategories } from '../sync/purge';
import { assertLedgersWritable } from '../write/planRules';
import type { Writer } from '../write/writer';

import { sampleAmounts, sampleBlockedAmounts } from './ledgerAmounts';
import { getLedger } from './ledgers';
import { enqueueRecords, storeRecords } from './records';

export async function previewRelabel(
  db: QueryBuilder,
  ledger: Pick<Ledger, 'id' | 'currency'>,
  currency: string
): Promise<RelabelPreview> {
  const scope = { ledgerId: ledger.id };
  return {
    amounts: await sampleAmounts(db, scope),
    blockedAmounts: await sampleBlockedAmounts(db, scope, getDecimalShift(ledger.currency, currency)),
  };
}

/**
 * A ledger id never changes its decimal places, so a record's `ledgerId` always determines its minor units. A record
 * that arrives later, from another device or a backup, still names the replaced ledger and is moved like the others.
 */
async function replaceLedger(writer: Writer, ledger: Ledger, currency: string): Promise<void> {
  const { db, plan, serverNowMs: nowMs } = writer;
  await assertLedgersWritable(db, [ledger.id], plan);
  // A merge does not move deleted categories.
  await archiveUsedCategories(writer, nowMs);

  const targetLedgerId = createReplacementLedgerId(ledger.id, writer.createId());
  await storeRecords(writer, 'ledger', [{ ...ledger, id: targetLedgerId, currency, updatedAt: nowMs }]);
  await enqueueRecords(writer, 'ledger', [targetLedgerId]);
  await mergeLedger(writer, { sourceLedgerId: ledger.id, targetLedgerId, nowMs });
}

/**
 * Changes the currency and keeps the number that each amount shows: 1,200.00 USD becomes 1,200 JPY. It rejects if an
 * amount does not fit the new currency. With other decimal places, the ledger gets a new id.
 */
export async function changeLedgerCurrency(
  writer: Writer,
  { id, currency }: Pick<Ledger, 'id' | 'currency'>
): Promise<void> {
  const ledger = await getLedger(writer.db, id);
  if (getDecimalShift(ledger.currency, currency) === 0) await writer.updateRecord('ledger', id, { currency });
  else await replaceLedger(writer, ledger, currency);
}
