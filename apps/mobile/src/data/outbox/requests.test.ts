import { randomUUID } from 'node:crypto';

import { toInstant } from '@baton/domain';
import { startTestServer } from '@baton/server/testing';
import { expect, onTestFinished, test } from 'vitest';

import { selectCompanyId, selectSetAsideEntries, selectWaitingEntries } from '../index';
import { startCompany, until } from '../testing/testDevice';

test('a sentence captured offline can be moved to a project that was created after it', async () => {
  const server = await startTestServer();
  const [alena] = await startCompany(server.url, ['Alena']);
  onTestFinished(() => {
    alena.close();
    return server.close();
  });
  const project = { id: randomUUID(), name: 'Website' };
  const capture = {
    id: randomUUID(),
    companyId: alena.select(selectCompanyId)!,
    text: 'Call the bank',
    language: 'en',
    timeZone: 'Europe/Prague',
    capturedAt: toInstant(Date.now()),
  };

  alena.network.cut();
  alena.write({ type: 'task.capture', capture });
  alena.write({ type: 'project.create', project });
  alena.edit(capture.id, { projectId: project.id });
  alena.reconnect();

  await until(() => expect(alena.select(selectWaitingEntries)).toEqual([]));
  expect(alena.select(selectSetAsideEntries)).toEqual([]);
  expect(await alena.call('GET', `/tasks/${capture.id}`)).toMatchObject({ projectId: project.id });
});
