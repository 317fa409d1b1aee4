import type { Ledger } from '@/core/records/kinds';
import { getNextStamp } from '@/core/records/stamps';

import type { QueryBuilder, Transaction } from '../database';
import { reconcileLedgers } from '../ledgerMerge/reconcileLedgers';
import { hasAmounts } from '../queries/ledgerAmounts';
import { listLedgers } from '../queries/ledgers';
import { enqueueRecords, storeRecords } from '../queries/records';
import { findSyncState } from '../sync/state';

interface LedgerLists {
  /** As they were before the restore. */
  deviceLedgers: readonly Ledger[];
  backupLedgers: readonly Ledger[];
}

function findUnsharedDefault(ledgers: readonly Ledger[], otherLedgers: readonly Ledger[]): Ledger | undefined {
  return ledgers.find(({ id, isDefault }) => isDefault && otherLedgers.every((other) => other.id !== id));
}

async function isSynced(db: QueryBuilder, ledgerId: string): Promise<boolean> {
  const state = await findSyncState(db);
  return state !== null && state.unsyncedLedgerId !== ledgerId;
}

async function archiveFirstEmptyLedger(
  transaction: Transaction,
  ledgers: readonly Ledger[],
  nowMs: number
): Promise<void> {
  for (const ledger of ledgers) {
    if (await hasAmounts(transaction.db, ledger.id)) continue;
    const updatedAt = getNextStamp(nowMs, ledger.updatedAt);
    await storeRecords(transaction, 'ledger', [{ ...ledger, isDefault: false, archived: true, updatedAt }]);
    return enqueueRecords(transaction, 'ledger', [ledger.id]);
  }
}

/**
 * Resolves the two default ledgers that exist after a restore on a phone that had its own onboarding. With the same
 * currency they are merged. Otherwise an empty one is archived; if both hold amounts, the app asks the user to choose.
 */
export async function resolveDefaultLedger(
  transaction: Transaction,
  { deviceLedgers, backupLedgers }: LedgerLists,
  nowMs: number
): Promise<void> {
  const deviceDefault = findUnsharedDefault(deviceLedgers, backupLedgers);
  const backupDefault = findUnsharedDefault(backupLedgers, deviceLedgers);
  // One of the two is deleted if the other replaced it in a change of currency.
  const liveDefaults = (await listLedgers(transaction.db)).filter(
    ({ id }) => id === deviceDefault?.id || id === backupDefault?.id
  );
  if (!deviceDefault || !backupDefault || liveDefaults.length < 2) {
    return reconcileLedgers(transaction, { unsyncedLedgerId: null, nowMs });
  }

  if (deviceDefault.currency !== backupDefault.currency) {
    await archiveFirstEmptyLedger(transaction, [deviceDefault, backupDefault], nowMs);
  }
  // A ledger that other devices already use must keep its id.
  const mergeSource = (await isSynced(transaction.db, deviceDefault.id)) ? backupDefault : deviceDefault;
  await reconcileLedgers(transaction, { unsyncedLedgerId: mergeSource.id, nowMs });
}
