import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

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

/** Rows are read as arrays and named here, in half the time that better-sqlite3 takes to do it. */
function prepareStatement(sqlite: Sqlite.Database, sql: string): SqliteStatement {
  const statement = sqlite.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blankRow: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));

  function nameColumns(values: unknown[]): object {
    // Copies of one object share its layout, which keeps everything that reads them quick.
    const row = { ...blankRow };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }

  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all: (parameters) => statement.raw().all(parameters).map(nameColumns),
  };
}

export function openSqlite(file: string): Dialect {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose an acknowledged write when the power fails.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Every write has a savepoint, whose copies of pages would otherwise spill to a file.
  sqlite.pragma('temp_store = MEMORY');
  // A page that changes often is copied from the log once in 32 MB instead of once in 4.
  sqlite.pragma('wal_autocheckpoint = 8000');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => prepareStatement(sqlite, sql),
  });
  const database: SqliteDatabase = {
    prepare: (sql) => statements.memo(sql),
    close: () => sqlite.close(),
    // Tells Kysely when SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  return {
    createDriver: () => new LockingDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
