import { beforeEach, expect, test, vi } from 'vitest';

import { openExpoDriver } from '@/db/expoDriver';

const preparedStatements = vi.hoisted(() => []);

// Like a SQLite statement, this one has a single cursor: a second execution replaces the rows of the first.
vi.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    closeAsync: async () => undefined,
    async prepareAsync() {
      let boundParameters;
      const statement = {
        finalizeAsync: vi.fn(async () => undefined),
        async executeForRawResultAsync(parameters) {
          if (parameters.includes('invalid')) throw new Error('constraint failed');
          boundParameters = parameters;
          return { getAllAsync: async () => [boundParameters] };
        },
      };
      preparedStatements.push(statement);
      return statement;
    },
  }),
}));

beforeEach(() => {
  preparedStatements.length = 0;
});

test('consecutive executions of the same SQL prepare it once', async () => {
  const driver = await openExpoDriver('test.db');

  await driver.executeStatement('select ?', [1]);
  await driver.executeStatement('select ?', [2]);

  expect(preparedStatements).toHaveLength(1);
});

test('overlapping executions of the same SQL each return their own rows', async () => {
  const driver = await openExpoDriver('test.db');
  await driver.executeStatement('select ?', [0]);

  const results = await Promise.all([1, 2].map((value) => driver.executeStatement('select ?', [value])));

  expect(results).toEqual([[[1]], [[2]]]);
});

test('close finalizes every statement once, including one that failed', async () => {
  const driver = await openExpoDriver('test.db');
  await Promise.allSettled([1, 2, 'invalid'].map((value) => driver.executeStatement('select ?', [value])));

  await driver.close();

  expect(preparedStatements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length)).toEqual([1, 1, 1]);
});
