import { ENTITLEMENT_HEADER } from '@/core/api/smart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { z } from 'zod';

import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';

const SUBSCRIBER_DECORATOR = 'subscriberId';

const proofClaimsSchema = z.object({ sub: z.string().min(1), exp: z.number(), plan: z.literal('vip') });

/** Returns the subject of the request's proof. */
async function verifyProof({ settings, clock }: ServerContext, request: FastifyRequest): Promise<string> {
  const publicKey = settings.ENTITLEMENT_PUBLIC_KEY;
  if (!publicKey) throw new ApiError('smart_entry_unavailable', 'this server has no ENTITLEMENT_PUBLIC_KEY');

  try {
    const proof = z.string().parse(request.headers[ENTITLEMENT_HEADER]);
    const { payload } = await jwtVerify(proof, publicKey, { currentDate: new Date(clock.now()) });
    return proofClaimsSchema.parse(payload).sub;
  } catch (error) {
    throw new ApiError('entitlement_required', 'X-Entitlement must be a valid, unexpired VIP proof', { cause: error });
  }
}

/**
 * Requires a valid proof on every route of the plugin `app`, and counts each request against the subscriber's daily
 * quota. Both checks run before the body is read.
 */
export function requireEntitlement(app: FastifyInstance, context: ServerContext): void {
  const quota = context.rateLimiters.smartRequestsPerSubscriber;

  app.decorateRequest(SUBSCRIBER_DECORATOR, null);
  app.addHook('onRequest', async (request) => {
    const subscriberId = await verifyProof(context, request);
    await quota.consume(subscriberId);
    request.setDecorator(SUBSCRIBER_DECORATOR, subscriberId);
  });
}

/** Returns the proof's subject. Throws if the route's plugin did not call `requireEntitlement`. */
export function getSubscriberId(request: FastifyRequest): string {
  return request.getDecorator<string>(SUBSCRIBER_DECORATOR);
}
