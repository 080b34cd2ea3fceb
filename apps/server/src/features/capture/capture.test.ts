import { randomUUID } from 'node:crypto';

import { LIMITS, type Task } from '@baton/domain';
import { expect, test } from 'vitest';

import { createTeam, joinCompany, signIn, type Team } from '../../testing';
import { dueOn, serverForSuite } from '../../testing/suite';

const server = serverForSuite();

function capture({ alena, companyId }: Team, text: string, touched?: Partial<Task>) {
  const moment = { capturedAt: '2027-01-04T23:30:00.000Z', timeZone: 'Europe/Prague' };
  return alena.send<Task>('POST', '/tasks/capture', {
    id: randomUUID(),
    companyId,
    text,
    language: 'en',
    touched,
    ...moment,
  });
}

test('a late capture is read from its own moment and zone, and keeps what was set since', async () => {
  const team = await createTeam(server);
  const text = 'Petr to call the bank tomorrow, urgent';
  expect(await capture(team, text, { priority: 'low' })).toMatchObject({
    title: 'Call the bank',
    assigneeId: team.petr.id,
    due: dueOn('2027-01-06'),
    priority: 'low',
    rawInput: text,
    unparsed: false,
  });
});

test('an ambiguous assignee stays with the creator, flagged, unless one was chosen', async () => {
  const team = await createTeam(server);
  const otherEva = await signIn(server, 'Eva Lindqvist');
  await joinCompany(team.alena, team.companyId, otherEva);
  const task = await capture(team, 'Eva to book the room');
  expect(task.assigneeId).toBe(team.alena.id);
  expect(task.assigneeCandidates.sort()).toEqual([team.eva.id, otherEva.id].sort());
  expect(await capture(team, 'Eva to book the room', { assigneeId: otherEva.id })).toMatchObject({
    assigneeId: otherEva.id,
    assigneeCandidates: [],
  });
});

test('a sentence over the limit is refused with the limit', async () => {
  const team = await createTeam(server);
  const tooLong = capture(team, 'a'.repeat(LIMITS.sentence + 1));
  await expect(tooLong).rejects.toThrow(new RegExp(`invalid_input.*${LIMITS.sentence}`));
});
