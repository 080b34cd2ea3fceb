import { randomUUID } from 'node:crypto';

import { type Attachment, HEADERS, type Task } from '@baton/domain';
import { expect, onTestFinished, test } from 'vitest';

import { clientOf, createTeam, fileForm, readChanges } from '../testing';
import { createScratchDatabase, hasPostgres } from '../testing/scratchDatabase';
import { scratchFolder } from '../testing/scratchFolder';
import { startServerProcess } from '../testing/serverProcess';

// Each kill costs a start of the server. PostgreSQL itself is not killed, so a few prove as much.
const KILLS = process.env.CI && !hasPostgres ? 20 : 2;
const WRITERS = 16;
/** No multiple of the writers' three steps, so each kill meets another mix of them. */
const WRITES_BETWEEN_KILLS = 61;

test(
  `${KILLS} kills under load lose no acknowledged write and double none that is sent again`,
  { timeout: KILLS * 90_000 },
  async () => {
    const database = await createScratchDatabase();
    const settings = { DATA_DIR: await scratchFolder(), DATABASE_URL: database?.url };
    let server = await startServerProcess(settings);
    onTestFinished(async () => {
      await server.stop();
      await database?.remove();
    });
    const { companyId, alena, petr } = await createTeam(server);
    let [kills, writesSinceKill] = [0, 0];
    let restarted = Promise.resolve();

    async function killAndRestart() {
      kills += 1;
      await server.stop('SIGKILL');
      server = await startServerProcess(settings);
      writesSinceKill = 0;
    }

    /** As the app's outbox does, sends until it is answered, and never after that. */
    async function write<Body>(method: string, path: string, body: unknown): Promise<Body> {
      const headers = { [HEADERS.idempotencyKey]: randomUUID() };
      for (;;) {
        await restarted;
        const client = clientOf(server, alena.token);
        const answer = await client.request<Body>(method, path, body, headers).catch(() => null);
        if (!answer) continue;
        expect(answer).toMatchObject({ status: 200 });
        writesSinceKill += 1;
        if (writesSinceKill === WRITES_BETWEEN_KILLS && kills < KILLS) restarted = killAndRestart();
        return answer.body;
      }
    }

    const tasks: Task[] = [];
    const files: Attachment[] = [];
    async function keepWriting() {
      while (kills < KILLS) {
        const id = randomUUID();
        await write('POST', '/tasks', { id, companyId, title: 'Call', assigneeId: petr.id });
        tasks.push(await write('PATCH', `/tasks/${id}`, { title: 'Write' }));
        files.push(await write('POST', `/tasks/${id}/attachments`, fileForm('offer', id)));
      }
    }
    await Promise.all(Array.from({ length: WRITERS }, keepWriting));
    await restarted;

    const reader = clientOf(server, petr.token);
    const stored = await readChanges(reader, companyId);
    const byId = (records: { id: string }[]) => new Map(records.map((one) => [one.id, one]));
    expect(byId(stored.tasks)).toEqual(byId(tasks));
    expect(byId(stored.attachments)).toEqual(byId(files));
    expect(stored.notifications.filter(({ type }) => type === 'assigned')).toHaveLength(
      tasks.length,
    );
    for (const { id, taskId } of files)
      expect(await reader.send('GET', `/attachments/${id}`)).toBe(taskId);
  },
);
