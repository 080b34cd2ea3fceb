import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { type Client, createTask, createTeam, readChanges } from '../../testing';
import { dueOn, serverForSuite } from '../../testing/suite';
import { sweepDeadlines } from './deadlines';
import { sweepPlanReminders } from './planReminders';

const server = serverForSuite();
const inboxOf = async (reader: Client, companyId: string) =>
  (await readChanges(reader, companyId)).notifications;

test('nobody is told of their own action, or of a type they muted', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  await petr.send('PATCH', '/me', { mutedNotificationTypes: ['assigned'] });
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id });
  await petr.send('PATCH', `/tasks/${id}`, { status: 'done' });
  expect(await inboxOf(petr, companyId)).toEqual([]);
  expect(await inboxOf(alena, companyId)).toMatchObject([
    { type: 'changed', topic: 'completed', actorId: petr.id },
  ]);
});

test.each([
  ['at once', '10:00:05', false, []],
  ['after it was read', '10:00:05', true, ['assigned', 'changed']],
  ['much later', '12:00:00', false, ['assigned', 'changed']],
])('a hand-over undone %s leaves only the news that is needed', async (_, time, isRead, told) => {
  server.setNow('2027-01-06T10:00:00Z');
  const { companyId, alena, petr, eva } = await createTeam(server);
  const { id } = await createTask(petr, companyId);
  await alena.send('PATCH', `/tasks/${id}`, { assigneeId: eva.id });
  const ids = (await inboxOf(eva, companyId)).map((notification) => notification.id);
  if (isRead) await eva.send('POST', `/companies/${companyId}/notifications/read`, { ids });
  server.setNow(`2027-01-06T${time}Z`);
  await alena.send('PATCH', `/tasks/${id}`, { assigneeId: petr.id });

  const typesFor = async (reader: Client) =>
    (await inboxOf(reader, companyId)).map(({ type }) => type).sort();
  expect(await typesFor(eva)).toEqual(told);
  expect(await typesFor(petr)).toEqual(isRead ? [] : told);
});

test.each([
  ['done', '10:00:05', []],
  ['cancelled', '10:00:05', []],
  ['done', '12:00:00', ['completed', 'edited']],
])('a task marked %s and reopened at %s leaves the news %j', async (status, time, topics) => {
  server.setNow('2027-01-06T10:00:00Z');
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id });
  await petr.send('PATCH', `/tasks/${id}`, { status });
  server.setNow(`2027-01-06T${time}Z`);
  await petr.send('PATCH', `/tasks/${id}`, { status: 'open' });
  expect((await inboxOf(alena, companyId)).map(({ topic }) => topic).sort()).toEqual(topics);
});

test('only its reader marks a notification read', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { assigneeId: petr.id });
  const ids = (await inboxOf(petr, companyId)).map(({ id }) => id);
  for (const person of [alena, petr]) {
    await person.send('POST', `/companies/${companyId}/notifications/read`, { ids });
    expect(await inboxOf(petr, companyId)).toMatchObject([{ read: person === petr }]);
  }
});

test.each([
  ['2027-01-06', true],
  ['2027-01-07', false],
])('a question on a task due %s is time-sensitive: %s', async (day, timeSensitive) => {
  const { companyId, petr, eva } = await createTeam(server);
  const { id } = await createTask(petr, companyId, { due: dueOn(day) });
  await petr.send('POST', `/tasks/${id}/input-requests`, {
    id: randomUUID(),
    toUserId: eva.id,
    question: 'Which?',
  });
  expect(await inboxOf(eva, companyId)).toMatchObject([{ type: 'input_requested', timeSensitive }]);
});

test.each(['urgent', 'high'] as const)(
  'a deadline of %s priority is announced once before and once after',
  async (priority) => {
    const { companyId, petr } = await createTeam(server);
    await createTask(petr, companyId, { priority, due: dueOn('2027-01-08', '12:00') });
    await createTask(petr, companyId, {
      priority,
      due: dueOn('2027-01-08', '12:00'),
      status: 'done',
    });
    for (const moment of ['06T12', '07T12', '07T13', '08T12', '08T13']) {
      server.setNow(`2027-01-${moment}:00:00Z`);
      await sweepDeadlines(server.context);
    }
    expect(await inboxOf(petr, companyId)).toMatchObject([
      { type: 'due_soon', timeSensitive: false },
      { type: 'overdue', timeSensitive: priority === 'urgent' },
    ]);
  },
);

test("the plan reminder comes once a day, at the person's own time", async () => {
  const { companyId, petr } = await createTeam(server);
  await petr.send('PATCH', '/me', { planReminderTime: '08:30' });
  const counts = [];
  for (const moment of ['07T07:29', '07T07:30', '07T07:31', '08T07:31']) {
    server.setNow(`2027-01-${moment}:00Z`);
    await sweepPlanReminders(server.context);
    counts.push((await inboxOf(petr, companyId)).length);
  }
  expect(counts).toEqual([0, 1, 1, 2]);
});
