/**
 * The outbox fixture is what a device on that release may still hold: one write of every kind, and
 * one that was refused. It is never regenerated or edited: when this test fails, mend the app.
 */
import { type ChangesPage, type Comment } from '@baton/domain';
import { startOnReleasedData } from '@baton/server/testing';
import { expect, onTestFinished, test } from 'vitest';

import * as data from '../index';
import { startTestDevice, until } from '../testing/testDevice';

test('every write in an outbox of 0.1.0 takes effect', async () => {
  const { server, witness, outbox } = await startOnReleasedData('0.1.0');
  onTestFinished(() => server.close());
  const device = await startTestDevice(server.url);
  onTestFinished(() => device.close());
  const { outboxStorage, secrets } = device.services;
  for (const [key, entry] of Object.entries(outbox)) outboxStorage.set(key, JSON.stringify(entry));
  await secrets.set('deviceKey', witness.deviceKey);

  await device.dispatch(data.signIn());
  await until(() => expect(outboxStorage.keys()).toHaveLength(1));
  expect(device.select(data.selectSetAsideEntries)).toMatchObject([
    { refusal: 'not_found', write: { comment: { body: 'Too late' } } },
  ]);

  const companyId = device.select(data.selectCompanyId);
  const stored = await device.call<ChangesPage>('GET', `/companies/${companyId}/changes`);
  const task = (title: string) => stored.tasks.find((one) => one.title === title);
  const request = (text: string) => stored.inputRequests.find(({ question }) => question === text);
  const project = (name: string) => stored.projects.find((one) => one.name === name);
  const petr = stored.members.find(({ nickname }) => nickname === 'Péťa')!;
  const { now } = witness;

  expect(stored.members.map(({ displayName }) => displayName).sort()).toEqual([
    'Alena Nová',
    'Petr',
  ]);
  expect(task('Print the leaflets')).toMatchObject({
    projectId: project('Trade fair')!.id,
    due: { day: '2027-01-08' },
  });
  expect(task('Call the bank')).toMatchObject({
    assigneeId: petr.userId,
    due: { day: '2027-01-05' },
  });
  expect(task('Draft the budget')).toMatchObject({ notes: 'Ask accounting', seenAt: now });
  expect(task('Poslat smlouvu')).toMatchObject({
    projectId: project('New website')!.id,
    remindedAt: now,
  });
  expect(task('Order toner')).toBeUndefined();

  expect(request('How many?')).toMatchObject({ status: 'open' });
  expect(request('Which quarter?')).toMatchObject({ answer: 'The first' });
  expect(request('Which supplier?')).toMatchObject({ status: 'open', answer: null });
  expect(request('Brno or Prague?')).toMatchObject({ settledAt: now });
  expect(request('Signed?')).toMatchObject({ settledAt: null });
  expect(request('Any news?')).toBeUndefined();

  const comments = await device.call<Comment[]>(
    'GET',
    `/tasks/${task('Poslat smlouvu')!.id}/comments`,
  );
  expect(comments.map(({ body }) => body)).toEqual(['On it', 'Thank you']);
  expect(stored.timeEntries).toContainEqual(expect.objectContaining({ minutes: 25 }));
  expect(stored.attachments).toMatchObject([{ fileName: 'Nabídka.html' }]);
  expect(stored.dayPlans.map(({ date }) => date).sort()).toEqual(['2027-01-04', '2027-01-05']);
  expect(new Set(stored.notifications.map(({ read }) => read))).toEqual(new Set([true]));
});
