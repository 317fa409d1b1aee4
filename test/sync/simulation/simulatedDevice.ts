import type { Clock } from '@/core/clock';
import { FREE_ENTITLEMENT } from '@/core/plans';
import { Database } from '@/db/database';
import { runWrite, type Writer } from '@/db/write/writer';
import { openNodeDriver, readMigrationScripts } from '@/test/support/nodeDriver';

const MIGRATION_SCRIPTS = readMigrationScripts();

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** A device on a SQLite file, with its own clock error. Its ids are sequential, so that a run is reproducible. */
export async function createSimulatedDevice(index: number, filePath: string, trueClock: Clock) {
  let idCount = 0;
  let remainingStatementCount = Infinity;

  async function openDatabase() {
    const driver = openNodeDriver(filePath);
    const executeStatement: typeof driver.executeStatement = (sql, parameters) => {
      remainingStatementCount -= 1;
      if (remainingStatementCount < 0) throw new Error('the app was killed');
      return driver.executeStatement(sql, parameters);
    };
    const database = await Database.open({ ...driver, executeStatement }, MIGRATION_SCRIPTS);
    // The simulation has no power loss, so commits need not wait for the disk.
    await driver.executeScript('pragma synchronous = off');
    return database;
  }

  const device = {
    index,
    database: await openDatabase(),
    clockErrorMs: 0,
    /** True from a change of `clockErrorMs` until the next stored pull. */
    hasUnmeasuredClockChange: false,
    clock: { now: (): number => trueClock.now() + device.clockErrorMs },
    createId: () => `${index}-${(idCount += 1)}`,
    getEntitlement: () => FREE_ENTITLEMENT,
    write: (work: (writer: Writer) => Promise<unknown>): Promise<unknown> => runWrite(device, work),

    /** Lets `work` run `statementCount` SQL statements, and then restarts the app. */
    async runUntilKilled(statementCount: number, work: () => Promise<void>) {
      remainingStatementCount = statementCount;
      await work().catch((error) => {
        if (remainingStatementCount >= 0) throw error;
      });
      remainingStatementCount = Infinity;
      await device.database.close();
      device.database = await openDatabase();
    },
  };
  return device;
}
