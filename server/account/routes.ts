import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { deleteSession, getSession, requireSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';

import { deleteUser } from './users';

export const accountRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  requireSession(app, context);

  app.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(context, getSession(request));
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    const { userId } = getSession(request);
    await deleteUser(context.database, userId);
    // An operator needs this line to repeat the deletion after restoring an older backup.
    request.log.warn({ userId }, 'account deleted');
    return reply.code(204).send();
  });
};
