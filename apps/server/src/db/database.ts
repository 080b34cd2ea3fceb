import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Kysely, Migrator, PostgresIntrospector } from 'kysely';

import { type Config } from '../config';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import { type Tables } from './tables';

export type Database = Kysely<Tables>;

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'baton.sqlite');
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

export function isPostgres(db: Database): boolean {
  return db.introspection instanceof PostgresIntrospector;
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
