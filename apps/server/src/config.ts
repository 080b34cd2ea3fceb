import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { type PriceList, priceListSchema } from '@baton/domain';
import * as z from 'zod';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** PostgreSQL, in place of SQLite in `dataDir`. */
  databaseUrl?: string;
  /** Addresses and ranges of the proxies whose X-Forwarded headers are believed. */
  trustedProxies?: string[];
  /** Where links point. Without it they point at the address the request came to. */
  publicUrl: string | null;
  /** The web build to serve, or null for the API alone. */
  webDir: string | null;
  rateLimit: boolean;
  logLevel: string;
  /** The local store's packs and prices, in place of the default ones. */
  priceList?: PriceList;
}

// The packed command sits in dist/, as deep as this file, so the path holds for both.
const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('This is not valid JSON.');
    return z.NEVER;
  }
}

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://…')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or range'),
      ),
    )
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  WEB_DIR: z.string().default(WEB_BUILD),
  RATE_LIMIT: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PRICE_LIST: z.string().transform(parseJson).pipe(priceListSchema).optional(),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`Check the server's settings:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustedProxies: data.TRUST_PROXY,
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
