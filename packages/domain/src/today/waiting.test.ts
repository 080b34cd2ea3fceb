import { expect, it } from 'vitest';

import { isWorthChasing, standingOf, type Task, toInstant } from '../index';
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
  expect(isWorthChasing(entry, ALENA)).toBe(isChased);
});

it('a question waits from when it was asked, whatever the status', () => {
  const task = aTask({ status: 'in_progress' });
  const entry = { task, request: aRequest(task, { createdAt: MONDAY }) };
  expect(standingOf(entry)).toEqual({ standing: 'asked', since: MONDAY });
  expect(isWorthChasing(entry, ALENA)).toBe(true);
});
