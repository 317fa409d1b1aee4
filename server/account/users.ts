import { and, eq, sql } from 'drizzle-orm';

import { type Database, type QueryExecutor, runTransaction } from '@/server/db/database';
import { identities, signInCodes, users } from '@/server/db/schema';
import { ApiError } from '@/server/http/ApiError';

export type User = typeof users.$inferSelect;

export interface ProviderIdentity {
  issuer: string;
  subject: string;
  verifiedEmail: string | null;
}

/** An account can be deleted between the check of a session and the queries of its request. */
function requireUser([user]: User[]): User {
  if (!user) throw new ApiError('unauthorized', 'the account was deleted');
  return user;
}

export async function getUser(executor: QueryExecutor, userId: string): Promise<User> {
  return requireUser(await executor.select().from(users).where(eq(users.id, userId)));
}

/** Serializes the writes of one user, and the deletion of the account, until `transaction` ends. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<User> {
  return requireUser(await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

/** A null `email` matches no user, so it always creates one. */
export async function findOrCreateUserByEmail(
  executor: QueryExecutor,
  email: string | null,
  nowMs: number
): Promise<User> {
  const rows = await executor
    .insert(users)
    .values({ email, createdAt: new Date(nowMs) })
    // DO NOTHING would not return the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return requireUser(rows);
}

/** A new identity joins an existing account only through an address that its provider has verified. */
export function findOrCreateUserByIdentity(
  database: Database,
  { issuer, subject, verifiedEmail }: ProviderIdentity,
  nowMs: number
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    // Serializes concurrent first sign-ins of one identity, for which there is no row to lock yet.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${issuer}), hashtext(${subject}))`);
    const [match] = await transaction
      .select({ user: users })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
    if (match) return match.user;

    const user = await findOrCreateUserByEmail(transaction, verifiedEmail, nowMs);
    await transaction.insert(identities).values({ issuer, subject, userId: user.id });
    return user;
  });
}

/** Foreign keys cascade the deletion to the user's sessions, identities, records and photos. */
export function deleteUser(database: Database, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user?.email) await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
  });
}
