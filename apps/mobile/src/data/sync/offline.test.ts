import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { successorIdOf, type Task, toInstant } from '@baton/domain';
import { startTestServer } from '@baton/server/testing';
import axios from 'axios';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { draftKey } from '../device/device';
import * as data from '../index';
import { startCompany, type TestDevice, until } from '../testing/testDevice';

let server: Awaited<ReturnType<typeof startTestServer>>;
let alena: TestDevice;
let petr: TestDevice;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [alena, petr] = await startCompany(server.url, ['Alena', 'Petr']);
});
afterEach(() => [alena, petr].forEach((device) => device.close()));

const titlesOn = (device: TestDevice) =>
  [...device.select(data.selectTasks).values()].map((task) => task.title).sort();

async function delegated(title: string, fields = {}) {
  const id = alena.create(title, { assigneeId: petr.userId, ...fields });
  await until(() => expect(petr.task(id)).toBeDefined());
  await Promise.all([alena.settled(), petr.settled()]);
  return id;
}

test('a lost reply and then an ended session lose and double nothing', async () => {
  alena.network.loseNextReply();
  alena.create('A', { assigneeId: petr.userId });
  await until(() => expect(titlesOn(petr)).toEqual(['A']));
  alena.network.cut();
  alena.create('B');
  alena.create('C');
  const authorization = `Bearer ${alena.select((state) => state.session.current?.token)}`;
  await fetch(`${server.url}/auth/session?forgetDevice=false`, {
    method: 'DELETE',
    headers: { authorization },
  });
  alena.reconnect();
  await until(() => expect(alena.select(data.selectUser)).toBeNull());

  await alena.dispatch(data.signIn());
  await until(() => expect(titlesOn(petr)).toEqual(['A', 'B', 'C']));
  expect(petr.select(data.selectNotifications).size).toBe(1);
});

test('an edit of a deleted task is set aside with its text, and later writes go on', async () => {
  const x = await delegated('X');
  petr.network.cut();
  petr.edit(x, { notes: 'Ring the port' });
  petr.create('Y');
  alena.write({ type: 'task.delete', taskId: x });
  await alena.settled();
  petr.reconnect();

  await until(() => expect(titlesOn(alena)).toEqual(['Y']));
  expect(petr.select(data.selectSetAsideEntries)).toMatchObject([
    { refusal: 'not_found', write: { changes: { notes: 'Ring the port' } } },
  ]);
});

test('writes that need a refused task wait with it, and are discarded with it', async () => {
  const id = alena.create('For nobody', { assigneeId: randomUUID() });
  alena.edit(id, { notes: 'More' });
  alena.create('Fine');
  await until(() => expect(titlesOn(petr)).toEqual(['Fine']));
  const setAside = alena.select(data.selectSetAsideEntries);
  expect(setAside.map((entry) => entry.refusal)).toEqual(['unknown_member', undefined]);

  alena.dispatch(data.discardEntry(setAside[0]));
  await alena.settled();
  expect(alena.select(data.selectUnsentCount)).toBe(0);
});

test('a cache of another format is rebuilt and unsent captures still go', async () => {
  await alena.settled();
  alena.network.cut();
  const companyId = alena.select(data.selectCompanyId)!;
  const moment = { language: 'en', timeZone: 'Europe/Prague', capturedAt: toInstant(Date.now()) };
  const ids = ['Petr to call the bank, urgent', 'Petr to order paper, urgent'].map((text) => {
    const capture = { id: randomUUID(), companyId, text, ...moment };
    alena.write({ type: 'task.capture', capture });
    return capture.id;
  });
  alena.edit(ids[1], { priority: 'low' });
  expect(alena.task(ids[0])).toMatchObject({ unparsed: true, assigneeId: alena.userId });
  const head = alena.cacheDisk.keys().find((key) => key.endsWith('head'))!;
  alena.cacheDisk.set(head, JSON.stringify({ format: 0 }));
  await alena.restart();
  alena.reconnect();

  await until(() =>
    expect(ids.map(alena.task)).toMatchObject([
      { unparsed: false, assigneeId: petr.userId, priority: 'urgent' },
      { unparsed: false, assigneeId: petr.userId, priority: 'low' },
    ]),
  );
});

test('an offline restart opens the cache with unsent work on top', async () => {
  await delegated('Sent');
  petr.network.cut();
  petr.create('Unsent');
  await petr.restart();
  await petr.companyLoaded();
  expect(titlesOn(petr)).toEqual(['Sent', 'Unsent']);
});

test("one person's outbox and cache do not reach the next person on the device", async () => {
  await delegated('Private');
  petr.network.cut();
  petr.create('Queued');
  await petr.dispatch(data.signOut({ forgetDevice: true }));
  petr.reconnect();
  await petr.dispatch(data.signIn());

  expect(petr.select(data.selectUnsentCount)).toBe(0);
  expect(titlesOn(petr)).toEqual([]);
  expect(petr.cacheDisk.keys()).toEqual([]);
  expect(titlesOn(alena)).toEqual(['Private']);
});

test('answers that arrive after sign-out do not reach the next person', async () => {
  await delegated('Private');
  const leaver = petr.userId;
  const held: (() => void)[] = [];
  const authorization = `Bearer ${petr.select((state) => state.session.current?.token)}`;
  const delay = axios.interceptors.response.use(async (response) => {
    const { method, headers } = response.config;
    if (method === 'get' && headers.authorization === authorization)
      await new Promise<void>((release) => held.push(release));
    return response;
  });
  onTestFinished(() => axios.interceptors.response.eject(delay));
  // With no cache, the app asks for the whole company, beside the profile and the companies.
  petr.cacheDisk.keys().forEach(petr.cacheDisk.remove);
  await petr.restart();
  await until(() => expect(held).toHaveLength(3));

  await petr.dispatch(data.signOut({ forgetDevice: true }));
  await petr.dispatch(data.signIn());
  const beta = { id: randomUUID(), name: 'Beta', defaultLanguage: 'en' };
  petr.dispatch(data.enterCompany(await petr.call('POST', '/companies', beta)));
  await petr.companyLoaded();
  const shown = () => petr.select(({ session, cache }) => ({ session, cache }));
  const before = shown();
  held.forEach((release) => release());
  await setImmediate();

  expect(shown()).toEqual(before);
  expect(petr.select(data.selectCompany).name).toBe('Beta');
  await petr.settled();
  expect(petr.cacheDisk.keys().map(petr.cacheDisk.get).join()).not.toContain(leaver);
});

test('erasing an account leaves none of its unsent or half-typed text on the device', async () => {
  const { outboxStorage, settingsStorage } = petr.services;
  petr.network.cut();
  petr.create('Queued');
  settingsStorage.set(draftKey(petr.userId, 'capture'), '"Half a sent"');
  settingsStorage.set(draftKey(alena.userId, 'capture'), '"Not his"');
  await petr.dispatch(data.eraseAccount(petr.userId));

  expect(petr.select(data.selectUser)).toBeNull();
  expect(outboxStorage.keys()).toEqual([]);
  await until(() => expect(settingsStorage.keys()).toEqual([draftKey(alena.userId, 'capture')]));
});

test('edits of different fields both survive, and the later editor is told', async () => {
  const id = await delegated('Contract');
  alena.network.cut();
  alena.edit(id, { notes: 'Two copies' });
  petr.edit(id, { status: 'done' });
  await petr.settled();
  alena.reconnect();
  await alena.settled();

  expect(await alena.call<Task>('GET', `/tasks/${id}`)).toMatchObject({
    notes: 'Two copies',
    status: 'done',
  });
  expect(alena.select(data.selectUpdatedElsewhereTitle)).toBe('Contract');
});

test('a newer version that arrives under an unsent edit raises the banner, once', async () => {
  const id = await delegated('Contract');
  alena.network.dropWrites();
  alena.edit(id, { notes: 'Two copies' });
  petr.edit(id, { priority: 'urgent' });
  await until(() => expect(alena.select(data.selectUpdatedElsewhereTitle)).toBe('Contract'));
  expect(alena.task(id)).toMatchObject({ notes: 'Two copies', priority: 'urgent' });

  alena.dispatch(data.updatedElsewhere(null));
  alena.reconnect();
  await until(() => expect(petr.task(id)?.notes).toBe('Two copies'));
  expect(alena.select(data.selectUpdatedElsewhereTitle)).toBeNull();
});

test("a colleague's text that an offline edit replaces is kept until discarded", async () => {
  const id = await delegated('Contract', { notes: 'Call' });
  petr.network.cut();
  petr.edit(id, { priority: 'high' });
  petr.edit(id, { notes: 'Shelves 1-2' });
  petr.edit(id, { title: 'Stocktake', notes: 'Shelves 1-4' });
  alena.edit(id, { notes: 'Skip hall B' });
  await alena.settled();
  petr.reconnect();
  await petr.settled();
  await petr.restart();

  await until(() => expect(alena.task(id)?.notes).toBe('Shelves 1-4'));
  const kept = petr.select(data.selectReplacedTexts);
  expect(kept).toMatchObject([{ field: 'notes', text: 'Skip hall B' }]);
  petr.dispatch(data.discardReplacedText(kept[0]));
  expect(petr.select(data.selectReplacedTexts)).toEqual([]);
});

test('text that nobody else changed is not kept as replaced', async () => {
  const id = await delegated('Contract', { notes: 'Call' });
  petr.network.cut();
  petr.edit(id, { notes: 'One' });
  petr.edit(id, { notes: 'Two' });
  alena.edit(id, { priority: 'urgent' });
  await alena.settled();
  petr.reconnect();
  await petr.settled();

  expect(petr.select(data.selectUpdatedElsewhereTitle)).toBe('Contract');
  expect(petr.select(data.selectReplacedTexts)).toEqual([]);
});

test('a change leaves other tasks, and lists that it is not in, the very same', async () => {
  const [first, second] = [await delegated('First'), await delegated('Second')];
  const mine = petr.select(data.selectMyTasks);
  const unrelated = alena.create('Her own');
  await until(() => expect(petr.task(unrelated)).toBeDefined());
  expect(petr.select(data.selectMyTasks)).toBe(mine);
  expect(petr.select(data.selectOpenTasks)).toHaveLength(3);

  petr.network.cut();
  petr.edit(first, { notes: 'Unsent' });
  const unsent = petr.task(first);
  petr.edit(second, { status: 'done' });
  expect(petr.task(first)).toBe(unsent);
  expect(petr.select(data.selectOpenTasks)).toHaveLength(2);
});

test("one's own edits and a colleague opening the task raise no banner", async () => {
  const id = await delegated('Contract');
  alena.network.cut();
  alena.edit(id, { notes: 'One' });
  alena.edit(id, { notes: 'Two' });
  petr.write({ type: 'task.see', taskId: id });
  await petr.settled();
  alena.reconnect();
  await alena.settled();

  expect(alena.task(id)?.notes).toBe('Two');
  expect(alena.select(data.selectUpdatedElsewhereTitle)).toBeNull();
});

test('two people completing a recurring task make one successor, shown offline too', async () => {
  const due = { day: '2027-01-11', time: null, timeZone: 'Europe/Prague' };
  const id = await delegated('Backups', { recurrenceRule: 'weekly', due });
  alena.network.cut();
  alena.edit(id, { status: 'done' });
  expect(alena.task(successorIdOf(id))?.due?.day).toBe('2027-01-18');
  for (const status of ['done', 'open', 'done'] as const) petr.edit(id, { status });
  await petr.settled();
  alena.reconnect();
  await alena.settled();

  expect(titlesOn(alena)).toEqual(['Backups', 'Backups']);
});

test('a removed member loses the company and its cache', async () => {
  await delegated('Secret');
  alena.write({ type: 'member.remove', userId: petr.userId });
  await until(() => expect(petr.select(data.selectCompanyId)).toBeNull());
  expect(titlesOn(petr)).toEqual([]);
  expect(petr.cacheDisk.keys()).toEqual([]);
});
