import { setTimeout } from 'node:timers/promises';

import { DAY_MS, LIMITS } from '@baton/domain';
import { fillDisk, startTestServer, takeBackup, type TestServer } from '@baton/server/testing';
import axios from 'axios';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { cacheScope, loadCache } from '../cache/persistence';
import * as data from '../index';
import { startCompany, type TestDevice, until } from '../testing/testDevice';

let server: TestServer;
let alena: TestDevice;
let petr: TestDevice;

beforeEach(async () => {
  server = await startTestServer({ onSqlite: true, logLevel: 'silent' });
  [alena, petr] = (await startCompany(server.url, ['Alena', 'Petr'])) as [TestDevice, TestDevice];
});
afterEach(() => {
  [alena, petr].forEach((device) => device.close());
  return server.close();
});

const titlesOn = (device: TestDevice) =>
  [...device.select(data.selectTasks).values()].map(({ title }) => title).sort();
const revisionOn = (device: TestDevice) => device.select((state) => state.cache!.revision);

test('a write that meets a full disk waits, and arrives by itself when there is space', async () => {
  const makeSpace = await fillDisk(server);
  const commit = vi.spyOn(server.context, 'commit');
  alena.create('A', { notes: '見'.repeat(LIMITS.notes) });
  alena.create('B');
  await until(() =>
    expect(commit.mock.settledResults.filter(({ type }) => type === 'rejected')[1]).toBeDefined(),
  );
  expect(titlesOn(alena)).toEqual(['A', 'B']);
  expect(titlesOn(petr)).toEqual([]);

  await makeSpace();
  await until(() => expect(titlesOn(petr)).toEqual(['A', 'B']));
  await until(() => expect(alena.select((state) => state.outbox.entries)).toEqual([]));
});

test('a device is soon online again after one call fails while its socket stays up', async () => {
  await petr.settled();
  // Lets the calls that `settled` started finish, since any answer would end the state.
  await setTimeout(500);
  petr.network.loseNextReply();
  await expect(petr.call('POST', '/me/device-links', {})).rejects.toEqual({ code: 'offline' });
  await until(() => expect(petr.select(data.selectIsOnline)).toBe(true));
});

test('a write that keeps failing while reads work is not retried in a tight loop', async () => {
  const calls = vi.spyOn(axios, 'request');
  onTestFinished(() => calls.mockRestore());
  petr.network.dropWrites();
  petr.create('Blocked');
  await setTimeout(1500);
  expect(calls.mock.calls.filter(([{ method }]) => method === 'POST').length).toBeLessThan(12);
});

test('devices ahead of a restored server load it afresh, and keep their unsent work', async () => {
  const kept = alena.create('In the backup');
  await alena.settled();
  const rollServerBack = await takeBackup(server);
  alena.edit(kept, { title: 'Renamed since' });
  alena.create('Made since');
  await until(() => expect(titlesOn(petr)).toEqual(['Made since', 'Renamed since']));
  await Promise.all([alena.settled(), petr.settled()]);
  petr.network.cut();
  petr.create('Unsent');

  await rollServerBack();
  await until(() => expect(titlesOn(alena)).toEqual(['In the backup']));
  // The server passes the revision that Petr holds, so only its epoch can tell him.
  for (const title of ['X', 'Y', 'Z']) alena.create(title);
  await until(() => expect(revisionOn(alena)).toBeGreaterThan(revisionOn(petr)));
  await petr.restart();
  petr.reconnect();

  for (const device of [alena, petr]) {
    await until(() => expect(titlesOn(device)).toEqual(['In the backup', 'Unsent', 'X', 'Y', 'Z']));
  }
  await petr.settled();
  petr.network.cut();
  await petr.restart();
  await petr.companyLoaded();
  expect(titlesOn(petr)).toEqual(titlesOn(alena));
});

test('tasks closed long ago open after the rest, offline, and outlive later saves', async () => {
  const [open, done] = [alena.create('Open'), alena.create('Done')];
  alena.edit(done, { status: 'done' });
  await alena.settled();
  const restartOffline = async () => {
    alena.network.cut();
    await alena.restart();
    await alena.companyLoaded();
  };

  // A cache that is built anew a week later finds the task long closed.
  alena.cacheDisk.keys().forEach(alena.cacheDisk.remove);
  vi.spyOn(alena.services, 'now').mockImplementation(() => Date.now() + 7 * DAY_MS);
  await alena.restart();
  await alena.settled();
  vi.mocked(alena.services.now).mockRestore();
  const scope = cacheScope(alena.userId, alena.select(data.selectCompanyId)!);
  const shownFirst = await loadCache(alena.services.cacheStorage, scope);
  expect([...shownFirst!.tables.tasks.keys()]).toEqual([open]);
  await restartOffline();
  await until(() => expect(titlesOn(alena)).toEqual(['Done', 'Open']));

  alena.reconnect();
  alena.edit(done, { status: 'open', title: 'Reopened' });
  await alena.settled();
  await restartOffline();
  expect(titlesOn(alena)).toEqual(['Open', 'Reopened']);
});
