import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  Kysely,
  Migrator,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import { type Config } from '../config';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import { type Tables } from './tables';

export type Database = Kysely<Tables>;

/** Takes the write lock up front, so a command run beside the server waits instead of failing. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Migrates in one transaction, so that a start cut short leaves no half-made schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'baton.sqlite');
}

function openSqlite(file: string): Dialect {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose an acknowledged write when the power fails.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const database: SqliteDatabase = {
    prepare: (sql) => statements.memo(sql),
    close: () => sqlite.close(),
  };
  return {
    createDriver: () => new LockingDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

export async function openDatabase({ dataDir, databaseUrl }: Config): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFileIn(dataDir));
  const db = new Kysely<Tables>({ dialect });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  return db;
}

/** Runs several reads against one state of the database. */
export function inSnapshot<Result>(
  db: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(read);
}
