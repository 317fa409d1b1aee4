import { fastifyCors } from '@fastify/cors';
import { fastifyHelmet } from '@fastify/helmet';
import { fastifyMultipart } from '@fastify/multipart';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { MINUTE_MS } from '@/server/durations';
import type { Settings } from '@/server/settings';

import { ApiError } from './ApiError';
import { handleError } from './handleError';
import { logSerializers } from './logSerializers';

export interface LogStream {
  write(line: string): void;
}

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

/** The time to receive one request, which can be a 20 MB upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Many HTTP clients send Content-Type: application/json on every request, also on one without a body. */
function allowEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else parseJson(request, body, done);
  });
}

/**
 * Closes all connections once the last response of a shutdown is sent. Fastify closes only those that are idle when
 * the shutdown starts, and would wait for the others, including a preconnection that has not sent a request.
 */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let activeRequestCount = 0;
  let isClosing = false;

  function closeConnectionsIfDrained(): void {
    if (isClosing && activeRequestCount === 0) app.server.closeAllConnections();
  }

  app.server.on('request', (_request, response) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    closeConnectionsIfDrained();
  });
}

/** Creates the Fastify instance with the behavior that all routes share. */
export async function createApp(settings: Settings, logStream?: LogStream): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers, stream: logStream },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Requests on open connections are served during shutdown, because Fastify's own 503 lacks our error format.
    return503OnClosing: false,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches this method and path');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  allowEmptyJsonBody(app);
  closeConnectionsOnShutdown(app);

  await app.register(fastifyHelmet);
  await app.register(fastifyMultipart);
  await app.register(fastifyCors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  return app;
}
