import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import Sqlite from 'better-sqlite3';

import { type Config } from '../config';
import { sqliteFileIn } from '../db/database';
import { openPool } from '../db/postgres';
import { filePathOf } from '../features/attachments/files';
import { startTestServer } from './testServer';

/** The person through whose eyes a release's data was recorded. */
interface Witness {
  now: string;
  deviceKey: string;
  /** What that release answered her, by address. */
  answers: Record<string, unknown>;
}

async function loadDump({ databaseUrl, dataDir }: Config, dump: string) {
  if (!databaseUrl) return void new Sqlite(sqliteFileIn(dataDir)).exec(dump).close();
  const pool = openPool(databaseUrl);
  await pool.query(dump).finally(() => pool.end());
}

/** Today's server on a copy of the data that a release left, with the clock where it stood. */
export async function startOnReleasedData(version: string) {
  const folder = fileURLToPath(new URL(`releases/${version}`, import.meta.url));
  const read = (name: string) => readFile(join(folder, name), 'utf8');
  const witness: Witness = JSON.parse(await read('witness.json'));
  /** Her device's outbox storage, with each value parsed. */
  const outbox: Record<string, object> = JSON.parse(await read('outbox.json'));
  const server = await startTestServer({
    now: witness.now,
    async fill(config) {
      await loadDump(config, await read('database.sql'));
      await cp(join(folder, 'attachments'), filePathOf(config, ''), { recursive: true });
    },
  });
  return { server, witness, outbox };
}
