import { assessCompany, plusDays } from '@baton/domain';
import { aMember, aTask, dueOn, NOW } from '@baton/domain/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { COUNT_KINDS, openTasksIn, type Scope, tasksCounted } from './counts';

const PEOPLE = ['petr', 'eva'];
const PROJECTS = ['general', 'shop'];

const tasks = fc
  .record({
    assigneeId: fc.constantFrom(...PEOPLE),
    projectId: fc.constantFrom(...PROJECTS),
    status: fc.constantFrom('open' as const, 'done' as const),
    estimateMinutes: fc.constantFrom(null, 60, 1200),
    due: fc.option(fc.nat(8).map((days) => dueOn(plusDays('2027-01-04', days)))),
  })
  .map(aTask);

it("lists each of the company's counted tasks under exactly one person and one project", () => {
  fc.assert(
    fc.property(fc.array(tasks), fc.constantFrom(...COUNT_KINDS), (all, kind) => {
      const workloads = assessCompany(
        all,
        PEOPLE.map((userId) => aMember(userId)),
        NOW,
      );
      const risks = new Map([...workloads.values()].flatMap((workload) => [...workload.risks]));
      const idsIn = (scopes: Scope[]) =>
        scopes
          .flatMap((scope) => tasksCounted(kind, openTasksIn(workloads, scope), risks))
          .map(({ id }) => id)
          .sort();
      expect(idsIn(PEOPLE.map((userId) => ({ userId })))).toEqual(idsIn([{}]));
      expect(idsIn(PROJECTS.map((projectId) => ({ projectId })))).toEqual(idsIn([{}]));
    }),
    { seed: 4 },
  );
});
