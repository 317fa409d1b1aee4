import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE } from '@/core/api/auth';
import type { Language } from '@/core/languages';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { signInCodes } from '@/server/db/schema';
import { MINUTE_MS } from '@/server/durations';
import { computeHmac } from '@/server/hashes';
import { ApiError } from '@/server/http/ApiError';

import { CODE_MAIL_TEMPLATES } from './codeMail.strings';

function hashCode({ settings }: ServerContext, email: string, code: string): string {
  return computeHmac(settings.HASH_SECRET, `${email} ${code}`);
}

/** Sends a new code, which replaces any earlier one. It does not look up whether the address has an account. */
export async function sendSignInCode(context: ServerContext, email: string, language: Language): Promise<void> {
  const { database, clock, mailer } = context;
  const code = String(randomInt(10 ** SIGN_IN_CODE.length)).padStart(SIGN_IN_CODE.length, '0');
  const row = {
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });

  const { subject, paragraphs } = CODE_MAIL_TEMPLATES[language](code, SIGN_IN_CODE.lifetimeMinutes);
  try {
    await mailer.sendMail({ to: email, subject, text: paragraphs.join('\n\n') });
  } catch (error) {
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message', { cause: error });
  }
}

/** Deletes the code if it is correct, and throws otherwise. */
export async function consumeSignInCode(context: ServerContext, email: string, code: string): Promise<void> {
  const { database, clock } = context;
  // The attempt is counted before the comparison, so concurrent requests cannot exceed the limit.
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, SIGN_IN_CODE.maxAttemptCount),
        gt(signInCodes.expiresAt, new Date(clock.now()))
      )
    );
  if (attempt.rowCount === 0) {
    throw new ApiError('code_expired', 'the code has expired, was used or had too many attempts; request a new one');
  }

  const deletion = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))));
  if (deletion.rowCount === 0) throw new ApiError('code_incorrect', 'the code is incorrect');
}
