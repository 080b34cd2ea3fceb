import { assessCompany, type ChangesPage, groupToday, isWorkingDay, riskIn } from '@baton/domain';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../testing';
import { seedCompany } from './seedCompany';

// From a Saturday, Monday's deadlines are over 48 hours away, so Petr's overload is still a forecast.
test.each([
  ['Monday', '2027-01-11', 'overloaded'],
  ['Thursday', '2027-01-14', 'overloaded'],
  ['Friday', '2027-01-15', 'overloaded'],
  ['Saturday', '2027-01-16', 'tight'],
  ['Sunday', '2027-01-17', 'overloaded'],
])('the demo fills every Today group and flags the same tasks on a %s', async (_, day, level) => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date(`${day}T10:00:00Z`),
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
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
  expect(tasks.filter(({ due }) => due && !isWorkingDay(due.day))).toEqual([]);
  const workloads = assessCompany(tasks, members, now);
  const flagged = tasks
    .map((task) => [task.title, riskIn(workloads, task)?.level ?? 'fine'])
    .filter(([, found]) => found !== 'fine');
  expect(Object.fromEntries(flagged)).toEqual({
    'Approve last month’s payroll': 'overdue',
    'Send the supplier contract': 'overdue',
    'Service the big roaster': 'overdue',
    'Update the wholesale price list': level,
    'Finish the airport lounge tender': expect.stringMatching(/overloaded|tight/),
    'Move the shop to the new payment gateway': 'tight',
  });
});
