import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { ParseResult } from '@/core/api/smart';

import { InputError } from '../common/InputError';
import type { ParseRequest } from '../parseInput';

import type { WorkerResponse } from './protocol';

export interface WorkerOptions {
  /** The path of worker.ts or of its bundle. */
  workerPath: string;
  /** The limit for one request, excluding its time in the queue. */
  timeoutMs: number;
  /** The limit for the resident set of one worker. */
  maxMemoryBytes: number;
}

function forkWorker({ workerPath, maxMemoryBytes }: WorkerOptions): ChildProcess {
  return fork(workerPath, [String(maxMemoryBytes)], {
    // Workers parse untrusted files, so they inherit no variable of the server. This one limits glibc's fragmentation.
    env: { MALLOC_ARENA_MAX: '2' },
    execArgv: workerPath.endsWith('.ts') ? ['--import', 'tsx'] : [],
    // The default, JSON, cannot carry a Uint8Array.
    serialization: 'advanced',
  });
}

/** Sends `request` and waits for the first of the response, the child's exit, the timeout and the abort of `signal`. */
function exchangeMessages(
  child: ChildProcess,
  request: ParseRequest,
  options: WorkerOptions,
  signal?: AbortSignal
): Promise<WorkerResponse> {
  const { timeoutMs, maxMemoryBytes } = options;
  const controller = new AbortController();
  const waitOptions = { signal: controller.signal };
  const throwLimitError = (message: string): never => {
    throw new InputError('resource_limit_exceeded', message);
  };

  const outcomes: Promise<WorkerResponse>[] = [
    once(child, 'message', waitOptions).then(([response]) => response),
    once(child, 'exit', waitOptions).then(() =>
      throwLimitError(`the parser crashed or exceeded ${maxMemoryBytes} bytes of memory`)
    ),
    setTimeout(timeoutMs, `parsing exceeded the timeout of ${timeoutMs} ms`, waitOptions).then(throwLimitError),
  ];
  if (signal) outcomes.push(once(signal, 'abort', waitOptions).then(() => Promise.reject(signal.reason)));

  // A failed write means that the child is unusable. Its exit settles the request.
  child.send(request, (error) => error && child.kill('SIGKILL'));
  return Promise.race(outcomes).finally(() => controller.abort());
}

/** Runs one request at a time in a child process, which starts on first use and again after any failure. */
export class WorkerProcess {
  private child: ChildProcess | undefined;

  constructor(private readonly options: WorkerOptions) {}

  async parse(request: ParseRequest, signal?: AbortSignal): Promise<ParseResult> {
    signal?.throwIfAborted();
    if (!this.child?.connected) this.child = forkWorker(this.options);
    const response = await exchangeMessages(this.child, request, this.options, signal).catch(async (error: unknown) => {
      await this.kill();
      throw error;
    });

    if ('inputError' in response) throw new InputError(response.inputError.code, response.inputError.message);
    if ('unexpectedError' in response) throw response.unexpectedError;
    return response.result;
  }

  /** A worker holds no state and can be blocked in native code, so it gets no chance to exit by itself. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = undefined;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }
}
