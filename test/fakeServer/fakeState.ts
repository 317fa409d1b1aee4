import type { Clock } from '@/core/clock';
import type { RecordVersion } from '@/core/records/versions';
import { ApiError } from '@/server/http/ApiError';
import type { SyncState } from '@/server/sync/cursor';
import type { Restamp } from '@/server/sync/mergePush';

import type { FakeRequest } from './fakeHttp';

export interface FakeAccount extends SyncState {
  userId: string;
  email: string;
  tokens: string[];
  versionsByKey: Record<string, RecordVersion & { sequence: number }>;
  restamps: Restamp[];
  photosByKey: Record<string, { contentType: string; base64: string }>;
}

export interface FakeState {
  clock: Clock;
  /** JSON values only, so that a backup is a string. */
  accounts: FakeAccount[];
  codesByEmail: Map<string, { code: string; attemptCount: number; expiresAtMs: number }>;
}

export function requireAccount({ accounts }: FakeState, { headers }: FakeRequest) {
  const token = headers.get('authorization')?.replace('Bearer ', '') ?? '';
  const account = accounts.find(({ tokens }) => tokens.includes(token));
  if (!account) throw new ApiError('unauthorized', 'the bearer token is missing or revoked');
  return { account, token };
}
