import { type Dialect, PostgresDialect, type QueryExecutorProvider, sql } from 'kysely';
import pg from 'pg';

const WRITE_LOCK = sql.lit(1);
const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Writers take turns across processes, so what a write has checked (a free seat, the last
 * administrator, an unused idempotency key) still holds when it saves. One that stays within a
 * company waits only for that company's writes; any other waits for all, and holds all up.
 */
export async function awaitTurn(
  transaction: QueryExecutorProvider,
  companyId?: string,
): Promise<void> {
  const locks = companyId
    ? sql`pg_advisory_xact_lock_shared(${WRITE_LOCK}), pg_advisory_xact_lock(${WRITE_LOCK}, hashtext(${companyId}))`
    : sql`pg_advisory_xact_lock(${WRITE_LOCK})`;
  await sql`select ${locks}`.execute(transaction);
}

export function openPool(url: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a dropped connection ends the process. The query that it hit still fails and is logged.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function openPostgres(url: string): Dialect {
  return new PostgresDialect({ pool: openPool(url) });
}
