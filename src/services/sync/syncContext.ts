import type { Clock } from '@/core/clock';
import type { Database } from '@/db/database';
import type { ApiClient } from '@/src/services/api/apiClient';

export interface SyncContext {
  /** Must belong to the account of `token`; see `claimDatabase`. */
  database: Database;
  clock: Clock;
  api: ApiClient;
  token: string;
  /** Aborting it ends the run at the current or the next request. */
  signal?: AbortSignal;
  /** The number of runs that have timed out since the last complete one. */
  timeoutCount?: number;
  /** Called after each page with the number of records that the current pull has stored. */
  onPullProgress?: (recordCount: number) => void;
}
