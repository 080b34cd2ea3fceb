import { REVISION_EVENTS, type RevisionEvent } from '@baton/domain';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  createCompany,
  createInvite,
  createTask,
  createTeam,
  readChanges,
  signIn,
} from '../testing';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

function connect(token: string) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

async function listen({ token }: { token: string }, companyId: string) {
  const socket = connect(token);
  const { joined } = await socket.emitWithAck('join:company', companyId);
  const events: (RevisionEvent & { name: string })[] = [];
  const notifications: unknown[] = [];
  for (const name of REVISION_EVENTS) socket.on(name, (event) => events.push({ ...event, name }));
  socket.on('notification:new', (notification) => notifications.push(notification));
  // Heartbeats carry no changes and may come at any moment.
  const commits = () => events.filter(({ changes }) => changes);
  /** A round trip, after which everything sent earlier has arrived. */
  const settle = () => socket.emitWithAck('join:company', null);
  return { socket, joined, events, commits, notifications, settle };
}

test('a handshake without a valid token is refused', async () => {
  const error = await new Promise((resolve) => connect('wrong').on('connect_error', resolve));
  expect(error).toMatchObject({ message: 'unauthenticated' });
});

test("another company's room is refused and stays silent", async () => {
  const { companyId, alena } = await createTeam(server);
  const sam = await signIn(server, 'Sam');
  await createCompany(sam, 'Beta');
  const outsider = await listen(sam, companyId);
  await createTask(alena, companyId);
  await outsider.settle();
  expect(outsider).toMatchObject({ joined: false, events: [] });
});

test('a commit is one event for each reader, holding only what that reader may see', async () => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const { revision } = await readChanges(alena, companyId);
  const listeners = await Promise.all([
    listen(alena, companyId),
    listen(petr, companyId),
    listen(eva, companyId),
  ]);
  const task = await createTask(alena, companyId, { assigneeId: petr.id });
  const { code } = await createInvite(alena, companyId);
  await alena.send('DELETE', `/invites/${code}`);
  await Promise.all(listeners.map(({ settle }) => settle()));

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

test('a removed member hears only that something changed, and is disconnected', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(petr, companyId);
  const listener = await listen(petr, companyId);
  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  await vi.waitFor(() => expect(listener.socket.connected).toBe(false), 10_000);
  const { revision } = await readChanges(alena, companyId);
  expect(listener.events.at(-1)).toMatchObject({ revision });
  expect(listener.commits()).toEqual([]);
});

test("signing out closes the device's socket", async () => {
  const { companyId, petr } = await createTeam(server);
  const { socket } = await listen(petr, companyId);
  await petr.send('DELETE', '/auth/session');
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
});
