import { assessCompany, type ChangesPage, groupToday } from '@baton/domain';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../testing';
import { seedCompany } from './seedCompany';

test('the demo fills every Today group and has each kind of risk', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const timeZone = 'Europe/Prague';
  const { companyId, cast } = await seedCompany(server.url, 'demo', timeZone);
  const { tasks, inputRequests, members, timeEntries } = await cast.alena.call<ChangesPage>({
    method: 'GET',
    path: `/companies/${companyId}/changes`,
  });
  const now = Date.now();

  expect(members).toHaveLength(12);
  expect(timeEntries.filter(({ minutes }) => minutes > 0).length).toBeGreaterThan(12);
  const groups = groupToday(tasks, inputRequests, { userId: cast.alena.id, now, timeZone });
  for (const entries of Object.values(groups)) expect(entries).not.toEqual([]);
  const levels = [...assessCompany(tasks, members, now).values()].flatMap(({ risks }) =>
    [...risks.values()].map(({ level }) => level),
  );
  expect(new Set(levels)).toEqual(new Set(['fine', 'tight', 'overloaded', 'overdue']));
});
