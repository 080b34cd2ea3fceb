import { HEADERS } from '@baton/domain';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';

import { type Config } from '../config';
import { type Api } from './api';
import { answerOversizeHeaders } from './errorHandler';

// Per address, and sized for a 250-person office that shares one.
const REQUESTS_PER_MINUTE = 30_000;
export const SIGN_IN_RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

export async function registerProtection(app: Api, config: Config): Promise<void> {
  app.server.prependListener('clientError', answerOversizeHeaders);
  await app.register(helmet, {
    strictTransportSecurity: config.publicUrl?.startsWith('https:') ?? false,
    contentSecurityPolicy: {
      directives: {
        // Safari does not count a socket to the page's own host as 'self'.
        connectSrc: ["'self'", (request) => `ws://${hostOf(request)} wss://${hostOf(request)}`],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  // Any origin may call: the token is a header, which no browser adds by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [HEADERS.revision, 'retry-after'],
    maxAge: 7200,
  });
  if (config.rateLimit) {
    await app.register(rateLimit, { max: REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
  }
}

function hostOf({ headers }: { headers: { host?: string } }): string {
  return /^[\w.-]+(:\d+)?$/.exec(headers.host ?? '')?.[0] ?? 'localhost';
}
