import { type ChildProcess, execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { vi } from 'vitest';

import { runStatement } from '@/dev/server/databaseSetup';
import { findFreePort } from '@/dev/server/ports';

/** PostgreSQL refuses to run as root. */
function getProcessOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const getId = (option: string) => Number(execFileSync('id', [option, 'postgres'], { encoding: 'utf8' }));
  return { uid: getId('-u'), gid: getId('-g') };
}

/** Debian keeps the server's programs outside PATH. */
function getSearchPath() {
  const binaryDirectory = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim();
  return [binaryDirectory, process.env.PATH].filter(Boolean).join(path.delimiter);
}

/** Starts a temporary PostgreSQL cluster that a test can crash without affecting the one that DATABASE_URL names. */
export async function startPostgresCluster() {
  const owner = getProcessOwner();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'dreamward-postgres-'));
  if (owner) chownSync(dataDirectory, owner.uid, owner.gid);
  const options = { ...owner, cwd: dataDirectory, env: { PATH: getSearchPath(), PGDATA: dataDirectory, LC_ALL: 'C' } };
  execFileSync('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'], options);

  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let postmaster: ChildProcess;
  let exit: Promise<unknown>;

  async function startPostmaster() {
    postmaster = spawn('postgres', ['-h', '127.0.0.1', '-p', String(port), '-k', ''], { ...options, stdio: 'ignore' });
    exit = once(postmaster, 'exit');
    await vi.waitFor(() => runStatement(url, 'select 1'), { timeout: 30_000 });
  }

  /** SIGQUIT ends every process of the cluster without a checkpoint, so the next start runs crash recovery. */
  async function killPostmaster() {
    postmaster.kill('SIGQUIT');
    await exit;
  }

  async function removeCluster() {
    await killPostmaster();
    rmSync(dataDirectory, { recursive: true });
  }

  await startPostmaster();
  return { url, startPostmaster, killPostmaster, removeCluster };
}
