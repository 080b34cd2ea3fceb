import { EventEmitter } from 'node:events';

import { type Config } from './config';
import { type Commit, createCommitter } from './db/committer';
import { type Database, openDatabase } from './db/database';
import { type Revision } from './db/transaction';

/** Milliseconds since 1970. The server reads the time nowhere else, so tests can move it. */
export type Clock = () => number;

export interface ServerContext {
  config: Config;
  clock: Clock;
  /** For reads. Inside `commit`, use the transaction's `db`: SQLite has one connection. */
  db: Database;
  epoch: string;
  commit: Commit;
  events: EventEmitter<{ revision: [Revision]; signedOut: [deviceId: string] }>;
}

/** Opens and migrates the database. `context.db.destroy()` closes it. */
export async function openContext(config: Config, clock: Clock = Date.now): Promise<ServerContext> {
  const db = await openDatabase(config);
  const { epoch } = await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
  const events: ServerContext['events'] = new EventEmitter();
  const commit = createCommitter(db, clock, (revision) => events.emit('revision', revision));
  return { config, clock, db, epoch, commit, events };
}
