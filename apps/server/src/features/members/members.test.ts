import { randomUUID } from 'node:crypto';

import { DAY_MS, isClosed, MINUTE_MS, toInstant } from '@baton/domain';
import { expect, test } from 'vitest';

import {
  type Client,
  createInvite,
  createTask,
  createTeam,
  readChanges,
  signIn,
} from '../../testing';
import { dueOn, NOW, serverForSuite } from '../../testing/suite';
import { sweepInvites } from '../invites/expiry';
import { sweepDeadlines } from '../notifications/deadlines';

const server = serverForSuite();

test('of two people accepting one invite at once, one joins', async () => {
  const { companyId, alena } = await createTeam(server);
  const { code } = await createInvite(alena, companyId);
  const people = [await signIn(server, 'Sam'), await signIn(server, 'Rita')];
  const answers = await Promise.all(
    people.map((person) => person.request('POST', `/invites/${code}/accept`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('a revoked or expired invite is no longer valid, except to a member', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const sam = await signIn(server, 'Sam');
  const [revoked, aging] = [
    await createInvite(alena, companyId),
    await createInvite(alena, companyId),
  ];
  await alena.send('DELETE', `/invites/${revoked.code}`);
  expect((await sam.request('GET', `/invites/${revoked.code}`)).status).toBe(410);
  expect(await petr.send('GET', `/invites/${revoked.code}`)).toMatchObject({ alreadyMember: true });
  expect(await sam.send('GET', `/invites/${aging.code}`)).toMatchObject({
    companyName: 'Acme',
    inviterName: 'Alena',
  });
  server.setNow(NOW + 14 * DAY_MS);
  expect((await sam.request('POST', `/invites/${aging.code}/accept`)).status).toBe(410);
});

test('an invite loses its address when it is revoked, outlives its sender or expires', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  await alena.send('PATCH', `/companies/${companyId}/members/${petr.id}`, { role: 'admin' });
  // As the app sends its writes, so that the server keeps each answer.
  const write = async (person: Client, method: string, path: string, body?: object) =>
    (await person.request(method, path, body, { 'idempotency-key': randomUUID() })).body;
  const invite = (sender: Client, name: string) =>
    write(sender, 'POST', `/companies/${companyId}/invites`, { email: `${name}@guest.example` });
  await write(alena, 'DELETE', `/invites/${(await invite(alena, 'revoked')).code}`);
  await invite(petr, 'orphaned');
  await petr.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  await invite(alena, 'expired');
  server.setNow(NOW + DAY_MS);
  await invite(alena, 'pending');
  server.setNow(NOW + 14 * DAY_MS);
  await sweepInvites(server.context);

  const { invites } = await readChanges(alena, companyId);
  expect(invites.filter(({ status }) => status !== 'accepted')).toMatchObject([
    { status: 'revoked', email: null },
    { status: 'revoked', email: null },
    { status: 'pending', email: 'pending@guest.example' },
    { status: 'expired', email: null },
  ]);
  const replies = await server.context.db.selectFrom('replies').select('body').execute();
  expect(JSON.stringify(replies).match(/\w+@guest/g)).toEqual(['pending@guest']);
});

test('removal hands open work to the owner and stops the timer', async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const open = await createTask(petr, companyId);
  const done = await createTask(petr, companyId, { status: 'done' });
  const evas = await createTask(eva, companyId);
  await eva.send('POST', `/tasks/${evas.id}/input-requests`, {
    id: randomUUID(),
    toUserId: petr.id,
    question: 'Which?',
  });
  await petr.send('POST', `/tasks/${open.id}/time-entries`, {
    id: randomUUID(),
    startedAt: toInstant(NOW - 20 * MINUTE_MS),
  });
  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);

  expect((await alena.send('GET', `/tasks/${open.id}`)).assigneeId).toBe(alena.id);
  expect((await alena.send('GET', `/tasks/${done.id}`)).assigneeId).toBe(petr.id);
  expect(await readChanges(alena, companyId)).toMatchObject({
    inputRequests: [{ toUserId: alena.id }],
    timeEntries: [{ minutes: 20 }],
  });
  expect(await petr.request('GET', `/companies/${companyId}/changes`)).toMatchObject({
    status: 403,
    body: { code: 'not_a_member' },
  });
});

test('the owner hears of the questions she inherits, and does not inherit her own', async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const askPetr = async (asker: Client) => {
    const { id: taskId } = await createTask(asker, companyId);
    const question = { id: randomUUID(), toUserId: petr.id, question: 'Which?' };
    await asker.send('POST', `/tasks/${taskId}/input-requests`, question);
    return taskId;
  };
  const [, evas, closed] = [await askPetr(alena), await askPetr(eva), await askPetr(eva)];
  await eva.send('PATCH', `/tasks/${closed}`, { status: 'done' });
  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);

  const { inputRequests, notifications } = await readChanges(alena, companyId);
  const inherited = { fromUserId: eva.id, toUserId: alena.id };
  expect(inputRequests).toMatchObject([inherited, inherited]);
  expect(notifications).toMatchObject([{ type: 'input_requested', taskId: evas, actorId: eva.id }]);
});

test('a removed member keeps no notification and gets no new one', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(petr, companyId, { due: dueOn('2027-01-07') });
  const stored = () =>
    server.context.db
      .selectFrom('notifications')
      .select('type')
      .where('userId', '=', petr.id)
      .execute();
  await alena.send('PATCH', `/tasks/${id}`, { title: 'Sign the contract' });
  expect(await stored()).toHaveLength(1);

  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  await alena.send('PATCH', `/tasks/${id}`, { priority: 'urgent' });
  server.setNow(NOW + 2 * DAY_MS);
  await sweepDeadlines(server.context);
  expect(await stored()).toEqual([]);
  expect((await readChanges(alena, companyId)).notifications).toContainEqual(
    expect.objectContaining({ type: 'overdue', taskId: id }),
  );
});

test('a removed member needs a fresh invite', async () => {
  const { companyId, alena } = await createTeam(server);
  const sam = await signIn(server, 'Sam');
  const accept = async ({ code }: { code: string }) =>
    (await sam.request('POST', `/invites/${code}/accept`)).status;
  const first = await createInvite(alena, companyId);
  await accept(first);
  await alena.send('DELETE', `/companies/${companyId}/members/${sam.id}`);
  expect([await accept(first), await accept(await createInvite(alena, companyId))]).toEqual([
    410, 200,
  ]);
});

test("removing an administrator revokes colleagues' invites too, but removing a member does not", async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const member = ({ id }: { id: string }) => `/companies/${companyId}/members/${id}`;
  await alena.send('PATCH', member(petr), { role: 'admin' });
  const { code } = await createInvite(alena, companyId);
  await alena.send('DELETE', member(eva));
  expect((await eva.request('GET', `/invites/${code}`)).status).toBe(200);
  await alena.send('DELETE', member(petr));
  expect((await petr.request('POST', `/invites/${code}/accept`)).status).toBe(410);
});

test('the last administrator names a successor before leaving, and nobody promotes themselves', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const member = ({ id }: { id: string }) => `/companies/${companyId}/members/${id}`;
  expect((await petr.request('PATCH', member(petr), { role: 'admin' })).body.code).toBe(
    'admin_only',
  );
  expect((await alena.request('PATCH', member(alena), { role: 'member' })).body.code).toBe(
    'last_admin',
  );
  expect((await alena.request('DELETE', '/me')).body.code).toBe('last_admin');
  await alena.send('PATCH', member(petr), { role: 'admin' });
  await alena.send('DELETE', member(alena));
  expect((await readChanges(petr, companyId)).company.ownerId).toBe(petr.id);
});

test.each([
  ['done', 'open'],
  ['cancelled', 'done'],
] as const)(
  "work that opens when a former member's %s task becomes %s goes to the owner",
  async (before, after) => {
    const { companyId, alena, petr, eva } = await createTeam(server);
    const { id } = await createTask(eva, companyId, {
      assigneeId: petr.id,
      status: before,
      recurrenceRule: 'weekly',
    });
    await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
    await eva.send('PATCH', `/tasks/${id}`, { status: after });
    const { tasks } = await readChanges(alena, companyId);
    expect(tasks.filter((task) => !isClosed(task))).toMatchObject([{ assigneeId: alena.id }]);
    expect(tasks.filter(isClosed)).toMatchObject(after === 'done' ? [{ assigneeId: petr.id }] : []);
  },
);

test("the owner is told that a leaver's task was inherited, not handed over", async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id: taskId } = await createTask(petr, companyId);
  await petr.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  expect((await readChanges(alena, companyId)).notifications).toMatchObject([
    { type: 'assigned', topic: 'inherited', taskId },
  ]);
});
