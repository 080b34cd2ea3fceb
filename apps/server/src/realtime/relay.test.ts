import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { REVISION_EVENTS, type RevisionEvent } from '@baton/domain';
import { io } from 'socket.io-client';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { clientOf, createTask, createTeam, type Person, readChanges } from '../testing';
import { createScratchDatabase, hasPostgres } from '../testing/scratchDatabase';
import { type ServerProcess, startServerProcess } from '../testing/serverProcess';

async function listen(server: ServerProcess, { token }: Person, companyId: string) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  await socket.emitWithAck('join:company', companyId);
  const events: RevisionEvent[] = [];
  for (const name of REVISION_EVENTS) socket.on(name, (event) => events.push(event));
  return { socket, events, tasks: () => events.flatMap(({ changes }) => changes?.tasks ?? []) };
}

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000, interval: 200 });

describe.skipIf(!hasPostgres)('two processes on one PostgreSQL', () => {
  let database: NonNullable<Awaited<ReturnType<typeof createScratchDatabase>>>;
  let first: ServerProcess;
  let second: ServerProcess;

  beforeAll(async () => {
    database = (await createScratchDatabase())!;
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'baton-test-'));
    const start = () => startServerProcess({ DATA_DIR, DATABASE_URL: database.url });
    [first, second] = await Promise.all([start(), start()]);
    return async () => {
      await Promise.all([first.stop(), second.stop()]);
      await Promise.all([database.remove(), rm(DATA_DIR, { recursive: true })]);
    };
  });

  test('small and large writes on one reach a socket on the other', async () => {
    const { companyId, alena, petr } = await createTeam(first);
    const { tasks } = await listen(second, petr, companyId);
    const small = await createTask(alena, companyId);
    const large = await createTask(alena, companyId, { notes: '見'.repeat(3000) });
    await eventually(() => expect(tasks()).toEqual(expect.arrayContaining([small, large])));
  });

  test('a write sent to both at once is applied once', async () => {
    const { companyId, alena } = await createTeam(first);
    const { revision } = await readChanges(alena, companyId);
    const ids = Array.from({ length: 20 }, () => randomUUID());
    const answers = await Promise.all(
      ids.flatMap((id) =>
        [first, second].map((server) =>
          clientOf(server, alena.token).request(
            'POST',
            '/tasks',
            { id, companyId, title: 'Call' },
            { 'idempotency-key': id },
          ),
        ),
      ),
    );
    expect(answers.filter(({ status }) => status !== 200)).toEqual([]);
    expect((await readChanges(alena, companyId)).revision).toBe(revision + ids.length);
  });

  test('removal and signing out close sockets on both', async () => {
    const { companyId, alena, petr, eva } = await createTeam(first);
    const listeners = await Promise.all(
      [first, second].flatMap((server) => [petr, eva].map((who) => listen(server, who, companyId))),
    );
    await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
    await eva.send('DELETE', '/auth/session');
    await eventually(() => expect(listeners.filter(({ socket }) => socket.connected)).toEqual([]));
  });

  test('dropped database connections leave nobody stale or wrongly connected', async () => {
    const { companyId, alena, petr, eva } = await createTeam(first);
    const staying = await listen(second, petr, companyId);
    const removed = await listen(second, eva, companyId);
    await database.dropConnections();
    await eventually(() => alena.send('DELETE', `/companies/${companyId}/members/${eva.id}`));
    const { revision } = await readChanges(alena, companyId);
    await eventually(() => {
      expect(staying.events.at(-1)).toMatchObject({ revision });
      expect(removed.socket.connected).toBe(false);
    });
    await eventually(async () => {
      await createTask(alena, companyId);
      expect(staying.tasks()).not.toEqual([]);
    });
  });
});
