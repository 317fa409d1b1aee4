import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { openDatabase } from '@/server/db/database';
import { migrateDatabase } from '@/server/db/migrateDatabase';
import { renewAllEpochs } from '@/server/sync/epochs';

const PG_RESTORE_OPTIONS = ['--clean', '--if-exists', '--single-transaction', '--no-owner', '--no-privileges'];

/** Replaces the content of the database with a dump in pg_dump's custom format. A failure changes nothing. */
export async function loadDump(databaseUrl: string, dumpPath: string): Promise<void> {
  // The password is passed in the environment, because other users of the host can read a process's arguments.
  const url = new URL(databaseUrl);
  const env = { ...process.env, PGPASSWORD: decodeURIComponent(url.password) || process.env.PGPASSWORD };
  url.password = '';
  await promisify(execFile)('pg_restore', [...PG_RESTORE_OPTIONS, `--dbname=${url.href}`, dumpPath], { env });
}

/** Migrates a restored database and renews its sync epochs. Returns the number of accounts. */
export async function finishRestore(databaseUrl: string): Promise<number> {
  await migrateDatabase(databaseUrl);
  const database = openDatabase({ url: databaseUrl, poolSize: 1, onConnectionError: console.error });
  try {
    return await renewAllEpochs(database);
  } finally {
    await database.$client.end();
  }
}
