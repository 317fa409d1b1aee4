import { hasErrorCode, RequestError } from '@/src/services/api/requestError';

const DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** `idle` means that the latest run completed. */
export type SyncActivity = 'running' | 'idle' | 'failed';

interface SyncSchedulerOptions {
  /** `timeoutCount` is the number of runs that have timed out since the last complete one. */
  runSync: (signal: AbortSignal, timeoutCount: number) => Promise<void>;
  onActivityChange: (activity: SyncActivity) => void;
  /** Called for a 401, after which the scheduler starts no further run. */
  onUnauthorized: () => void;
  /** Called for failures other than those of a request. */
  reportError: (error: unknown) => void;
}

/** Exponential, with jitter so that devices do not all return at once after an outage. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1) * (1 + Math.random()));
  return error instanceof RequestError ? Math.max(backoffMs, error.retryAfterMs ?? 0) : backoffMs;
}

/** Runs one sync at a time, and retries a failed one. */
export class SyncScheduler {
  private readonly abortController = new AbortController();
  private timer?: ReturnType<typeof setTimeout>;
  private currentRuns?: Promise<void>;
  private isRunRequested = false;
  private failureCount = 0;
  private timeoutCount = 0;

  constructor(private readonly options: SyncSchedulerOptions) {}

  /** Starts a run, after the current one if there is one. Resolves when it has ended, and never rejects. */
  syncNow(): Promise<void> {
    this.isRunRequested = true;
    this.currentRuns ??= this.runWhileRequested();
    return this.currentRuns;
  }

  /** Debounces a burst of edits into one run. */
  syncSoon(): void {
    this.scheduleRun(DEBOUNCE_MS);
  }

  /** Resolves when no run uses the database any more. */
  async stop(): Promise<void> {
    this.abortController.abort();
    clearTimeout(this.timer);
    await this.currentRuns;
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.abortController.signal.aborted) this.timer = setTimeout(() => this.syncNow(), delayMs);
  }

  private async runWhileRequested(): Promise<void> {
    const { signal } = this.abortController;
    while (this.isRunRequested && !signal.aborted) {
      this.isRunRequested = false;
      clearTimeout(this.timer);
      this.options.onActivityChange('running');
      try {
        await this.options.runSync(signal, this.timeoutCount);
        this.failureCount = 0;
        this.timeoutCount = 0;
        this.options.onActivityChange('idle');
      } catch (error) {
        if (!signal.aborted) this.handleFailure(error);
      }
    }
    this.currentRuns = undefined;
  }

  private handleFailure(error: unknown): void {
    this.options.onActivityChange('failed');
    if (hasErrorCode(error, 'unauthorized')) {
      this.abortController.abort();
      this.options.onUnauthorized();
      return;
    }
    this.failureCount += 1;
    if (hasErrorCode(error, 'timeout')) this.timeoutCount += 1;
    if (!(error instanceof RequestError) && this.failureCount === 1) this.options.reportError(error);
    this.scheduleRun(getRetryDelayMs(this.failureCount, error));
  }
}
