import { DAY_MS, type OlderTasksPage } from '@baton/domain';
import { expect, test } from 'vitest';

import { createTask, createTeam, readChanges } from '../../testing';
import { NOW, serverForSuite } from '../../testing/suite';
import { PAGE_SIZE } from './olderTasks';

const server = serverForSuite();

test('the pages hold each task that a first sync leaves out once, though all closed together', async () => {
  const { companyId, petr } = await createTeam(server);
  const old = await Promise.all(
    Array.from({ length: PAGE_SIZE + 2 }, () => createTask(petr, companyId, { status: 'done' })),
  );
  const cancelled = await createTask(petr, companyId, { status: 'cancelled' });
  const open = await createTask(petr, companyId);
  // In two steps, which keep the session alive.
  server.setNow(NOW + 20 * DAY_MS);
  await petr.send('PATCH', `/tasks/${open.id}`, { status: 'done' });
  server.setNow(NOW + 31 * DAY_MS);
  const url = `/projects/${open.projectId}/older-tasks`;
  const page = (query: string) => petr.send<OlderTasksPage>('GET', `${url}?${query}`);

  const first = await page('status=done');
  const second = await page(`status=done&cursor=${first.cursor}`);
  const idsOf = (tasks: { id: string }[]) => tasks.map(({ id }) => id).sort();
  expect(idsOf([...first.tasks, ...second.tasks])).toEqual(idsOf(old));
  expect(second.cursor).toBeNull();
  expect((await page('status=cancelled')).tasks).toEqual([cancelled]);
  expect(idsOf((await readChanges(petr, companyId)).tasks)).toEqual([open.id]);
  expect((await petr.request('GET', `${url}?cursor=next`)).body.code).toBe('invalid_input');
});
