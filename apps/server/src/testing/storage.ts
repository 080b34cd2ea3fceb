import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { type Config } from '../config';
import { backUp, restore } from '../db/backup';
import { startTestServer, type TestServer } from './testServer';

const UNLIMITED_PAGES = 2 ** 30;

/** Stops a SQLite server's database from growing, as a full disk does. Returns what undoes that. */
export async function fillDisk({ context }: TestServer) {
  const limitPages = (count: number) =>
    context.commit(({ db }) => sql.raw(`pragma max_page_count = ${count}`).execute(db));
  // SQLite raises a limit that is too low to the size that the file has.
  await limitPages(1);
  return () => limitPages(UNLIMITED_PAGES);
}

/** Backs up a running SQLite server. Returns what replaces it, at its address, with that backup. */
export async function takeBackup(server: TestServer) {
  const folder = await mkdtemp(join(tmpdir(), 'baton-backup-'));
  await backUp(server.context.config, folder);
  return async () => {
    await server.close();
    const port = Number(new URL(server.url).port);
    const fill = (config: Config) => restore(config, folder);
    Object.assign(server, await startTestServer({ port, onSqlite: true, fill }));
    await rm(folder, { recursive: true });
  };
}
