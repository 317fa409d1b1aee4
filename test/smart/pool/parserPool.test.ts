import path from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { InputError } from '@/server/smart/common/InputError';
import { createParserPool, QueueFullError, type ParserPoolOptions } from '@/server/smart/pool/parserPool';

import { OPTIONS } from '../receipts/readPrintedLines';

const PID = /^\d+$/;

/** Starts a pool of scriptedWorker.ts, and returns a function that runs one of its commands. */
function startPool(overrides: Partial<ParserPoolOptions> = {}) {
  const pool = createParserPool({
    workerPath: path.join(import.meta.dirname, 'scriptedWorker.ts'),
    workerCount: 1,
    maxQueueLength: 1,
    timeoutMs: 30_000,
    maxMemoryBytes: 400 * 1024 ** 2,
    ...overrides,
  });
  onTestFinished(() => pool.close());

  return async (text: string, { file, signal }: { file?: Uint8Array; signal?: AbortSignal } = {}) => {
    const { transcript } = await pool.parse({ options: OPTIONS, text, file }, signal);
    return transcript;
  };
}

describe('the parser pool', () => {
  it('reuses one child process', async () => {
    const runCommand = startPool();

    const pid = await runCommand('getPid');

    expect(pid).not.toBe(String(process.pid));
    expect(await runCommand('getPid')).toBe(pid);
  });

  it('passes a file as bytes', async () => {
    expect(await startPool()('describeFile', { file: Uint8Array.of(0, 128, 255) })).toBe('true 0,128,255');
  });

  it("hides the server's environment from workers", async () => {
    vi.stubEnv('SERVER_SECRET', 'secret');

    expect(await startPool()('getSecret')).toBe('undefined');
  });

  it('rethrows an InputError with its class and code', async () => {
    await expect(startPool()('throwInputError')).rejects.toStrictEqual(new InputError('no_table', 'file has no table'));
  });

  it('does not report a defect in a parser as bad input', async () => {
    const request = startPool()('throwTypeError');

    await expect(request).rejects.toThrow('parser defect');
    await expect(request).rejects.not.toBeInstanceOf(InputError);
  });

  it.each([
    ['a crash', 'crash', {}, /crashed/],
    ['native memory past the limit', 'allocate', {}, /memory/],
    ['a timeout', 'block', { timeoutMs: 4000 }, /timeout/],
  ])('loses only the request that causes %s', async (_, command, overrides, message) => {
    const runCommand = startPool(overrides);

    const [failed, queued] = await Promise.allSettled([runCommand(command), runCommand('getPid')]);

    expect(failed).toMatchObject({
      reason: { code: 'resource_limit_exceeded', message: expect.stringMatching(message) },
    });
    expect(queued).toMatchObject({ value: expect.stringMatching(PID) });
  });

  it('rejects a request while the queue is full, without waiting for a worker', async () => {
    const runCommand = startPool();
    const acceptedRequests = [runCommand('getPid'), runCommand('getPid')];

    await expect(Promise.race([...acceptedRequests, runCommand('getPid')])).rejects.toBeInstanceOf(QueueFullError);
    await Promise.all(acceptedRequests);
  });

  it('frees the worker of an aborted request', async () => {
    const runCommand = startPool();
    const controller = new AbortController();
    await runCommand('getPid');
    const request = runCommand('block', { signal: controller.signal });

    controller.abort();

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
    expect(await runCommand('getPid')).toMatch(PID);
  });

  it('keeps the worker when a queued request is aborted', async () => {
    const runCommand = startPool();
    const controller = new AbortController();
    const runningRequest = runCommand('getPid');
    const queuedRequest = runCommand('crash', { signal: controller.signal });

    controller.abort();

    await expect(queuedRequest).rejects.toMatchObject({ name: 'AbortError' });
    const pid = await runningRequest;
    expect(await runCommand('getPid')).toBe(pid);
  });
});
