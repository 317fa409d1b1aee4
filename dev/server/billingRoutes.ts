import type { Clock } from '@/core/clock';
import type { Entitlement } from '@/core/plans';
import { offsetDateTimeSchema } from '@/core/records/fields';
import { DAY_MS } from '@/server/durations';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { signProof } from './entitlementProofs';

const DEFAULT_GRANT_MS = 30 * DAY_MS;

const grantRequestSchema = z.object({
  subject: z.string().min(1).default('dev-subscriber'),
  vipExpiresAt: offsetDateTimeSchema.optional(),
});

export const billingRoutes: FastifyPluginAsyncZod<{ clock: Clock }> = async (app, { clock }) => {
  app.post('/dev/billing/grant', { schema: { body: grantRequestSchema } }, async ({ body }): Promise<Entitlement> => {
    const expiresAt = new Date(body.vipExpiresAt ?? clock.now() + DEFAULT_GRANT_MS);
    return { plan: 'vip', vipExpiresAt: expiresAt.toISOString(), proof: await signProof(body.subject, expiresAt) };
  });
};
