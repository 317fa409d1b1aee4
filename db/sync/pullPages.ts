import { toSyncVersion, type PullResponse } from '@/core/api/sync';

import type { Transaction } from '../database';

import { correctEditStamps } from './editStamps';
import { dequeueRecords, enqueueAllData } from './queue';
import { getSyncState, updateSyncState } from './state';
import { groupByKind, mergeVersions } from './versions';

/** Each slice ends in an awaited statement, which lets the JavaScript thread handle input between slices. */
const SLICE_SIZE = 250;

/** Call it before `storePullPage`, so that pulled versions are compared with corrected stamps. */
export async function storeClockOffset(
  transaction: Transaction,
  clockOffsetMs: number,
  deviceNowMs: number
): Promise<void> {
  const previousState = await getSyncState(transaction.db);
  const measuredAt = deviceNowMs + clockOffsetMs;
  await correctEditStamps(transaction.db, {
    measuredAt,
    previousMeasuredAt: previousState.clockMeasuredAt,
    offsetChangeMs: clockOffsetMs - previousState.clockOffsetMs,
  });
  await updateSyncState(transaction, { clockOffsetMs, clockMeasuredAt: measuredAt });
}

/** Stores a page together with its cursor. */
export async function storePullPage(
  transaction: Transaction,
  { records, cursor, isReset }: PullResponse
): Promise<void> {
  if (isReset) await enqueueAllData(transaction);

  for (let startIndex = 0; startIndex < records.length; startIndex += SLICE_SIZE) {
    const slice = records.slice(startIndex, startIndex + SLICE_SIZE).map(toSyncVersion);
    for (const [kind, versions] of groupByKind(slice)) {
      const { storedIds, equalIds } = await mergeVersions(transaction, kind, versions);
      await dequeueRecords(transaction, kind, [...storedIds, ...equalIds]);
    }
  }

  // The account can already have this device's ledger, if another device restored the same backup.
  const { unsyncedLedgerId } = await getSyncState(transaction.db);
  const isLedgerOnServer = records.some(({ kind, id }) => kind === 'ledger' && id === unsyncedLedgerId);
  await updateSyncState(transaction, { cursor, unsyncedLedgerId: isLedgerOnServer ? null : unsyncedLedgerId });
}
