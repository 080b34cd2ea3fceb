import { randomUUID } from 'node:crypto';

import { HEADERS, HOUR_MS, LIMITS, toInstant } from '@baton/domain';
import { expect, test } from 'vitest';

import { createTask, createTeam, readChanges } from '../testing';
import { NOW, serverForSuite } from '../testing/suite';

const server = serverForSuite();
const keyed = { [HEADERS.idempotencyKey]: 'first' };

test('a replay changes nothing and gets the first answer, even when both arrive at once', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const send = () =>
    alena.request(
      'POST',
      '/tasks',
      { id: randomUUID(), companyId, title: 'Call', assigneeId: petr.id },
      keyed,
    );
  const answers = [...(await Promise.all([send(), send()])), await send()];
  const page = await readChanges(petr, companyId);
  expect(page.notifications).toHaveLength(1);
  for (const { body, headers } of answers) {
    expect([body]).toEqual(page.tasks);
    expect(headers.get(HEADERS.revision)).toBe(String(page.revision));
  }
});

test('a key belongs to one user, and a refusal does not use it up', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const task = () => ({ id: randomUUID(), companyId, title: 'Call' });
  await alena.request('POST', '/tasks', task(), keyed);
  const refused = await petr.request(
    'POST',
    '/tasks',
    { ...task(), assigneeId: randomUUID() },
    keyed,
  );
  const accepted = await petr.request('POST', '/tasks', task(), keyed);
  expect(refused.body.code).toBe('unknown_member');
  expect(accepted.body.creatorId).toBe(petr.id);
});

test('a write that fails rolls back alone, although it shares a commit', async () => {
  const { companyId, alena } = await createTeam(server);
  const task = await createTask(alena, companyId);
  const before = await readChanges(alena, companyId);
  const outcomes = await Promise.allSettled([
    server.context.commit(({ save }) => save(companyId, { tasks: [{ ...task, title: 'Kept' }] })),
    server.context.commit(async ({ save }) => {
      await save(companyId, { deleted: [{ kind: 'tasks', id: task.id }] });
      throw new Error('Failed midway');
    }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await readChanges(alena, companyId)).toMatchObject({
    revision: before.revision + 1,
    tasks: [{ title: 'Kept' }],
  });
});

test.each([
  [NOW - HOUR_MS, NOW - HOUR_MS],
  [NOW + HOUR_MS, NOW],
])('a write counts from its tap, which is never in the future', async (madeAt, createdAt) => {
  const { companyId, alena } = await createTeam(server);
  const { body } = await alena.request(
    'POST',
    '/tasks',
    { id: randomUUID(), companyId, title: 'Call' },
    { [HEADERS.madeAt]: toInstant(madeAt) },
  );
  expect(body.createdAt).toBe(toInstant(createdAt));
});

test.each([
  [{ title: ' ' }, 400, 'invalid_input'],
  [{ due: { day: '2027-02-30', timeZone: 'UTC' } }, 400, 'invalid_input'],
  [{ projectId: randomUUID() }, 422, 'unknown_project'],
  [{ notes: 'x'.repeat(LIMITS.jsonBodyBytes) }, 413, 'body_too_large'],
])('bad input %# is refused with a code and changes nothing', async (fields, status, code) => {
  const { companyId, alena } = await createTeam(server);
  const before = await readChanges(alena, companyId);
  const answer = await alena.request('POST', '/tasks', {
    id: randomUUID(),
    companyId,
    title: 'Call',
    ...fields,
  });
  expect(answer).toMatchObject({ status, body: { code } });
  expect(await readChanges(alena, companyId)).toEqual(before);
});
