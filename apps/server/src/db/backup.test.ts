import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Attachment } from '@baton/domain';
import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { buildServer } from '../server';
import { clientOf, createTask, createTeam, fileForm, readChanges } from '../testing';
import { backUp, restore } from './backup';

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'baton-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

const configFor = (DATA_DIR: string) => readConfig({ DATA_DIR, LOG_LEVEL: 'error' });

async function serve(dataDir: string) {
  const { app } = await buildServer({ config: { ...configFor(dataDir), webDir: null } });
  onTestFinished(() => app.close());
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

test('a backup of a live server restores whole, under a new epoch', async () => {
  const [live, backup, restored] = [
    await scratchFolder(),
    await scratchFolder(),
    await scratchFolder(),
  ];
  const { companyId, alena } = await createTeam(await serve(live));
  const task = await createTask(alena, companyId);
  const file = await alena.send<Attachment>(
    'POST',
    `/tasks/${task.id}/attachments`,
    fileForm('offer', 'Offer'),
  );
  const { epoch, ...saved } = await readChanges(alena, companyId);

  expect(await backUp(configFor(live), backup)).toEqual([]);
  await createTask(alena, companyId);
  await expect(restore(configFor(live), backup)).rejects.toThrow(/not empty/);
  await restore(configFor(restored), backup);

  const client = clientOf(await serve(restored), alena.token);
  const { epoch: newEpoch, ...found } = await readChanges(client, companyId);
  expect(found).toEqual(saved);
  expect(newEpoch).not.toBe(epoch);
  expect(await client.send('GET', `/attachments/${file.id}`)).toBe('Offer');
});

test('a folder that is no backup, and PostgreSQL, are refused with the reason', async () => {
  const config = configFor(await scratchFolder());
  const folder = await scratchFolder();
  await expect(restore(config, folder)).rejects.toThrow(/no Baton database/);
  await expect(backUp({ ...config, databaseUrl: 'postgres:baton' }, folder)).rejects.toThrow(
    /pg_dump/,
  );
});
