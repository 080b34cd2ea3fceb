import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { clientOf, createCompany, createTask, readChanges, signIn } from '../testing';
import { startServerProcess } from '../testing/serverProcess';

const KILLS = Number(process.env.TEST_KILLS ?? 2);
const WRITERS = 16;
const WRITES_BETWEEN_KILLS = 40;

test(
  'killing the server under load loses no acknowledged write',
  { timeout: KILLS * 90_000 },
  async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'baton-test-'));
    let server = await startServerProcess({ DATA_DIR });
    onTestFinished(async () => {
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    });
    const alena = await signIn(server, 'Alena');
    const company = await createCompany(alena);
    const acknowledged: string[] = [];

    for (let kill = 1; kill <= KILLS; kill += 1) {
      const client = clientOf(server, alena.token);
      const writeUntilCut = async () => {
        for (;;) {
          acknowledged.push((await createTask(client, company.id)).id);
          if (acknowledged.length >= kill * WRITES_BETWEEN_KILLS) void server.stop('SIGKILL');
        }
      };
      await Promise.allSettled(Array.from({ length: WRITERS }, writeUntilCut));
      await server.stop('SIGKILL');
      server = await startServerProcess({ DATA_DIR });
    }

    const { tasks } = await readChanges(clientOf(server, alena.token), company.id);
    expect(acknowledged.length).toBeGreaterThanOrEqual(KILLS * WRITES_BETWEEN_KILLS);
    expect(tasks.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  },
);
