import { assessCompany, estimatedMinutesOf } from '@baton/domain';
import { aMember, aTask, dueOn, NOW } from '@baton/domain/testing';
import { expect, it } from 'vitest';

import { tasksCounted } from './counts';
import { meteredLoadOf } from './meteredLoad';

// It is Wednesday 6 January. Each case gives the hours due on days of that month.
it.each([
  { due: { '07': 5, '12': 9 }, level: 'fine', last: '10', load: 5, capacity: 24 },
  { due: { '06': 9, '07': 10, '12': 60 }, level: 'overloaded', last: '07', load: 19, capacity: 16 },
  { due: { '07': 5, '12': 40 }, level: 'tight', last: '12', load: 45, capacity: 40 },
  { due: { '05': 30 }, level: 'overdue', last: '10', load: 30, capacity: 24 },
])('meters $load h of $capacity h as $level', ({ due, level, last, load, capacity }) => {
  const tasks = Object.entries(due).map(([day, hours]) =>
    aTask({ due: dueOn(`2027-01-${day}`), estimateMinutes: hours * 60 }),
  );
  const person = assessCompany(tasks, [aMember('alena')], NOW).get('alena')!;

  expect(meteredLoadOf(person)).toMatchObject({
    level,
    lastDay: `2027-01-${last}`,
    loadMinutes: load * 60,
    capacityMinutes: capacity * 60,
  });
  expect(estimatedMinutesOf(tasksCounted(person, 'load'))).toBe(load * 60);
});
