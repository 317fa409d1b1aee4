import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { RequestError } from '@/src/services/api/requestError';
import { SyncScheduler } from '@/src/services/sync/syncScheduler';

const SERVER_ERROR = new RequestError('internal_error', 'failed', { status: 500 });
const TIMEOUT_ERROR = new RequestError('timeout', 'no response');

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => vi.useRealTimers());

function createScheduler(work: (timeoutCount: number) => Promise<unknown> = async () => {}) {
  const startTimes: number[] = [];
  const callbacks = { onActivityChange: vi.fn(), onUnauthorized: vi.fn(), reportError: vi.fn() };
  const runSync = async (_signal: AbortSignal, timeoutCount: number) => {
    startTimes.push(Date.now());
    await work(timeoutCount);
  };
  return { ...callbacks, startTimes, scheduler: new SyncScheduler({ ...callbacks, runSync }) };
}

it('runs once after a burst of edits', async () => {
  const { scheduler, startTimes } = createScheduler();
  scheduler.syncSoon();
  await vi.advanceTimersByTimeAsync(500);
  scheduler.syncSoon();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([1500]);
});

it('follows a run with one more for the requests made during it', async () => {
  const { scheduler, startTimes } = createScheduler(() => new Promise((resolve) => setTimeout(resolve, 300)));
  for (let requestCount = 0; requestCount < 3; requestCount += 1) scheduler.syncNow();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([0, 300]);
});

it('doubles the delay after each 5xx response', async () => {
  const { scheduler, startTimes } = createScheduler(() => Promise.reject(SERVER_ERROR));
  scheduler.syncNow();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(startTimes).toEqual([0, 2000, 6000, 14_000, 30_000]);
});

it('waits for Retry-After', async () => {
  const error = new RequestError('rate_limited', 'limited', { status: 429, retryAfterMs: 60_000 });
  const { scheduler, startTimes } = createScheduler(vi.fn().mockRejectedValueOnce(error));
  scheduler.syncNow();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([0, 60_000]);
});

it('stops after a 401', async () => {
  const { scheduler, startTimes, onUnauthorized } = createScheduler(() =>
    Promise.reject(new RequestError('unauthorized', 'ended'))
  );
  await scheduler.syncNow();
  await scheduler.syncNow();
  expect(onUnauthorized).toHaveBeenCalledOnce();
  expect(startTimes).toEqual([0]);
});

it('cancels a pending retry when it is stopped', async () => {
  const { scheduler, startTimes } = createScheduler(() => Promise.reject(SERVER_ERROR));
  await scheduler.syncNow();
  await scheduler.stop();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([0]);
});

it('counts the timeouts since the last complete run', async () => {
  const work = vi.fn().mockRejectedValueOnce(TIMEOUT_ERROR).mockRejectedValueOnce(SERVER_ERROR);
  const { scheduler } = createScheduler(work);
  scheduler.syncNow();
  await vi.runAllTimersAsync();
  await scheduler.syncNow();
  expect(work.mock.calls).toEqual([[0], [1], [1], [0]]);
});
