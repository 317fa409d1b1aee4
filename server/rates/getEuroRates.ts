import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { ServerContext } from '@/server/context';
import { referenceRates } from '@/server/db/schema';
import { HOUR_MS, MINUTE_MS } from '@/server/durations';
import { computeSha256 } from '@/server/hashes';

import { type EuroRates, readRatesSource } from './readRatesSource';

const REFRESH_INTERVAL_MS = HOUR_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

const NO_RATES: EuroRates = { date: null, ratesPerEuro: {} };

/** Returns the cached rates, refreshing them when due. While the source fails, the last cached rates stay in use. */
export async function getEuroRates(
  { database, clock, settings }: ServerContext,
  log: FastifyBaseLogger
): Promise<EuroRates> {
  const source = settings.RATES_SOURCE;
  if (source === undefined) return NO_RATES;

  const sourceHash = computeSha256(source);
  const [cached] = await database.select().from(referenceRates).where(eq(referenceRates.sourceHash, sourceHash));
  if (cached && clock.now() < cached.refreshAt.getTime()) return cached;

  const latest = await readRatesSource(source).catch((error: unknown) => {
    log.error({ err: error }, 'failed to read RATES_SOURCE');
    return undefined;
  });
  const refreshAt = new Date(clock.now() + (latest ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS));
  await database
    .insert(referenceRates)
    .values({ sourceHash, refreshAt, ...(latest ?? NO_RATES) })
    .onConflictDoUpdate({ target: referenceRates.sourceHash, set: { refreshAt, ...latest } });
  return latest ?? cached ?? NO_RATES;
}
