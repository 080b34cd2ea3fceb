import { isAtRisk, type Risk, type Risks, type Task, type Workloads } from '@baton/domain';

const COUNTED = {
  open: () => true,
  overdue: (_task, risk) => risk?.level === 'overdue',
  atRisk: (_task, risk) => isAtRisk(risk),
  tight: (_task, risk) => risk?.level === 'tight',
  noEstimate: (task) => task.estimateMinutes === null,
  noDeadline: (task) => task.due === null,
} satisfies Record<string, (task: Task, risk: Risk | undefined) => boolean>;

export type CountKind = keyof typeof COUNTED;
export const COUNT_KINDS = Object.keys(COUNTED) as CountKind[];

export interface Scope {
  userId?: string;
  projectId?: string;
}

export function openTasksIn(workloads: Workloads, { userId, projectId }: Scope = {}): Task[] {
  const tasks = userId
    ? (workloads.get(userId)?.tasks ?? [])
    : [...workloads.values()].flatMap((workload) => workload.tasks);
  return tasks.filter((task) => !projectId || task.projectId === projectId);
}

/** Every number on these screens is the length of this list, which a tap on it opens. */
export function tasksCounted(kind: CountKind, openTasks: readonly Task[], risks: Risks): Task[] {
  return openTasks.filter((task) => COUNTED[kind](task, risks.get(task.id)));
}
