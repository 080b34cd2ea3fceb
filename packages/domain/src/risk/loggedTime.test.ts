import { expect, it } from 'vitest';

import { HOUR_MS, minutesLoggedIn, periodOfDays, type TimeEntry } from '../index';
import { NOW, PRAGUE } from '../testing/builders';

const anEntry = (startedAt: string, endedAt: string | null): TimeEntry => ({
  id: 'entry',
  companyId: 'acme',
  taskId: 'task',
  userId: 'petr',
  startedAt,
  endedAt,
  minutes: 0,
});
const weekFrom = (monday: string) => periodOfDays(monday, 7, PRAGUE);

it('splits an entry between the weeks it crosses', () => {
  const entry = anEntry('2027-01-10T23:30+01:00', '2027-01-11T00:45+01:00');
  const mondays = ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18'];
  expect(mondays.map((monday) => minutesLoggedIn(weekFrom(monday), entry, NOW))).toEqual([
    0, 30, 45, 0,
  ]);
});

it('counts a running entry up to now', () => {
  expect(
    minutesLoggedIn(weekFrom('2027-01-04'), anEntry('2027-01-06T08:30+01:00', null), NOW),
  ).toBe(90);
});

it('ends a week at local midnight across both clock changes', () => {
  const weeks = ['2027-03-22', '2027-10-25'].map(weekFrom);
  expect(weeks.map(({ start, end }) => (end - start) / HOUR_MS)).toEqual([167, 169]);
});
