import { randomUUID } from 'node:crypto';

import { afterEach, expect, test, vi } from 'vitest';

import { createTimeOrderedId } from '@/core/records/timeOrderedIds';

afterEach(() => vi.useRealTimers());

function createIdAt(epochMs: number) {
  vi.setSystemTime(epochMs);
  return createTimeOrderedId(randomUUID());
}

test('ids sort in the order of their creation times', () => {
  const ids = Array.from({ length: 100 }, (_, index) => createIdAt(1000 + index));

  expect([...ids].sort()).toEqual(ids);
});

test('ids of the same millisecond are distinct', () => {
  expect(new Set(Array.from({ length: 1000 }, () => createIdAt(1000))).size).toBe(1000);
});
