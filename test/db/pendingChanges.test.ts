import { expect, test, vi } from 'vitest';

import { Database } from '@/db/database';
import { listRejections } from '@/db/sync/pushResults';
import { countPendingChanges } from '@/db/sync/state';
import { openNodeDriver, readMigrationScripts } from '@/test/support/nodeDriver';

async function explainStatements(runQuery) {
  const driver = openNodeDriver();
  const executeStatement = vi.fn(driver.executeStatement);
  const { db } = await Database.open({ ...driver, executeStatement }, readMigrationScripts());
  executeStatement.mockClear();
  await runQuery(db);

  const plans = executeStatement.mock.calls.map(([sql, parameters]) =>
    driver.executeStatement(`explain query plan ${sql}`, parameters)
  );
  return (await Promise.all(plans)).map(String);
}

test.each([
  ['the pending count', countPendingChanges],
  ['the list of rejections', (db) => listRejections(db, 20)],
])('%s scans no table', async (_name, runQuery) => {
  const plans = await explainStatements(runQuery);

  expect(plans).not.toEqual([]);
  expect(plans.filter((plan) => !plan.includes('INDEX'))).toEqual([]);
});
