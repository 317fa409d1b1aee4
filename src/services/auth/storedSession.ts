import { sessionSchema, type Session } from '@/core/api/auth';
import type { Database } from '@/db/database';
import { findSyncState } from '@/db/sync/state';

import { readJsonItem, type KeyValueStorage } from './keyValueStorage';

export const SESSION_KEY = 'dreamward.session';

export function saveSession(secureStorage: KeyValueStorage, session: Session): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}

/** Discards a session that does not own `database`, such as one that the iOS keychain kept through a reinstall. */
export async function loadSession(secureStorage: KeyValueStorage, database: Database): Promise<Session | null> {
  const session = await readJsonItem(secureStorage, SESSION_KEY, sessionSchema);
  if (!session || session.userId === (await findSyncState(database.db))?.userId) return session;
  await removeSession(secureStorage);
  return null;
}
