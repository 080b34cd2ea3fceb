import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  PostgresDialect,
  PostgresDriver,
  type TransactionSettings,
} from 'kysely';
import pg from 'pg';

const WRITE_LOCK_ID = 1;
const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Writers take turns across processes, as they do in SQLite, so what a write has checked
 * (a free seat, the last administrator, an unused idempotency key) still holds when it saves.
 */
class TurnTakingDriver extends PostgresDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings: TransactionSettings,
  ): Promise<void> {
    if (settings.accessMode === 'read only') return super.beginTransaction(connection, settings);
    const begin = `begin isolation level read committed; select pg_advisory_xact_lock(${WRITE_LOCK_ID})`;
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

export function openPool(url: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a dropped connection ends the process. The query that it hit still fails and is logged.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function openPostgres(url: string): Dialect {
  const config = { pool: openPool(url) };
  return Object.assign(new PostgresDialect(config), {
    createDriver: (): Driver => new TurnTakingDriver(config),
  });
}
