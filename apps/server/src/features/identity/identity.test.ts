import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, type Session } from '@baton/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import {
  type Client,
  clientOf,
  createCompany,
  createTask,
  createTeam,
  newDeviceKey,
  readChanges,
  signIn,
} from '../../testing';
import { NOW, serverForSuite } from '../../testing/suite';

const server = serverForSuite();
const signInWith = (deviceKey: string) =>
  clientOf(server).send<Session>('POST', '/auth/session', { deviceKey });
const link = (code: unknown) =>
  clientOf(server).request<Session>('POST', '/auth/link', { deviceKey: newDeviceKey(), code });

async function dumpDatabase(): Promise<string> {
  const { db } = server.context;
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db))),
  );
}

test('a session lasts while it is used, and the device key signs back in after it expires', async () => {
  const petr = await signIn(server, 'Petr');
  const statusOnDay = async (day: number) => {
    server.setNow(NOW + day * DAY_MS);
    return (await petr.request('GET', '/me')).status;
  };
  expect([await statusOnDay(29), await statusOnDay(58), await statusOnDay(89)]).toEqual([
    200, 200, 401,
  ]);
  expect((await signInWith(petr.deviceKey)).user.id).toBe(petr.id);
});

test.each([true, false])('signing out with forgetDevice=%s', async (forgets) => {
  const petr = await signIn(server, 'Petr');
  await petr.send('DELETE', `/auth/session?forgetDevice=${forgets}`);
  expect((await petr.request('GET', '/me')).status).toBe(401);
  expect((await signInWith(petr.deviceKey)).user.id !== petr.id).toBe(forgets);
});

test('a device link works once, for ten minutes', async () => {
  const petr = await signIn(server, 'Petr');
  const [used, late] = [
    await petr.send('POST', '/me/device-links'),
    await petr.send('POST', '/me/device-links'),
  ];
  expect((await link(used.url)).body.user.id).toBe(petr.id);
  expect((await link(used.url)).status).toBe(410);
  server.setNow(NOW + 10 * MINUTE_MS);
  expect((await link(late.code)).status).toBe(410);
});

test('the latest recovery code gets the account back, and the lost phone can be revoked', async () => {
  const petr = await signIn(server, 'Petr');
  const [old, latest] = [
    await petr.send('POST', '/me/recovery-code'),
    await petr.send('POST', '/me/recovery-code'),
  ];
  expect((await link(old.code)).status).toBe(410);
  const { token } = (await link(latest.code)).body;
  await clientOf(server, token).send('DELETE', `/me/devices/${petr.deviceId}`);
  expect((await petr.request('GET', '/me')).status).toBe(401);
  expect(await dumpDatabase()).not.toMatch(
    new RegExp([token, latest.code, petr.deviceKey].join('|')),
  );
});

test('deleting an account leaves its tasks and nothing personal in any table', async () => {
  const { companyId, alena } = await createTeam(server);
  // As the app sends its writes, so that the server keeps each answer.
  const write = (person: Client, method: string, path: string, body?: object) =>
    person.request(method, path, body, { 'idempotency-key': randomUUID() });
  const inviteTo = async (email: string) =>
    (await write(alena, 'POST', `/companies/${companyId}/invites`, { email })).body;
  const { token, user } = await clientOf(server).send<Session>('POST', '/auth/session', {
    deviceKey: newDeviceKey(),
    deviceName: 'Zdislava’s phone',
  });
  const leaver = clientOf(server, token);
  await write(leaver, 'PATCH', '/me', {
    displayName: 'Zdislava',
    email: 'zdislava@example.com',
    pushToken: 'token-of-zdislava',
    timeZone: 'Pacific/Chatham',
  });
  await inviteTo('Zdislava@example.com');
  await write(leaver, 'POST', `/invites/${(await inviteTo('zdislava@work.example')).code}/accept`);
  await write(alena, 'PATCH', `/companies/${companyId}/members/${user.id}`, { nickname: 'Zdisla' });
  await leaver.send('POST', '/me/recovery-code');
  await createCompany(leaver, 'Zdislava alone');
  const { id } = await createTask(leaver, companyId);
  await write(leaver, 'POST', `/tasks/${id}/comments`, { id: randomUUID(), body: 'Signed' });
  const personal = new RegExp(`.{0,40}(zdisla|chatham|${user.authSubject})`, 'gi');
  expect(await dumpDatabase()).toMatch(personal);

  await leaver.send('DELETE', '/me');
  expect((await readChanges(alena, companyId)).tasks).toMatchObject([
    { creatorId: user.id, assigneeId: alena.id },
  ]);
  expect((await dumpDatabase()).match(personal)).toBeNull();
});
