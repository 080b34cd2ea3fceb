import { randomBytes } from 'node:crypto';

import { openPool } from '../db/postgres';

const serverUrl = process.env.TEST_DATABASE_URL;
export const hasPostgres = Boolean(serverUrl);

/** An empty database on the server that TEST_DATABASE_URL names, if it names one. */
export async function createScratchDatabase() {
  if (!serverUrl) return undefined;
  const name = `baton_test_${randomBytes(8).toString('hex')}`;
  const pool = openPool(serverUrl);
  await pool.query(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href,
    dropConnections: () =>
      pool.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [name],
      ),
    async allowConnections(isAllowed: boolean) {
      await pool.query(`alter database ${name} allow_connections ${isAllowed}`);
    },
    async remove() {
      await pool.query(`drop database ${name} with (force)`);
      await pool.end();
    },
  };
}
