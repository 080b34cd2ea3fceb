import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_MS, dayAt, toInstant } from '@baton/domain';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { openContext } from '../context';
import { sweepDeadlines } from '../features/notifications/deadlines';
import { sweepPlanReminders } from '../features/notifications/planReminders';
import { sweepSubscriptions } from '../features/subscription/sweep';
import { clientOf, createTask, createTeam, readChanges } from '../testing';
import { connect, eventually, listen } from '../testing/listening';
import { createScratchDatabase, hasPostgres } from '../testing/scratchDatabase';
import { type ServerProcess, type Settings, startServerProcess } from '../testing/serverProcess';
import { dueOn } from '../testing/suite';

describe.skipIf(!hasPostgres)('two processes on one PostgreSQL', () => {
  let database: NonNullable<Awaited<ReturnType<typeof createScratchDatabase>>>;
  let settings: Settings;
  let first: ServerProcess;
  let second: ServerProcess;

  beforeAll(async () => {
    database = (await createScratchDatabase())!;
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'baton-test-'));
    settings = { DATA_DIR, DATABASE_URL: database.url };
    [first, second] = await Promise.all([
      startServerProcess(settings),
      startServerProcess(settings),
    ]);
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

  // The processes' own sweeps wait for their minute, so these run on connections of their own.
  test('sweeps that run at the same moment notify once', async () => {
    const { companyId, alena } = await createTeam(first);
    const due = dueOn(dayAt(Date.now() + 10 * DAY_MS, 'UTC'));
    await createTask(alena, companyId, { due });
    await alena.send('PATCH', '/me', { timeZone: 'UTC', planReminderTime: '12:00' });
    // The deadline has passed, and the trial has under three days left.
    const later = Date.parse(`${dayAt(Date.now() + 12 * DAY_MS, 'UTC')}T12:00:00Z`);
    const sweepers = await Promise.all(
      [first, second].map(() => openContext(readConfig({ ...settings }), () => later)),
    );
    for (const { db } of sweepers) onTestFinished(() => db.destroy());

    for (const sweep of [sweepDeadlines, sweepPlanReminders, sweepSubscriptions]) {
      await Promise.all(sweepers.map((sweeper) => sweep(sweeper)));
    }
    const { notifications } = await readChanges(alena, companyId);
    const sweptAt = toInstant(later);
    const swept = notifications.filter(({ createdAt }) => createdAt === sweptAt);
    expect(swept.map(({ type }) => type).sort()).toEqual([
      'overdue',
      'plan_reminder',
      'subscription',
    ]);
  });

  test('after dropped database connections nobody is stale, and a removed member hears nothing', async () => {
    const { companyId, alena, petr, eva } = await createTeam(first);
    const staying = await listen(second, petr, companyId);
    const removed = await listen(second, eva, companyId);
    await database.dropConnections();
    await eventually(() => alena.send('DELETE', `/companies/${companyId}/members/${eva.id}`));
    await eventually(async () => {
      await createTask(alena, companyId);
      expect(staying.tasks()).not.toEqual([]);
    });
    await eventually(() => expect(removed.socket.connected).toBe(false));
    expect(removed.commits()).toEqual([]);

    await database.dropConnections();
    await eventually(() => createTask(alena, companyId));
    const { revision } = await readChanges(alena, companyId);
    await eventually(() => expect(staying.events.at(-1)).toMatchObject({ revision }));
  });

  test('a client that connects or joins while the database is away gets in once it is back', async () => {
    const { companyId, alena, petr } = await createTeam(first);
    const retrying = { reconnection: true, reconnectionDelay: 100, reconnectionDelayMax: 200 };
    const early = connect(second, petr.token, retrying);
    await eventually(() => expect(early.connected).toBe(true));
    await database.allowConnections(false);
    onTestFinished(() => database.allowConnections(true));
    await database.dropConnections();

    const late = connect(second, alena.token, retrying);
    early.emit('join:company', companyId);
    await Promise.all(
      [early, late].map(
        ({ io }) => new Promise((resolve) => io.once('reconnect_attempt', resolve)),
      ),
    );
    expect(await alena.request('GET', '/health')).toMatchObject({ status: 500 });
    await database.allowConnections(true);
    for (const socket of [early, late]) {
      await eventually(() => expect(socket.connected).toBe(true));
      expect(await socket.emitWithAck('join:company', companyId)).toEqual({ joined: true });
    }
  });
});
