import { eq } from 'drizzle-orm';

import type { TipSet } from '@/core/tips/tipSet';

import type { QueryBuilder, Transaction } from '../database';
import { tipSets } from '../schema/tips';

/** Ignores tips from before a change of the ledger's currency, because their amounts are no longer true. */
export async function findTipSet(db: QueryBuilder, ledgerId: string, currency: string): Promise<TipSet | null> {
  const tipSet = await db.select().from(tipSets).where(eq(tipSets.ledgerId, ledgerId)).get();
  return tipSet?.summary.currency === currency ? tipSet : null;
}

export async function saveTipSet(transaction: Transaction, ledgerId: string, tipSet: TipSet): Promise<void> {
  await transaction.db
    .insert(tipSets)
    .values({ ledgerId, ...tipSet })
    .onConflictDoUpdate({ target: tipSets.ledgerId, set: tipSet });
  transaction.markChanged('tip');
}
