import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import { type PoolClient } from 'pg';

import { type ServerContext } from '../context';
import { openPool } from '../db/postgres';

export interface Relay {
  adapter: ReturnType<typeof createAdapter>;
  close: () => Promise<void>;
}

/** Carries socket events between the processes that share a PostgreSQL database. */
export async function openRelay(
  { config, commit }: ServerContext,
  errorHandler: (error: Error) => void,
): Promise<Relay | undefined> {
  if (!config.databaseUrl) return undefined;
  // Holds events too large for NOTIFY for half a minute. SQLite has no use for it, so no migration.
  await commit(({ db }) =>
    sql`create unlogged table if not exists socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db),
  );

  const pool = openPool(config.databaseUrl);
  // The adapter never gives back a listening connection that died, which would drain the pool.
  const lent = new Set<PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => setImmediate(() => lent.has(client) && client.release(true))),
  );
  return { adapter: createAdapter(pool, { errorHandler }), close: () => pool.end() };
}
