import { randomBytes } from 'node:crypto';

import type { Session } from '@/core/api/auth';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { User } from '@/server/account/users';
import type { ServerContext } from '@/server/context';
import { sessions } from '@/server/db/schema';
import { DAY_MS, HOUR_MS } from '@/server/durations';
import { computeSha256 } from '@/server/hashes';
import { ApiError } from '@/server/http/ApiError';

type StoredSession = typeof sessions.$inferSelect;
type SessionContext = Pick<ServerContext, 'database' | 'clock' | 'settings'>;

const TOKEN_BYTES = 32;
const SESSION_DECORATOR = 'session';

/** Use extends a session, but at most once in this interval, so that most requests write nothing. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

function computeExpiry({ clock, settings }: SessionContext): Date {
  return new Date(clock.now() + settings.SESSION_LIFETIME_DAYS * DAY_MS);
}

export async function createSession(context: SessionContext, user: User): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await context.database
    .insert(sessions)
    .values({ tokenHash: computeSha256(token), userId: user.id, expiresAt: computeExpiry(context) });
  return { token, userId: user.id, email: user.email };
}

export async function deleteSession({ database }: SessionContext, { tokenHash }: StoredSession): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

async function renewSession(context: SessionContext, session: StoredSession): Promise<void> {
  const expiresAt = computeExpiry(context);
  if (expiresAt.getTime() - session.expiresAt.getTime() < RENEWAL_INTERVAL_MS) return;
  await context.database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, session.tokenHash));
}

/** Requires a valid bearer token on every route of the plugin `app`. The check runs before the body is read. */
export function requireSession(app: FastifyInstance, context: SessionContext): void {
  const sessionQuery = context.database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  app.decorateRequest(SESSION_DECORATOR, null);
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const [session] = token ? await sessionQuery.execute({ tokenHash: computeSha256(token) }) : [];
    if (!session || session.expiresAt.getTime() <= context.clock.now()) {
      throw new ApiError('unauthorized', 'the bearer token is missing, expired or revoked');
    }
    await renewSession(context, session);
    request.setDecorator(SESSION_DECORATOR, session);
  });
}

/** Throws if the route's plugin did not call `requireSession`. */
export function getSession(request: FastifyRequest): StoredSession {
  return request.getDecorator<StoredSession>(SESSION_DECORATOR);
}
