import { rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { type Attachment, RECORD_KINDS } from '@baton/domain';
import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { filePathOf } from '../features/attachments/files';
import {
  clientOf,
  createTask,
  createTeam,
  fileForm,
  readChanges,
  startTestServer,
} from '../testing';
import { scratchFolder } from '../testing/scratchFolder';
import { runCommand } from '../testing/serverProcess';
import { backUp, restore } from './backup';

async function startSqliteServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer({ ...options, onSqlite: true });
  onTestFinished(() => server.close());
  return server;
}

async function startWithAttachment() {
  const server = await startSqliteServer();
  const team = await createTeam(server);
  const { id } = await createTask(team.alena, team.companyId);
  const upload = () =>
    team.alena.send<Attachment>('POST', `/tasks/${id}/attachments`, fileForm('offer', 'Offer'));
  return { ...team, config: server.context.config, upload, file: await upload() };
}

test('a backup taken amid writes restores one whole state, under a new epoch', async () => {
  const { config, companyId, alena, petr, upload } = await startWithAttachment();
  const folder = await scratchFolder();
  const before = await readChanges(petr, companyId);

  let isCopying = true;
  const copying = runCommand({ DATA_DIR: config.dataDir }, 'backup', folder).finally(
    () => (isCopying = false),
  );
  while (isCopying) {
    await Promise.all([
      createTask(alena, companyId, { assigneeId: petr.id }),
      upload(),
      setTimeout(50),
    ]);
  }
  expect(await copying).toEqual({ stdout: `Backed up to ${folder}\n`, stderr: '' });

  const restored = await startSqliteServer({
    fill: ({ dataDir }) => runCommand({ DATA_DIR: dataDir }, 'restore', folder),
  });
  const client = clientOf(restored, petr.token);
  const found = await readChanges(client, companyId);
  const since = await readChanges(petr, companyId, found.revision);
  const live = await readChanges(petr, companyId);
  expect(found.epoch).not.toBe(live.epoch);
  expect(found.revision).toBeGreaterThan(before.revision);
  for (const kind of RECORD_KINDS) expect([...found[kind], ...since[kind]]).toEqual(live[kind]);
  for (const { id } of found.attachments)
    expect(await client.send('GET', `/attachments/${id}`)).toBe('Offer');
});

test('an attachment whose file is gone is named, and does not stop the backup', async () => {
  const { config, file } = await startWithAttachment();
  await rm(filePathOf(config, file.storageKey));
  expect(await backUp(config, await scratchFolder())).toEqual(['offer']);
});

test('a folder that is no backup, data in the way, and PostgreSQL are refused with the reason', async () => {
  const { config } = (await startSqliteServer()).context;
  const folder = await scratchFolder();
  await expect(restore(config, folder)).rejects.toThrow(/no Baton database/);
  await backUp(config, folder);
  await expect(restore(config, folder)).rejects.toThrow(/not empty/);
  await expect(backUp(readConfig({ DATABASE_URL: 'postgres://baton' }), folder)).rejects.toThrow(
    /pg_dump/,
  );
});
