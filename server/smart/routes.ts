import { parseResultSchema } from '@/core/api/smart';
import { tipsRequestSchema, tipsResponseSchema } from '@/core/api/tips';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';

import { InputError } from './common/InputError';
import { getSubscriberId, requireEntitlement } from './entitlement';
import { QueueFullError } from './pool/parserPool';
import { readParseRequest } from './readParseRequest';
import { generateTips } from './tips/generateTips';

/** The response is observed because the request already emits 'close' when its body has been read. */
function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort(new ApiError('invalid_request', 'the client disconnected'));
  if (response.destroyed) abortRequest();
  else response.once('close', abortRequest);
  return controller.signal;
}

/** Every route of this plugin requires a proof and counts against the daily quota. None requires a session. */
export const smartRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  requireEntitlement(app, context);

  app.post('/smart/parse', { schema: { response: { 200: parseResultSchema } } }, async (request, reply) => {
    const parseRequest = await readParseRequest(request);
    try {
      return await context.parserPool.parse(parseRequest, createDisconnectSignal(reply));
    } catch (error) {
      if (error instanceof InputError) throw new ApiError(error.code, error.message);
      if (!(error instanceof QueueFullError)) throw error;

      await context.rateLimiters.smartRequestsPerSubscriber.refund(getSubscriberId(request));
      throw new ApiError('server_busy', 'the parser queue is full', { retryAfterSeconds: 10 });
    }
  });

  const tipsSchema = { body: tipsRequestSchema, response: { 200: tipsResponseSchema } };
  app.post('/smart/tips', { schema: tipsSchema }, async ({ body }) => generateTips(body));
};
