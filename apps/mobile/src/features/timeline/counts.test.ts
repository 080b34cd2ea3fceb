import { assessCompany, plusDays, riskIn, type Task, type Workloads } from '@baton/domain';
import { aMember, aTask, dueOn, NOW } from '@baton/domain/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  COUNT_KINDS,
  type CountKind,
  countOf,
  countsByProject,
  flaggedAmong,
  worstFirst,
} from './counts';
import { peopleIn } from './people';

const PEOPLE = ['petr', 'eva'];
const PROJECTS = ['general', 'shop'];

const companyOf = (tasks: Task[]) =>
  assessCompany(
    tasks,
    PEOPLE.map((userId) => aMember(userId)),
    NOW,
  );

const tasks = fc
  .record({
    assigneeId: fc.constantFrom(...PEOPLE),
    projectId: fc.constantFrom(...PROJECTS),
    status: fc.constantFrom('open' as const, 'done' as const),
    estimateMinutes: fc.constantFrom(null, 60, 1200),
    due: fc.option(fc.nat(8).map((days) => dueOn(plusDays('2027-01-04', days)))),
  })
  .map(aTask);

const scopes = fc.record({
  userId: fc.constantFrom(undefined, ...PEOPLE),
  projectId: fc.constantFrom(undefined, ...PROJECTS),
});

// A meter's list belongs to one person, and is tested with the meter.
const kinds = fc.constantFrom(...COUNT_KINDS.filter((kind) => kind !== 'load'));

function isCounted(kind: Exclude<CountKind, 'load'>, task: Task, workloads: Workloads): boolean {
  const level = riskIn(workloads, task)?.level;
  return {
    open: true,
    overdue: level === 'overdue',
    atRisk: level === 'overdue' || level === 'overloaded',
    tight: level === 'tight',
    noEstimate: task.estimateMinutes === null,
    noDeadline: task.due === null,
  }[kind];
}

it('counts exactly the tasks that it lists, for the company, a person or a project', () => {
  fc.assert(
    fc.property(fc.array(tasks), kinds, scopes, (all, kind, scope) => {
      const { userId, projectId } = scope;
      const workloads = companyOf(all);
      const expected = all
        .filter((task) => task.status === 'open' && isCounted(kind, task, workloads))
        .filter((task) => task.assigneeId === (userId ?? task.assigneeId))
        .filter((task) => task.projectId === (projectId ?? task.projectId));
      const people = peopleIn(workloads, scope);

      expect(new Set(worstFirst(people, kind).map(({ task }) => task))).toEqual(new Set(expected));
      expect(countOf(people, kind)).toBe(expected.length);
      if (projectId) {
        const counts = countsByProject(peopleIn(workloads, { userId }), kind);
        expect(counts.get(projectId) ?? 0).toBe(expected.length);
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});

it('puts the worst person first, and reviews overdue, overloaded and then tight tasks', () => {
  const due = (title: string, assigneeId: string, day: string, hours: number) =>
    aTask({ title, assigneeId, due: dueOn(day), estimateMinutes: hours * 60 });
  const people = peopleIn(
    companyOf([
      due('tight', 'eva', '2027-01-12', 60),
      due('fine', 'eva', '2027-01-06', 1),
      due('overloaded', 'petr', '2027-01-07', 20),
      due('overdue', 'petr', '2027-01-05', 1),
      { ...due('urgent and overdue', 'petr', '2027-01-05', 1), priority: 'urgent' },
    ]),
  );
  expect(people.map(({ member }) => member.userId)).toEqual(['petr', 'eva']);
  expect(flaggedAmong(people).map(({ task }) => task.title)).toEqual([
    'urgent and overdue',
    'overdue',
    'overloaded',
    'tight',
  ]);
});
