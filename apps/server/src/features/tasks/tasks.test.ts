import { randomUUID } from 'node:crypto';

import { DAY_MS, HEADERS, MINUTE_MS, toInstant } from '@baton/domain';
import { expect, test } from 'vitest';

import { createCompany, createTask, createTeam, readChanges } from '../../testing';
import { dueOn, NOW, serverForSuite } from '../../testing/suite';

const server = serverForSuite();

test("a stale edit gets the current row, and resending it keeps the colleague's change", async () => {
  const { companyId, petr, eva } = await createTeam(server);
  const { id, updatedAt } = await createTask(eva, companyId, { assigneeId: petr.id });
  const done = await petr.send('PATCH', `/tasks/${id}`, { status: 'done' });
  const stale = await eva.request('PATCH', `/tasks/${id}`, {
    notes: 'Signed',
    baseUpdatedAt: updatedAt,
  });
  expect(stale).toMatchObject({ status: 409, body: { code: 'task_changed', task: done } });
  expect(
    await eva.send('PATCH', `/tasks/${id}`, { notes: 'Signed', baseUpdatedAt: done.updatedAt }),
  ).toMatchObject({ notes: 'Signed', status: 'done' });
});

test('a recurring task has one successor however often it is completed', async () => {
  const { companyId, petr } = await createTeam(server);
  const { id } = await createTask(petr, companyId, {
    recurrenceRule: 'weekly',
    due: dueOn('2027-01-11'),
  });
  const { revision } = await readChanges(petr, companyId);
  for (const status of ['done', 'open', 'done', 'done'])
    await petr.send('PATCH', `/tasks/${id}`, { status });
  const { tasks, deleted } = await readChanges(petr, companyId, revision);
  expect(tasks.filter((task) => task.id !== id)).toMatchObject([
    { parentRecurringId: id, status: 'open', due: { day: '2027-01-18' } },
  ]);
  expect(deleted).toEqual([]);
});

test('whoever handed a task over may undo that, and nothing else', async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id });
  await petr.send('PATCH', `/tasks/${id}`, { assigneeId: eva.id });
  expect((await petr.request('PATCH', `/tasks/${id}`, { title: 'Other' })).status).toBe(403);
  expect((await petr.request('PATCH', `/tasks/${id}`, { assigneeId: petr.id })).status).toBe(200);
});

test("an id cannot take over another company's task", async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id, projectId } = await createTask(alena, companyId);
  const beta = await createCompany(petr, 'Beta');
  await expect(createTask(petr, beta.id, { id })).rejects.toThrow('id_taken');
  await expect(createTask(petr, beta.id, { projectId })).rejects.toThrow('unknown_project');
});

test('after the trial, creating and inviting are blocked but editing is not', async () => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  server.setNow(NOW + 14 * DAY_MS);
  await expect(createTask(alena, companyId)).rejects.toThrow('subscription_required');
  expect((await alena.request('POST', `/companies/${companyId}/invites`)).status).toBe(402);
  expect((await alena.request('PATCH', `/tasks/${id}`, { status: 'done' })).status).toBe(200);
});

test("reopening a task under a deleted one's id cannot take away that one's successor", async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { recurrenceRule: 'weekly' });
  await alena.send('PATCH', `/tasks/${id}`, { status: 'done' });
  await alena.send('DELETE', `/tasks/${id}`);
  for (const inCompany of [(await createCompany(petr, 'Beta')).id, companyId]) {
    await createTask(petr, inCompany, { id, status: 'done' });
    await petr.send('PATCH', `/tasks/${id}`, { status: 'open' });
    await petr.send('DELETE', `/tasks/${id}`);
    expect((await readChanges(alena, companyId)).tasks).toMatchObject([{ parentRecurringId: id }]);
  }
});

test('only the assignee marks a task seen, and reminders pause', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id, updatedAt } = await createTask(alena, companyId, { assigneeId: petr.id });
  expect((await alena.send('POST', `/tasks/${id}/seen`)).seenAt).toBeNull();
  expect(await petr.send('POST', `/tasks/${id}/seen`)).toMatchObject({
    seenAt: toInstant(NOW),
    updatedAt,
  });
  const remind = async () =>
    (await alena.request('POST', `/tasks/${id}/remind`, { userId: petr.id })).status;
  expect([await remind(), await remind()]).toEqual([200, 409]);
});

test('starting a timer stops the one running in another company', async () => {
  const { companyId, petr } = await createTeam(server);
  const beta = await createCompany(petr, 'Beta');
  for (const [inCompany, minutesAgo] of [
    [companyId, 45],
    [beta.id, 0],
  ] as const) {
    const { id } = await createTask(petr, inCompany);
    await petr.send('POST', `/tasks/${id}/time-entries`, {
      id: randomUUID(),
      startedAt: toInstant(NOW - minutesAgo * MINUTE_MS),
    });
  }
  expect((await readChanges(petr, companyId)).timeEntries).toMatchObject([{ minutes: 45 }]);
  expect((await readChanges(petr, beta.id)).timeEntries).toMatchObject([{ endedAt: null }]);
});

test("closing a task stops everyone's timers on it at the tap, and no other timer", async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const [closing, other] = [await createTask(petr, companyId), await createTask(petr, companyId)];
  for (const [person, task] of [
    [petr, closing],
    [eva, closing],
    [alena, other],
  ] as const) {
    const startedAt = toInstant(NOW - 50 * MINUTE_MS);
    await person.send('POST', `/tasks/${task.id}/time-entries`, { id: randomUUID(), startedAt });
  }
  const tappedAt = toInstant(NOW - 20 * MINUTE_MS);
  await petr.request(
    'PATCH',
    `/tasks/${closing.id}`,
    { status: 'done' },
    { [HEADERS.madeAt]: tappedAt },
  );
  const { timeEntries } = await readChanges(alena, companyId);
  const stopped = { endedAt: tappedAt, minutes: 30 };
  expect(timeEntries.filter(({ taskId }) => taskId === closing.id)).toMatchObject([
    stopped,
    stopped,
  ]);
  expect(timeEntries.filter(({ taskId }) => taskId === other.id)).toMatchObject([
    { endedAt: null },
  ]);
});
