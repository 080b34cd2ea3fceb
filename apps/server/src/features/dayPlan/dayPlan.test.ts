import { randomUUID } from 'node:crypto';

import { type DayPlan, MINUTE_MS, toInstant } from '@baton/domain';
import { expect, test } from 'vitest';

import { type Client, createTask, createTeam, readChanges } from '../../testing';
import { dueOn, NOW, serverForSuite } from '../../testing/suite';

const server = serverForSuite();
const date = '2027-01-06';
const draft = (person: Client, companyId: string, variant = 0) =>
  person.send<DayPlan>('POST', '/dayplan/draft', {
    companyId,
    date,
    timeZone: 'Europe/Prague',
    variant,
  });

test('deadlines come first, then priority, each with its reason', async () => {
  const { companyId, petr, eva } = await createTeam(server);
  await createTask(petr, companyId);
  await createTask(petr, companyId, { due: dueOn('2027-01-20') });
  await createTask(petr, companyId, { priority: 'urgent' });
  await createTask(petr, companyId, { due: dueOn('2027-01-07'), estimateMinutes: 600 });
  await createTask(petr, companyId, { due: dueOn('2027-01-05') });
  await createTask(petr, companyId, { due: dueOn(date) });
  await createTask(petr, companyId, { status: 'waiting' });
  await createTask(eva, companyId);
  const { items } = await draft(petr, companyId);
  expect(items.map(({ reason }) => reason)).toEqual([
    'due_today',
    'deadline_needs_today',
    'overdue',
    'urgent',
    'due_later',
    'no_deadline',
  ]);
});

test('the draft leaves out what Today puts under Waiting for, and nothing else', async () => {
  const { companyId, petr, eva } = await createTeam(server);
  const asked = await createTask(petr, companyId);
  const askedAndDue = await createTask(petr, companyId, { due: dueOn(date) });
  const urgentOnHold = await createTask(petr, companyId, { priority: 'urgent', status: 'waiting' });
  const undecided = await createTask(petr, companyId, { status: 'needs_decision' });
  for (const { id } of [asked, askedAndDue]) {
    const request = { id: randomUUID(), toUserId: eva.id, question: 'Which?' };
    await petr.send('POST', `/tasks/${id}/input-requests`, request);
  }
  const { items } = await draft(petr, companyId);
  expect(items.map(({ taskId }) => taskId)).toEqual([
    askedAndDue.id,
    urgentOnHold.id,
    undecided.id,
  ]);
});

test('work that cannot be on time does not make other work late', async () => {
  const { companyId, petr } = await createTeam(server);
  const lost = await createTask(petr, companyId, {
    due: dueOn(date, '11:00'),
    estimateMinutes: 240,
  });
  const quick = await createTask(petr, companyId, {
    due: dueOn(date, '12:00'),
    estimateMinutes: 30,
  });
  const { items } = await draft(petr, companyId);
  expect(items.map(({ taskId }) => taskId)).toEqual([quick.id, lost.id]);
});

test('where deadlines leave room, priority decides and Regenerate varies the rest', async () => {
  const { companyId, petr } = await createTeam(server);
  const low = await createTask(petr, companyId, { priority: 'low', due: dueOn('2027-01-12') });
  const sooner = await createTask(petr, companyId, { due: dueOn('2027-01-20') });
  const later = await createTask(petr, companyId, { due: dueOn('2027-01-21') });
  const orderIn = async (variant: number) =>
    (await draft(petr, companyId, variant)).items.map(({ taskId }) => taskId);
  expect(await orderIn(0)).toEqual([sooner.id, later.id, low.id]);
  expect(await orderIn(1)).toEqual([later.id, sooner.id, low.id]);
});

test('a missing estimate comes from the time logged on a similar task', async () => {
  const { companyId, petr } = await createTeam(server);
  const finished = await createTask(petr, companyId, {
    title: 'Prepare the payroll for December',
    status: 'done',
  });
  const id = randomUUID();
  await petr.send('POST', `/tasks/${finished.id}/time-entries`, {
    id,
    startedAt: toInstant(NOW - 95 * MINUTE_MS),
  });
  await petr.send('PATCH', `/time-entries/${id}`, { endedAt: toInstant(NOW) });
  await createTask(petr, companyId, { title: 'Prepare the payroll for January', priority: 'high' });
  await createTask(petr, companyId, { title: 'Water the plants' });
  expect((await draft(petr, companyId)).items).toMatchObject([
    { estimateMinutes: 95, estimateSource: 'similar' },
    { estimateSource: 'default' },
  ]);
});

test('regenerating offers another order, and only its owner gets the confirmed plan', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  await Promise.all([createTask(petr, companyId), createTask(petr, companyId)]);
  const [first, second] = [await draft(petr, companyId), await draft(petr, companyId, 1)];
  expect(second.items[0]!.taskId).toBe(first.items[1]!.taskId);
  await petr.send('PUT', '/dayplan', second);
  expect((await readChanges(petr, companyId)).dayPlans).toEqual([
    { ...second, status: 'confirmed' },
  ]);
  expect((await readChanges(alena, companyId)).dayPlans).toEqual([]);
});
