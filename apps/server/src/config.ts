import { resolve } from 'node:path';

import { type PriceList, priceListSchema } from '@baton/domain';
import * as z from 'zod';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** Where links point. Without it they point at the address the request came to. */
  publicUrl: string | null;
  /** The web build to serve, or null for the API alone. */
  webDir: string | null;
  rateLimit: boolean;
  logLevel: string;
  /** The local store's packs and prices, in place of the default ones. */
  priceList?: PriceList;
}

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .never('PostgreSQL is not supported yet. Unset DATABASE_URL to use SQLite in DATA_DIR.')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  WEB_DIR: z.string().default('apps/mobile/dist'),
  RATE_LIMIT: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PRICE_LIST: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(priceListSchema)
    .optional(),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`Check the server's settings:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
    webDir: resolve(data.WEB_DIR),
    rateLimit: data.RATE_LIMIT === 'on',
    logLevel: data.LOG_LEVEL,
    priceList: data.PRICE_LIST,
  };
}

/** The address that people open, when no request tells it. */
export function addressOf({ publicUrl, host, port }: Config): string {
  const reachableHost = host === '0.0.0.0' || host.includes(':') ? 'localhost' : host;
  return publicUrl ?? `http://${reachableHost}:${port}`;
}
