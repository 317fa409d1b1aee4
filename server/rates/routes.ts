import { ratesQuerySchema, ratesResponseSchema } from '@/core/api/rates';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerContext } from '@/server/context';

import { getEuroRates } from './getEuroRates';
import { rebaseRates } from './rebaseRates';

export const ratesRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  app.get(
    '/rates',
    { schema: { querystring: ratesQuerySchema, response: { 200: ratesResponseSchema } } },
    async ({ query, log }) => rebaseRates(await getEuroRates(context, log), query.base)
  );
};
