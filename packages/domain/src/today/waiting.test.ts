import { expect, it } from 'vitest';

import { HOUR_MS, isWorthChasing, standingOf, type Task, toInstant } from '../index';
import { aRequest, aTask, dueOn, NOW, PRAGUE } from '../testing/builders';

const MONDAY = '2027-01-04T09:00:00.000Z';
const ALENA = { userId: 'alena', now: NOW, timeZone: PRAGUE };

it.each<[Partial<Task>, string, boolean]>([
  [{ seenAt: null, updatedAt: MONDAY }, 'notOpened', true],
  [{ updatedAt: MONDAY }, 'seen', false],
  [{ updatedAt: MONDAY, due: dueOn('2027-01-07') }, 'seen', false],
  [{ updatedAt: MONDAY, due: dueOn('2027-01-06') }, 'seen', true],
  [{ updatedAt: MONDAY, priority: 'urgent' }, 'seen', true],
  [{ status: 'in_progress', statusChangedAt: MONDAY }, 'started', false],
  [{ status: 'waiting', statusChangedAt: MONDAY }, 'onHold', false],
  [{ status: 'needs_decision', statusChangedAt: MONDAY }, 'undecided', false],
])('a delegated task with %j stands as %s; worth chasing: %s', (fields, standing, isChased) => {
  const entry = {
    task: aTask({ assigneeId: 'petr', seenAt: toInstant(NOW), ...fields }),
    request: undefined,
  };
  expect(standingOf(entry)).toEqual({ standing, since: MONDAY });
  expect(isWorthChasing(entry, ALENA, false)).toBe(isChased);
});

it('a question waits from when it was asked, whatever the status', () => {
  const task = aTask({ status: 'in_progress' });
  const entry = { task, request: aRequest(task, { createdAt: MONDAY }) };
  expect(standingOf(entry)).toEqual({ standing: 'asked', since: MONDAY });
  expect(isWorthChasing(entry, ALENA, false)).toBe(true);
});

it('work that was just handed over is chased only if it is late', () => {
  const isChased = (hoursAgo: number, fields: Partial<Task>, isAtRisk = false): boolean => {
    const updatedAt = toInstant(NOW - hoursAgo * HOUR_MS);
    const task = aTask({ assigneeId: 'petr', updatedAt, ...fields });
    return isWorthChasing({ task, request: undefined }, ALENA, isAtRisk);
  };
  expect(isChased(1, { seenAt: null, priority: 'urgent' }, true)).toBe(false);
  expect(isChased(0, { due: dueOn('2027-01-05') })).toBe(true);
  expect(isChased(2, { seenAt: null })).toBe(true);
  expect(isChased(2, { seenAt: MONDAY }, true)).toBe(true);
});
