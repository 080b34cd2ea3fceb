import { expect, test } from 'vitest';

import {
  createCompany,
  createInvite,
  createTask,
  createTeam,
  readChanges,
  signIn,
} from '../testing';
import { connect, eventually, listen } from '../testing/listening';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

const NONSENSE = ['wrong', '', '\0', '\uD800', 1e308, null, [], { toString: 1 }, Buffer.from('a')];

test.each(NONSENSE.map((token) => [token]))(
  'a handshake with the token %j is refused',
  async (token) => {
    const error = await new Promise((resolve) =>
      connect(server, token).on('connect_error', resolve),
    );
    expect(error).toMatchObject({ message: 'unauthenticated' });
  },
);

test('nonsense is turned down and an oversize message disconnects, while others hear on', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const bystander = await listen(server, alena, companyId);
  const { socket } = await listen(server, petr, companyId);
  for (const payload of NONSENSE) {
    for (const name of ['join:company', 'revision', 'error']) socket.emit(name, payload, payload);
    expect(await socket.emitWithAck('join:company', payload)).toEqual({ joined: false });
  }
  socket.emit('join:company', 'x'.repeat(20_000));
  await eventually(() => expect(socket.connected).toBe(false));
  const task = await createTask(alena, companyId);
  await eventually(() => expect(bystander.tasks()).toEqual([task]));
});

test("another company's room is refused and stays silent", async () => {
  const { companyId, alena } = await createTeam(server);
  const sam = await signIn(server, 'Sam');
  await createCompany(sam, 'Beta');
  const outsider = await listen(server, sam, companyId);
  const insider = await listen(server, alena, companyId);
  const task = await createTask(alena, companyId);
  await eventually(() => expect(insider.tasks()).toEqual([task]));
  await outsider.settle();
  expect(outsider).toMatchObject({ joined: false, events: [] });
});

test('a commit is one event for each reader, holding only what that reader may see', async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const { revision } = await readChanges(alena, companyId);
  const listeners = await Promise.all([
    listen(server, alena, companyId),
    listen(server, petr, companyId),
    listen(server, eva, companyId),
  ]);
  const task = await createTask(alena, companyId, { assigneeId: petr.id });
  const { code } = await createInvite(alena, companyId);
  await alena.send('DELETE', `/invites/${code}`);
  for (const { commits } of listeners) await eventually(() => expect(commits()).toHaveLength(3));

  const [admin, assignee, bystander] = listeners;
  expect(assignee.commits()).toMatchObject([
    { name: 'task:changed', revision: revision + 1, changes: { tasks: [task] } },
    { name: 'company:changed', revision: revision + 2 },
    { name: 'invite:revoked', revision: revision + 3 },
  ]);
  expect(assignee.notifications).toMatchObject([{ type: 'assigned', taskId: task.id }]);
  expect(bystander.notifications).toEqual([]);
  expect(JSON.stringify(bystander.events)).not.toMatch(new RegExp(`${code}|"assigned"`));
  expect(JSON.stringify(admin.events)).toContain(code);
});

test('a removed member is disconnected and hears nothing of it', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(petr, companyId);
  const listener = await listen(server, petr, companyId);
  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  await eventually(() => expect(listener.socket.connected).toBe(false));
  expect(listener.commits()).toEqual([]);
});

test("signing out closes the device's socket", async () => {
  const { companyId, petr } = await createTeam(server);
  const { socket } = await listen(server, petr, companyId);
  await petr.send('DELETE', '/auth/session');
  await eventually(() => expect(socket.connected).toBe(false));
});

test('a removal or sign-out whose news was lost still keeps the next write from that socket', async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const listeners = [await listen(server, petr, companyId), await listen(server, eva, companyId)];
  await server.context.commit(async ({ db }) => {
    await db.deleteFrom('members').where('userId', '=', petr.id).execute();
    await db.deleteFrom('sessions').where('deviceId', '=', eva.deviceId).execute();
  });
  await createTask(alena, companyId);
  for (const { socket, commits } of listeners) {
    await eventually(() => expect(socket.connected).toBe(false));
    expect(commits()).toEqual([]);
  }
});
