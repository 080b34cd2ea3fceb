import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { type PriceList } from '@baton/domain';

import { type Config } from '../config';
import { type ServerContext } from '../context';
import { buildServer } from '../server';
import { createScratchDatabase } from './scratchDatabase';

export interface TestServer {
  url: string;
  context: ServerContext;
  /** Stops the server's clock at that moment. */
  setNow: (now: number | string) => void;
  close: () => Promise<void>;
}

/** The real server on a free port and a scratch database. Without `now` its clock runs. */
export async function startTestServer(
  options: {
    now?: number | string;
    webDir?: string;
    rateLimit?: boolean;
    trustedProxies?: string[];
    priceList?: PriceList;
    logLevel?: 'silent';
    /** That of a server just closed, to take its place. */
    port?: number;
    /** Even when the suite runs on PostgreSQL. */
    onSqlite?: boolean;
    /** Puts data in place before the server opens it. */
    fill?: (config: Config) => Promise<unknown>;
  } = {},
): Promise<TestServer> {
  let now = options.now;
  const dataDir = await mkdtemp(join(tmpdir(), 'baton-test-'));
  const database = options.onSqlite ? undefined : await createScratchDatabase();
  const config: Config = {
    host: '127.0.0.1',
    port: options.port ?? 0,
    dataDir,
    databaseUrl: database?.url,
    trustedProxies: options.trustedProxies,
    priceList: options.priceList,
    publicUrl: null,
    webDir: options.webDir ? resolve(options.webDir) : null,
    rateLimit: options.rateLimit ?? false,
    logLevel: options.logLevel ?? 'error',
  };
  await options.fill?.(config);
  const { app, context } = await buildServer({
    config,
    clock: () => (now === undefined ? Date.now() : new Date(now).getTime()),
  });
  return {
    url: await app.listen({ host: config.host, port: config.port }),
    context,
    setNow(moment) {
      now = moment;
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database?.remove();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
