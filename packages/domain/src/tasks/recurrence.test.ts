import { describe, expect, it } from 'vitest';

import { editEffects, successorOf, type Task, type TaskStatus } from '../index';
import { anAuthor, aTask, dueOn } from '../testing/builders';

function nextDays(task: Task, count: number): (string | undefined)[] {
  const next = count > 0 && successorOf(task, anAuthor());
  return next ? [next.due?.day, ...nextDays(next, count - 1)] : [];
}

function setStatus(
  task: Task,
  status: TaskStatus,
  successor?: Task,
  successorHasActivity = false,
): ReturnType<typeof editEffects> {
  return editEffects(
    task,
    { status },
    { requests: [], timers: [], successor, successorHasActivity },
    anAuthor(),
  );
}

describe('a series', () => {
  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2027-01-30', ['2027-02-28', '2027-03-30', '2027-04-30']],
    ['weekly', '2027-01-04', ['2027-01-11', '2027-01-18', '2027-01-25']],
    ['weekdays', '2027-01-07', ['2027-01-08', '2027-01-11', '2027-01-12']],
    ['daily', null, ['2027-01-07', '2027-01-08', '2027-01-09']],
    ['none', '2027-01-07', []],
  ] as const)('repeating %s from %s falls on %j', (recurrenceRule, day, expected) => {
    expect(nextDays(aTask({ recurrenceRule, due: day && dueOn(day) }), 3)).toEqual(expected);
  });

  it('keeps its wall-clock time across a clock change', () => {
    const task = aTask({ recurrenceRule: 'weekly', due: dueOn('2027-03-22', '09:00') });
    expect(successorOf(task, anAuthor())?.dueAt).toBe('2027-03-29T07:00:00.000Z');
  });
});

describe('completing a recurring task', () => {
  const task = aTask({ recurrenceRule: 'weekly', due: dueOn('2027-01-11') });
  const [done, successor] = setStatus(task, 'done').tasks;

  it('makes one successor, whoever completes it and however often', () => {
    expect(successor).toMatchObject({ status: 'open', parentRecurringId: task.id });
    expect(successorOf(task, anAuthor('petr'))?.id).toBe(successor?.id);
    expect(setStatus(task, 'done', successor).tasks).toHaveLength(1);
  });

  it('is undone without a stray successor, unless somebody has worked on it', () => {
    expect(setStatus(done, 'open', successor).deleted).toEqual([
      { kind: 'tasks', id: successor?.id },
    ]);
    expect(setStatus(done, 'open', successor, true).deleted).toEqual([]);
  });
});
