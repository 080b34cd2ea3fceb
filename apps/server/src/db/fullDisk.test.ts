import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { type Attachment, DAY_MS, LIMITS } from '@baton/domain';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';

import { filePathOf } from '../features/attachments/files';
import {
  createTask,
  createTeam,
  fileForm,
  fillDisk,
  readChanges,
  startTestServer,
  type Team,
} from '../testing';
import { scratchFolder } from '../testing/scratchFolder';
import { startServerProcess } from '../testing/serverProcess';
import { sqliteFileIn } from './database';

const STORAGE_FULL = { status: 507, body: { code: 'storage_full' } };
const hasPrlimit = !spawnSync('prlimit', ['--version']).error;

/** Writes that share commits, each too long to fit in the gaps of the database's pages. */
function writeMany({ alena, companyId }: Team) {
  const task = () => ({
    id: randomUUID(),
    companyId,
    title: 'Call',
    notes: '見'.repeat(LIMITS.notes),
  });
  return Promise.all(Array.from({ length: 16 }, () => alena.request('POST', '/tasks', task())));
}

async function expectRefusalThenRecovery(team: Team, dataDir: string, makeSpace: () => unknown) {
  const { alena, companyId } = team;
  const before = await readChanges(alena, companyId);
  for (const answer of await writeMany(team)) expect(answer).toMatchObject(STORAGE_FULL);
  expect(await readChanges(alena, companyId)).toEqual(before);

  await makeSpace();
  const answers = await writeMany(team);
  const { tasks } = await readChanges(alena, companyId, before.revision);
  expect(new Set(tasks)).toEqual(new Set(answers.map(({ body }) => body)));
  const sqlite = new Sqlite(sqliteFileIn(dataDir), { readonly: true });
  onTestFinished(() => void sqlite.close());
  expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
}

test('a database that cannot grow refuses writes with the cause, and takes them once it can', async () => {
  const server = await startTestServer({ onSqlite: true, logLevel: 'silent' });
  onTestFinished(() => server.close());
  const team = await createTeam(server);
  await expectRefusalThenRecovery(team, server.context.config.dataDir, await fillDisk(server));
});

test('reading works on a full disk, even when the session is due for renewal', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { alena, companyId } = await createTeam(server);
  server.setNow(Date.now() + 2 * DAY_MS);
  vi.spyOn(server.context, 'commit').mockRejectedValue({ code: 'SQLITE_FULL' });
  expect((await readChanges(alena, companyId)).members).toHaveLength(3);
  expect(server.context.commit).toHaveBeenCalled();
});

// A limit on the size of one process's files makes its real writes fail, and needs no root.
test.skipIf(!hasPrlimit)(
  'when the system refuses to write, commits and uploads leave nothing behind',
  async () => {
    const dataDir = await scratchFolder();
    const server = await startServerProcess({ DATA_DIR: dataDir });
    onTestFinished(() => server.stop());
    const limitFiles = (bytes: number | 'unlimited') =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const team = await createTeam(server);
    const { id } = await createTask(team.alena, team.companyId);
    const upload = (content: string) =>
      team.alena.request<Attachment>('POST', `/tasks/${id}/attachments`, fileForm('scan', content));
    const [tooLarge, fitsButItsRecordDoesNot] = ['x'.repeat(5_000_000), 'x'];

    limitFiles(1000);
    for (const content of [tooLarge, fitsButItsRecordDoesNot])
      expect(await upload(content)).toMatchObject(STORAGE_FULL);
    expect(readdirSync(filePathOf({ dataDir }, ''))).toEqual([]);

    await expectRefusalThenRecovery(team, dataDir, () => limitFiles('unlimited'));
    const { body } = await upload(tooLarge);
    expect(await team.alena.send('GET', `/attachments/${body.id}`)).toHaveLength(tooLarge.length);
  },
);
