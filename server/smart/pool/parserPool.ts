import type { ParseResult } from '@/core/api/smart';

import type { ParseRequest } from '../parseInput';

import { WorkerProcess, type WorkerOptions } from './WorkerProcess';

export interface ParserPoolOptions extends WorkerOptions {
  workerCount: number;
  /** How many requests may wait while every worker is busy. */
  maxQueueLength: number;
}

export interface ParserPool {
  /** Rejects with InputError, QueueFullError or the reason of `signal`. Any other error is a defect in a parser. */
  parse(request: ParseRequest, signal?: AbortSignal): Promise<ParseResult>;
  close(): Promise<void>;
}

export class QueueFullError extends Error {
  override readonly name = 'QueueFullError';
}

/** Creates a bounded pool of child processes. A crash, a timeout or the memory limit fails one request only. */
export function createParserPool(options: ParserPoolOptions): ParserPool {
  const workers = Array.from({ length: options.workerCount }, () => new WorkerProcess(options));
  // A stack, so that under a light load one worker stays warm and the others never start.
  const idleWorkers = [...workers];
  const waiters = new Set<(worker: WorkerProcess) => void>();
  let isClosed = false;

  async function acquireWorker(signal?: AbortSignal): Promise<WorkerProcess> {
    signal?.throwIfAborted();
    const idleWorker = idleWorkers.pop();
    if (idleWorker) return idleWorker;
    if (waiters.size >= options.maxQueueLength) {
      throw new QueueFullError(`${workers.length} workers are busy and ${waiters.size} requests are queued`);
    }

    return new Promise((resolve, reject) => {
      waiters.add(resolve);
      signal?.addEventListener('abort', () => {
        if (waiters.delete(resolve)) reject(signal.reason);
      });
    });
  }

  function releaseWorker(worker: WorkerProcess): void {
    const [resolveOldestWaiter] = waiters;
    if (resolveOldestWaiter) {
      waiters.delete(resolveOldestWaiter);
      resolveOldestWaiter(worker);
    } else {
      idleWorkers.push(worker);
    }
  }

  return {
    async parse(request, signal) {
      const worker = await acquireWorker(signal);
      try {
        if (isClosed) throw new Error('the parser pool is closed');
        return await worker.parse(request, signal);
      } finally {
        releaseWorker(worker);
      }
    },

    async close() {
      isClosed = true;
      await Promise.all(workers.map((worker) => worker.kill()));
    },
  };
}
