import { dayAt, type Due, HOUR_MS, momentOf, plusDays, wallClockAt } from '@baton/domain';
import { startTestServer, type TestServer } from '@baton/server/testing';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { selectNotifications, signOut } from '@/data';
import { startCompany, type TestDevice, until } from '@/data/testing/testDevice';
import { translatorFor } from '@/i18n/translator';
import { systemAlerts } from '@/native/push';
import { centre } from '@/native/push/testing/notificationCentre';

import { sweepDeadlines } from '../../../../server/src/features/notifications/deadlines';
import { relayAlerts } from './relayAlerts';

vi.mock('expo-notifications', () => import('@/native/push/testing/notificationCentre'));
vi.mock('expo-linking', () => ({}));

const timeZone = 'Europe/Prague';
const dueIn = (days: number, time: string | null = '12:00'): Due => ({
  day: plusDays(dayAt(Date.now(), timeZone), days),
  time,
  timeZone,
});
const momentIn = (days: number, time = '12:00') => momentOf(dueIn(days).day, time, timeZone);
const pendingBodies = () => [...centre.pending.values()].map(({ content }) => content.body);
const shownTitles = () => centre.shown.map(({ content }) => content.title);

let server: TestServer;
let alena: TestDevice;
let petr: TestDevice;
let running: AbortController;

beforeEach(async () => {
  centre.reset();
  server = await startTestServer();
  [alena, petr] = (await startCompany(server.url, ['Alena', 'Petr'])) as [TestDevice, TestDevice];
  running = new AbortController();
  relayAlerts(petr.store, translatorFor('en'), running.signal);
});
afterEach(async () => {
  running.abort();
  alena.close();
  petr.close();
  await server.close();
});

test('own deadlines are scheduled, and only an urgent overdue one is time-sensitive', async () => {
  petr.create('Alena’s', { due: dueIn(3), assigneeId: alena.userId });
  petr.create('Finished', { due: dueIn(3), status: 'done' });
  petr.create('Rent', { due: dueIn(6, null) });
  const id = petr.create('Customs', { due: dueIn(3), priority: 'urgent' });

  await until(() => expect(centre.pending.size).toBe(4));
  expect(centre.upcoming()).toMatchObject([
    {
      content: { title: 'A task is due soon', body: 'Customs', interruptionLevel: 'active' },
      trigger: { date: momentIn(3) - 24 * HOUR_MS, channelId: 'usual' },
    },
    {
      content: { interruptionLevel: 'timeSensitive', data: { path: `/task/${id}` } },
      trigger: { date: momentIn(3) + 1, channelId: 'timeSensitive' },
    },
    { content: { body: 'Rent' }, trigger: { date: momentIn(6, '08:00') } },
    {
      content: { title: 'A task is overdue', interruptionLevel: 'active' },
      trigger: { date: momentIn(7, '08:00') },
    },
  ]);
});

test('the schedule follows edits and the switches in Settings, offline too', async () => {
  petr.network.cut();
  const [moved, finished] = ['Moved', 'Finished'].map((title) =>
    petr.create(title, { due: dueIn(3) }),
  );
  petr.write({ type: 'profile.edit', changes: { planReminderTime: '07:30' } });
  await until(() =>
    expect(centre.pending.get('plan_reminder')).toMatchObject({
      content: { data: { path: '/plan' } },
      trigger: { type: 'daily', hour: 7, minute: 30 },
    }),
  );

  petr.edit(moved!, { due: dueIn(5) });
  petr.edit(finished!, { status: 'done' });
  petr.write({
    type: 'profile.edit',
    changes: { mutedNotificationTypes: ['due_soon', 'plan_reminder'] },
  });
  await until(() =>
    expect(centre.upcoming()).toMatchObject([{ trigger: { date: momentIn(5) + 1 } }]),
  );
});

test('the reminder and the nearest deadlines fill the 64 places that iOS has', async () => {
  petr.network.cut();
  for (let days = 40; days > 2; days -= 1) petr.create(`In ${days}`, { due: dueIn(days) });
  petr.write({ type: 'profile.edit', changes: { planReminderTime: '07:30' } });
  await until(() => expect(centre.pending.has('plan_reminder')).toBe(true));
  await until(() => expect(centre.pending.size).toBe(64));
  expect(centre.mostPending).toBe(64);
  expect(pendingBodies()).toContain('In 3');
  expect(pendingBodies()).not.toContain('In 40');
});

test('the server’s copy of a scheduled alert only fills the list', async () => {
  alena.create('Foreseen', { due: dueIn(3), assigneeId: petr.userId });
  const late = { ...wallClockAt(Date.now() - HOUR_MS, timeZone), timeZone };
  alena.create('Already late', { due: late, assigneeId: petr.userId });
  await until(() => expect(petr.select(selectNotifications).size).toBe(2));
  server.setNow(momentIn(3, '13:00'));
  await sweepDeadlines(server.context);
  alena.create('Last', { assigneeId: petr.userId });

  await until(() => expect(centre.shown.at(-1)?.content.body).toBe('Last'));
  await until(() => expect(petr.select(selectNotifications).size).toBe(5));
  expect(centre.shown.filter(({ content }) => content.title === 'A task is overdue')).toMatchObject(
    [{ content: { body: 'Already late' } }],
  );
});

test('closing the app keeps the alerts, and signing out takes them all away', async () => {
  alena.create('Customs', { due: dueIn(3), assigneeId: petr.userId });
  await until(() => expect(centre.pending.size).toBe(2));
  await petr.settled();
  running.abort();
  await petr.restart();
  running = new AbortController();
  relayAlerts(petr.store, translatorFor('en'), running.signal);
  await petr.companyLoaded();
  await systemAlerts.show({ id: 'old', title: 'Still shown', path: '/' });
  expect([pendingBodies(), shownTitles().at(-1)]).toEqual([['Customs', 'Customs'], 'Still shown']);

  await petr.dispatch(signOut({ forgetDevice: false }));
  await until(() => expect([pendingBodies(), shownTitles()]).toEqual([[], []]));
});

test('the tap that launched the app opens its task once', () => {
  centre.lastTap = { notification: { request: { content: { data: { path: '/task/1' } } } } };
  const open = vi.fn();
  systemAlerts.onOpen(open)();
  systemAlerts.onOpen(open)();
  expect(open.mock.calls).toEqual([['/task/1']]);
});
