import {
  compareKeys,
  isAtRisk,
  PRIORITIES,
  type Risk,
  type RiskLevel,
  type Task,
  type Workload,
} from '@baton/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareListedTasks } from '@/components/task/taskOrder';

import { meteredLoadOf } from './meteredLoad';

function withRisk(test: (risk: Risk | undefined) => boolean): (person: Workload) => Task[] {
  return ({ tasks, risks }) => tasks.filter(({ id }) => test(risks.get(id)));
}

const COUNTED = {
  open: ({ tasks }) => tasks,
  overdue: withRisk((risk) => risk?.level === 'overdue'),
  atRisk: withRisk(isAtRisk),
  tight: withRisk((risk) => risk?.level === 'tight'),
  load: (person) => meteredLoadOf(person).tasks,
  noEstimate: ({ tasks }) => tasks.filter((task) => task.estimateMinutes === null),
  noDeadline: ({ tasks }) => tasks.filter((task) => task.due === null),
} satisfies Record<string, (person: Workload) => readonly Task[]>;

export type CountKind = keyof typeof COUNTED;
export const COUNT_KINDS = Object.keys(COUNTED) as CountKind[];

/** Every number on these screens is the length of such lists, which a tap on it opens. */
export const tasksCounted = weakMapMemoize((person: Workload, kind: CountKind): readonly Task[] =>
  COUNTED[kind](person),
);

export function countOf(people: readonly Workload[], kind: CountKind): number {
  return people.reduce((sum, person) => sum + tasksCounted(person, kind).length, 0);
}

/** By project id. */
export function countsByProject(people: readonly Workload[], kind: CountKind): Map<string, number> {
  const counts = new Map<string, number>();
  for (const person of people) {
    for (const { projectId } of tasksCounted(person, kind)) {
      counts.set(projectId, (counts.get(projectId) ?? 0) + 1);
    }
  }
  return counts;
}

export interface JudgedTask {
  id: string;
  task: Task;
  level: RiskLevel;
}

const RANK: Record<RiskLevel, number> = { overdue: 0, overloaded: 1, tight: 2, fine: 3 };

/** The tasks behind a count: overdue, overloaded, tight and fine, each by deadline and priority. */
export function worstFirst(people: readonly Workload[], kind: CountKind): JudgedTask[] {
  const urgencyOf = ({ task }: JudgedTask): number => PRIORITIES.indexOf(task.priority);
  return people
    .flatMap((person) =>
      tasksCounted(person, kind).map((task): JudgedTask => ({
        id: task.id,
        task,
        level: person.risks.get(task.id)?.level ?? 'fine',
      })),
    )
    .sort(
      (a, b) =>
        RANK[a.level] - RANK[b.level] ||
        (a.task.dueAt === b.task.dueAt ? urgencyOf(b) - urgencyOf(a) : 0) ||
        compareListedTasks(a.task, b.task) ||
        compareKeys(a.id, b.id),
    );
}

/** What a review goes through: at risk, then tight. */
export function flaggedAmong(people: readonly Workload[]): JudgedTask[] {
  return [...worstFirst(people, 'atRisk'), ...worstFirst(people, 'tight')];
}
