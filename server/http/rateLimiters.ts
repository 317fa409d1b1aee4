import type { ErrorCode } from '@/core/api/errors';
import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '@/server/db/database';
import { rateLimits } from '@/server/db/schema';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/server/durations';
import { computeHmac } from '@/server/hashes';
import type { Settings } from '@/server/settings';

import { ApiError } from './ApiError';

export interface RateLimiter {
  /** Counts one request for `key`, and throws an ApiError with status 429 if that exceeds the limit. */
  consume(key: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(key: string): Promise<void>;
}

export interface RateLimiters {
  codesPerAddress: RateLimiter;
  codesPerCaller: RateLimiter;
  signInsPerCaller: RateLimiter;
  photosPerUser: RateLimiter;
  smartRequestsPerSubscriber: RateLimiter;
}

/** The counters are in PostgreSQL, so all server processes share them. */
export function createRateLimiters(database: Database, settings: Settings): RateLimiters {
  // Hashing keeps e-mail and IP addresses out of the table.
  const hashKey = (key: string): string => computeHmac(settings.HASH_SECRET, key);

  function createLimiter(name: string, limit: number, windowMs: number, code: ErrorCode = 'rate_limited'): RateLimiter {
    const limiter = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limit,
      duration: windowMs / SECOND_MS,
    });

    return {
      async consume(key) {
        try {
          await limiter.consume(hashKey(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          throw new ApiError(code, `the limit of ${limit} requests in ${windowMs / HOUR_MS} h is exceeded`, {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS),
          });
        }
      },
      async refund(key) {
        await limiter.reward(hashKey(key));
      },
    };
  }

  const smartQuota = settings.DAILY_SMART_REQUESTS_PER_SUBSCRIBER;
  return {
    codesPerAddress: createLimiter('codesPerAddress', settings.HOURLY_CODES_PER_ADDRESS, HOUR_MS),
    codesPerCaller: createLimiter('codesPerCaller', settings.HOURLY_CODES_PER_CALLER, HOUR_MS),
    signInsPerCaller: createLimiter('signInsPerCaller', settings.HOURLY_SIGN_INS_PER_CALLER, HOUR_MS),
    photosPerUser: createLimiter('photosPerUser', settings.DAILY_PHOTOS_PER_USER, DAY_MS),
    smartRequestsPerSubscriber: createLimiter('smartRequestsPerSubscriber', smartQuota, DAY_MS, 'quota_exceeded'),
  };
}

/** Identifies a caller by IPv4 address or by IPv6 /64 prefix, because one subscriber controls the whole prefix. */
export function getCallerKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}
