import { runInTransaction, type SqlDriver } from './driver';

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(userVersion: number, supportedVersion: number) {
    super(`database user_version ${userVersion} is newer than the supported version ${supportedVersion}`);
  }
}

/** Applies the pending scripts in one transaction. SQLite's `user_version` counts the applied scripts. */
export async function applyMigrations(driver: SqlDriver, migrationScripts: readonly string[]): Promise<void> {
  const [versionRow] = await driver.executeStatement('pragma user_version', []);
  const userVersion = Number(versionRow?.[0]);
  if (userVersion > migrationScripts.length) throw new NewerDatabaseError(userVersion, migrationScripts.length);
  if (userVersion === migrationScripts.length) return;

  await runInTransaction(driver, async () => {
    for (const script of migrationScripts.slice(userVersion)) await driver.executeScript(script);
    await driver.executeScript(`pragma user_version = ${migrationScripts.length}`);
  });
}
