import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { addToReadBatch, waitForReadBatch } from '@/src/services/readBatches';

function createPendingRead() {
  let resolveRead!: (data: string) => void;
  const read = new Promise<string>((resolve) => (resolveRead = resolve));
  return { read, resolveRead };
}

async function isSettled(promise: Promise<unknown>) {
  return Promise.race([promise.then(() => true), setImmediate(false)]);
}

test('a read settles only with the reads that overlap it', async () => {
  const { read, resolveRead } = createPendingRead();
  const results = [addToReadBatch(Promise.resolve('fast')), addToReadBatch(read)] as const;

  expect(await isSettled(results[0])).toBe(false);
  resolveRead('slow');
  expect(await Promise.all(results)).toEqual(['fast', 'slow']);
});

test("a read that starts after a batch's first read has settled does not wait for that batch", async () => {
  const { read, resolveRead } = createPendingRead();
  addToReadBatch(Promise.resolve('first'));
  addToReadBatch(read);
  await setImmediate();

  expect(await isSettled(addToReadBatch(Promise.resolve('later')))).toBe(true);
  resolveRead('slow');
});

test('a failed read rejects only its own caller', async () => {
  const error = new Error('disk I/O error');

  const results = await Promise.allSettled([
    addToReadBatch(Promise.reject(error)),
    addToReadBatch(Promise.resolve('rows')),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 'rows' },
  ]);
});

test('a query that runs on each call of `then` runs once', async () => {
  const then = vi.fn((onFulfilled) => Promise.resolve('rows').then(onFulfilled));

  await addToReadBatch({ then } as PromiseLike<string>);

  expect(then).toHaveBeenCalledOnce();
});

test('waitForReadBatch waits for the open batch', async () => {
  const { read, resolveRead } = createPendingRead();
  addToReadBatch(read);
  const completion = waitForReadBatch();

  expect(await isSettled(completion)).toBe(false);
  resolveRead('rows');
  expect(await isSettled(completion)).toBe(true);
});
