import { describe, expect, it } from 'vitest';

import {
  byAwaitedPerson,
  byHorizon,
  DAY_MS,
  type DayPlan,
  finishedSinceYesterday,
  inChaseOrder,
  inDeadlineOrder,
  inStartOrder,
  type Task,
  type TodayEntry,
} from '../index';
import { aRequest, aTask, dueOn, NOW, PRAGUE } from '../testing/builders';

const viewer = { userId: 'alena', now: NOW, timeZone: PRAGUE };
const entry = (id: string, fields: Partial<Task> = {}): TodayEntry => ({
  task: aTask({ id, ...fields }),
  request: undefined,
});
const idsOf = (entries: TodayEntry[]): string[] => entries.map(({ task }) => task.id);
const outline = (runs: [string, TodayEntry[]][]): string[] =>
  runs.map(([name, entries]) => `${name}: ${idsOf(entries).join(' ')}`);

describe('Start now', () => {
  const entries = [
    entry('evening', { due: dueOn('2027-01-06') }),
    entry('urgent', { priority: 'urgent' }),
    entry('noon', { due: dueOn('2027-01-06', '12:00') }),
    entry('late', { due: dueOn('2027-01-05') }),
  ];
  const plan: DayPlan = {
    id: 'plan',
    companyId: 'acme',
    userId: 'alena',
    date: '2027-01-06',
    status: 'confirmed',
    items: ['evening', 'urgent'].map((taskId, order) => ({
      taskId,
      order,
      estimateMinutes: 30,
      estimateSource: 'default',
      reason: null,
    })),
  };

  it('runs overdue, urgent, then by deadline while the plan is only a draft', () => {
    expect(idsOf(inStartOrder(entries, [{ ...plan, status: 'draft' }], viewer))).toEqual([
      'late',
      'urgent',
      'noon',
      'evening',
    ]);
  });

  it('follows a confirmed plan, with unplanned work after it', () => {
    expect(idsOf(inStartOrder(entries, [plan], viewer))).toEqual([
      'evening',
      'urgent',
      'late',
      'noon',
    ]);
  });

  it("ignores Wednesday's plan on Thursday", () => {
    expect(idsOf(inStartOrder(entries, [plan], { ...viewer, now: NOW + DAY_MS }))).toEqual([
      'late',
      'noon',
      'evening',
      'urgent',
    ]);
  });
});

it('splits Can wait by horizon, with the week ending on Sunday', () => {
  const entries = [
    entry('someday'),
    ...['11', '10', '08', '07'].map((day) => entry(day, { due: dueOn(`2027-01-${day}`) })),
  ];
  expect(outline(byHorizon(inDeadlineOrder(entries), viewer))).toEqual([
    'tomorrow: 07',
    'thisWeek: 08 10',
    'later: 11',
    'noDate: someday',
  ]);
});

it('groups Waiting for by the person waited on, late first', () => {
  const own = aTask({ id: 'asked' });
  const entries = [
    entry('soon', { assigneeId: 'eva', due: dueOn('2027-01-08') }),
    { task: own, request: aRequest(own, { toUserId: 'petr' }) },
    entry('late', { assigneeId: 'petr', due: dueOn('2027-01-04') }),
  ];
  expect(outline(byAwaitedPerson(entries))).toEqual(['petr: late asked', 'eva: soon']);
});

it('ranks awaited work late, answered, urgent, then by deadline', () => {
  const own = aTask({ id: 'answered' });
  const entries = [
    entry('someday'),
    entry('soon', { due: dueOn('2027-01-07') }),
    entry('urgent', { priority: 'urgent' }),
    { task: own, request: aRequest(own, { status: 'answered' }) },
    entry('late', { due: dueOn('2027-01-04') }),
  ];
  expect(inChaseOrder(entries, NOW).map(({ task }) => task.id)).toEqual([
    'late',
    'answered',
    'urgent',
    'soon',
    'someday',
  ]);
});

it('lists my own and delegated work finished since yesterday began, the latest first', () => {
  const done = (id: string, statusChangedAt: string, fields: Partial<Task> = {}): Task =>
    aTask({ id, status: 'done', statusChangedAt, ...fields });
  const tasks = [
    done('too old', '2027-01-04T22:59:00.000Z'),
    done('mine', '2027-01-04T23:00:00.000Z'),
    done('delegated', '2027-01-06T08:00:00.000Z', { assigneeId: 'petr' }),
    done('theirs', '2027-01-06T08:00:00.000Z', { assigneeId: 'petr', creatorId: 'eva' }),
    done('cancelled', '2027-01-06T08:00:00.000Z', { status: 'cancelled' }),
  ];
  expect(finishedSinceYesterday(tasks, viewer).map(({ id }) => id)).toEqual(['delegated', 'mine']);
});
