import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { User } from '@/server/account/users';
import type { QueryExecutor } from '@/server/db/database';
import { users } from '@/server/db/schema';

import { type Cursor, isCursorAhead } from './cursor';

/** Invalidates every cursor, so that each device pushes everything again and pulls from the start. */
export async function renewAllEpochs(executor: QueryExecutor): Promise<number> {
  const update = await executor.update(users).set({ syncEpoch: sql`gen_random_uuid()` });
  return update.rowCount ?? 0;
}

/**
 * Returns the user's epoch, after renewing it if `cursor` is ahead of the server. Resetting only the device that sent
 * the cursor is not enough: its push raises the counter again, which hides the loss from the user's other devices.
 */
export async function renewEpochIfBehind(executor: QueryExecutor, user: User, cursor?: Cursor): Promise<string> {
  if (!cursor || !isCursorAhead(cursor, user)) return user.syncEpoch;

  const syncEpoch = randomUUID();
  await executor.update(users).set({ syncEpoch }).where(eq(users.id, user.id));
  return syncEpoch;
}
