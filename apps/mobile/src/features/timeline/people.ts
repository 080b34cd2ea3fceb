import { type Workload, type Workloads } from '@baton/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareNames } from '@/lib/compareNames';

import { tasksCounted } from './counts';

export interface Scope {
  userId?: string;
  projectId?: string;
}

export interface Filters extends Scope {
  atRiskOnly?: boolean;
}

// The risks stay those of the person's whole load, and a row whose person is the same is not redrawn.
const narrowed = weakMapMemoize(
  (person: Workload, projectId: string | undefined, atRiskOnly: boolean): Workload => ({
    ...person,
    tasks: tasksCounted(person, atRiskOnly ? 'atRisk' : 'open').filter(
      (task) => !projectId || task.projectId === projectId,
    ),
  }),
);

/** The members, worst first, each with the open tasks that pass the filters. */
export function peopleIn(workloads: Workloads, filters: Filters = {}): Workload[] {
  const { userId, projectId, atRiskOnly = false } = filters;
  const chosen = [...workloads.values()].filter(
    ({ member }) => !userId || member.userId === userId,
  );
  const shown =
    projectId || atRiskOnly
      ? chosen
          .map((person) => narrowed(person, projectId, atRiskOnly))
          .filter(({ tasks }) => tasks.length > 0)
      : chosen;
  return shown
    .map((person) => ({
      person,
      atRisk: tasksCounted(person, 'atRisk').length,
      tight: tasksCounted(person, 'tight').length,
    }))
    .sort(
      (a, b) =>
        b.atRisk - a.atRisk ||
        b.tight - a.tight ||
        Number(a.person.tasks.length === 0) - Number(b.person.tasks.length === 0) ||
        compareNames(a.person.member.displayName, b.person.member.displayName),
    )
    .map(({ person }) => person);
}
