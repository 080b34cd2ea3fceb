import { constants } from 'node:zlib';

import { LIMITS } from '@baton/domain';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { type Config } from './config';
import { type Clock, openContext, type ServerContext } from './context';
import { FEATURE_ROUTES } from './features';
import { authenticate } from './features/identity/sessions';
import { scheduleHousekeeping } from './housekeeping';
import { type Api } from './http/api';
import { answerError } from './http/errorHandler';
import { registerProtection } from './http/protection';
import { registerWebApp } from './http/webApp';
import { attachSockets } from './realtime/sockets';

const CLOSING_GRACE_MS = 5000;

function registerApi(api: Api, context: ServerContext): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    const { headers } = request;
    // Some clients name a content type although they send no body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type'];
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.isPublic) return;
    request.caller = await authenticate(
      context,
      /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1],
    );
  });

  const open = { config: { isPublic: true }, schema: { security: [] } };
  api.get('/health', open, async () => {
    await context.db.selectFrom('installation').select('epoch').execute();
    return { status: 'ok' };
  });
  api.get('/openapi.json', open, async () => api.swagger());
  for (const registerRoutes of FEATURE_ROUTES) registerRoutes(api, context);
}

/** The whole product, ready to listen. Closing `app` closes the sockets and the database too. */
export async function buildServer({
  config,
  clock,
}: {
  config: Config;
  clock?: Clock;
}): Promise<{ app: Api; context: ServerContext }> {
  const context = await openContext(config, clock);
  const app = Fastify({
    logger: { level: config.logLevel },
    // Fastify's own request lines hold the address, and with it invite and device codes.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies ?? false,
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type and document the routes; parsing a large page again would be slow.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(answerError);
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.debug({ method, route: routeOptions.url, statusCode, elapsedTime });
  });
  // A connection that falls idle after closing began would stay open until its keep-alive ends.
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
  });
  app.addHook('onClose', () => context.db.destroy());

  await registerProtection(app, config);
  await app.register(compress, {
    threshold: 4096,
    globalDecompression: false,
    // A first sync still shrinks tenfold at these levels, in a third to a half of the time.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Baton API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });
  await registerWebApp(app, config.webDir);
  await app.register(async (api: Api) => registerApi(api, context));
  await attachSockets(app, context);
  scheduleHousekeeping(app, context);
  return { app, context };
}
