import { randomUUID } from 'node:crypto';

import {
  type ChangesPage,
  changesPageSchema,
  DAY_MS,
  successorIdOf,
  type Task,
  toInstant,
} from '@baton/domain';
import { expect, test } from 'vitest';

import { listRecords } from '../../db/records';
import { createTask, createTeam, readChanges } from '../../testing';
import { NOW, serverForSuite } from '../../testing/suite';
import { PAGE_SIZE } from './changeFeed';

const server = serverForSuite();

test('a catch-up brings only what changed, deletions included', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const [edited, deleted] = [
    await createTask(alena, companyId),
    await createTask(alena, companyId),
  ];
  await createTask(alena, companyId);
  const first = await readChanges(petr, companyId);
  await alena.send('PATCH', `/tasks/${edited.id}`, { title: 'Renamed' });
  await alena.send('DELETE', `/tasks/${deleted.id}`);
  await alena.send('PATCH', '/me', { displayName: 'Alena N.' });

  expect(changesPageSchema.parse(first)).toEqual({ ...first, invites: [], more: false });
  expect(await readChanges(petr, companyId, first.revision)).toMatchObject({
    revision: first.revision + 3,
    tasks: [{ title: 'Renamed' }],
    members: [{ displayName: 'Alena N.' }],
    deleted: [{ kind: 'tasks', id: deleted.id }],
    projects: [],
  });
});

test.each([true, false])(
  'paging brings each task once and splits no revision (cursor: %s)',
  async (usesCursor) => {
    const { companyId, alena } = await createTeam(server);
    const template = await createTask(alena, companyId);
    const batchSize = PAGE_SIZE * 0.6;
    const copy = () => ({ ...template, id: randomUUID() });
    const old = {
      ...copy(),
      status: 'done',
      statusChangedAt: toInstant(NOW - 31 * DAY_MS),
    } as const;
    for (const extra of [[], [], [old]]) {
      const tasks = [...Array.from({ length: batchSize }, copy), ...extra];
      await server.context.commit(({ save }) => save(companyId, { tasks }));
    }

    const first = await readChanges(alena, companyId);
    const query = `since=${first.revision}${usesCursor ? `&cursor=${first.cursor}` : ''}`;
    const second = await alena.send<ChangesPage>('GET', `/companies/${companyId}/changes?${query}`);
    const ids = [...first.tasks, ...second.tasks].map(({ id }) => id);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(first.tasks).toHaveLength(1 + 2 * batchSize);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.filter((id) => id !== old.id)).toHaveLength(1 + 3 * batchSize);
    expect(ids.includes(old.id)).toBe(!usesCursor);
  },
);

test.each([true, false])(
  'a first sync ends complete and current, whatever changes between its pages (cursor: %s)',
  async (usesCursor) => {
    const { companyId, alena } = await createTeam(server);
    const create = () => createTask(alena, companyId);
    const [renamed, deleted, closed] = [await create(), await create(), await create()];
    for (let page = 0; page < 3; page++) {
      const tasks = Array.from({ length: PAGE_SIZE }, () => ({ ...renamed, id: randomUUID() }));
      await server.context.commit(({ save }) => save(companyId, { tasks }));
    }
    const held = new Map<string, Task>();
    const read = async (query: string) => {
      const page = await alena.send<ChangesPage>('GET', `/companies/${companyId}/changes?${query}`);
      for (const task of page.tasks) held.set(task.id, task);
      for (const { id } of page.deleted) held.delete(id);
      return page;
    };

    let page = await read('since=0');
    await alena.send('PATCH', `/tasks/${renamed.id}`, { title: 'Renamed' });
    await alena.send('DELETE', `/tasks/${deleted.id}`);
    // A device that was offline for weeks sends a completion that is history at once.
    const longAgo = toInstant(NOW - 31 * DAY_MS);
    const tasks = [{ ...closed, status: 'done', statusChangedAt: longAgo } as const];
    await server.context.commit(({ save }) => save(companyId, { tasks }));
    await create();
    while (page.more)
      page = await read(`since=${page.revision}${usesCursor ? `&cursor=${page.cursor}` : ''}`);

    const stored = await listRecords(server.context.db, 'tasks', { companyId });
    expect(held.get(closed.id)?.status).toBe('done');
    expect(held.size).toBe(stored.length);
    expect(stored).toMatchObject(stored.map(({ id }) => held.get(id)!));
  },
);

test('a successor that is deleted and made again comes back without what hung on it', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { recurrenceRule: 'weekly' });
  const setStatus = (status: string) => alena.send('PATCH', `/tasks/${id}`, { status });
  const successor = `/tasks/${successorIdOf(id)}`;
  const question = { id: randomUUID(), toUserId: petr.id, question: 'Which?' };
  await setStatus('done');
  await alena.send('POST', `${successor}/input-requests`, question);
  const { revision, notifications } = await readChanges(petr, companyId);

  await alena.send('DELETE', successor);
  await setStatus('open');
  await setStatus('done');
  expect(new Set((await readChanges(petr, companyId, revision)).deleted)).toEqual(
    new Set([
      { kind: 'inputRequests', id: question.id },
      { kind: 'notifications', id: notifications[0]?.id },
    ]),
  );
});
