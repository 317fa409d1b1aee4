import { pullResponseSchema, SYNC_LIMITS, type PullResponse } from '@/core/api/sync';
import type { Database, DataTopic, Transaction } from '@/db/database';
import { reconcileLedgers } from '@/db/ledgerMerge/reconcileLedgers';
import { storeClockOffset, storePullPage } from '@/db/sync/pullPages';
import { getSyncState, updateSyncState } from '@/db/sync/state';
import { DEFAULT_TIMEOUT_MS } from '@/src/services/api/apiClient';

import type { SyncContext } from './syncContext';

/** A full page may never arrive in time on a slow connection, so each timeout reduces the size for the next run. */
const PAGE_SIZE_DIVISOR = 4;
const MIN_PAGE_SIZE = 50;

interface FetchedPage extends PullResponse {
  /** Undefined if the app was suspended, or its clock was changed, during the request. */
  clockOffsetMs: number | undefined;
}

type RunTransaction = (work: (transaction: Transaction) => Promise<void>) => Promise<void>;

async function fetchPage(
  { api, clock, token, signal, timeoutCount = 0 }: SyncContext,
  cursor: string
): Promise<FetchedPage> {
  const limit = Math.max(MIN_PAGE_SIZE, Math.ceil(SYNC_LIMITS.pullPageSize / PAGE_SIZE_DIVISOR ** timeoutCount));
  const path = `/sync/pull?since=${encodeURIComponent(cursor)}&limit=${limit}`;
  const sentAt = clock.now();
  const page = await api.requestJson({ method: 'GET', path, token, signal }, pullResponseSchema);
  const receivedAt = clock.now();
  const isMeasurable = Math.abs(receivedAt - sentAt) <= DEFAULT_TIMEOUT_MS;
  return { ...page, clockOffsetMs: isMeasurable ? Date.parse(page.serverTime) - receivedAt : undefined };
}

async function storePage(transaction: Transaction, page: FetchedPage, deviceNowMs: number): Promise<void> {
  if (page.clockOffsetMs !== undefined) await storeClockOffset(transaction, page.clockOffsetMs, deviceNowMs);
  await storePullPage(transaction, page);
  if (page.hasMore) return;

  const { unsyncedLedgerId, clockOffsetMs } = await getSyncState(transaction.db);
  await reconcileLedgers(transaction, { unsyncedLedgerId, nowMs: deviceNowMs + clockOffsetMs });
  await updateSyncState(transaction, { unsyncedLedgerId: null });
}

/** Notifies the database's listeners once after `work`, so that screens do not reload for each of its transactions. */
async function batchNotifications(
  database: Database,
  work: (runTransaction: RunTransaction) => Promise<void>
): Promise<void> {
  const changedTopics = new Set<DataTopic>();
  const markChanged = (topic: DataTopic): unknown => changedTopics.add(topic);
  try {
    await work((transactionWork) => database.runTransaction(({ db }) => transactionWork({ db, markChanged })));
  } finally {
    database.notifyListeners(changedTopics);
  }
}

/** Stores the server's changes page by page, and reconciles the ledgers together with the last page. */
export function pullChanges(context: SyncContext): Promise<void> {
  const { database, clock, onPullProgress } = context;
  return batchNotifications(database, async (runTransaction) => {
    let pageRequest: Promise<FetchedPage> | undefined = fetchPage(context, (await getSyncState(database.db)).cursor);
    let recordCount = 0;
    while (pageRequest) {
      const page: FetchedPage = await pageRequest;
      // The next page downloads while this one is stored. Its failure is thrown by the next iteration.
      pageRequest = page.hasMore ? fetchPage(context, page.cursor) : undefined;
      pageRequest?.catch(() => undefined);
      await runTransaction((transaction) => storePage(transaction, page, clock.now()));
      recordCount += page.records.length;
      onPullProgress?.(recordCount);
    }
  });
}
