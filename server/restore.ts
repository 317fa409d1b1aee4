import path from 'node:path';
import { parseArgs } from 'node:util';

import { exitWithError } from './lifecycle';
import { finishRestore, loadDump } from './maintenance/restoreDatabase';
import { parseDatabaseUrl } from './settings';

const USAGE = 'Usage: npm run restore:server -- <dump file> | --already-restored';

async function runRestore(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'already-restored': { type: 'boolean' } },
    allowPositionals: true,
  });
  const expectedPathCount = values['already-restored'] ? 0 : 1;
  if (positionals.length !== expectedPathCount) throw new Error(USAGE);

  const databaseUrl = parseDatabaseUrl(process.env);
  const [dumpPath] = positionals;
  if (dumpPath) await loadDump(databaseUrl, path.resolve(dumpPath));
  console.log(`Restore complete. Accounts with a new sync epoch: ${await finishRestore(databaseUrl)}`);
}

runRestore().catch(exitWithError);
