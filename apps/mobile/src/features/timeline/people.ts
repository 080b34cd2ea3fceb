import { type Member, type Risks, type Task, type Workloads } from '@baton/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectTasks, selectTimeEntries } from '@/data';

import { openTasksIn, type Scope, tasksCounted } from './counts';

export interface Filters extends Scope {
  atRiskOnly?: boolean;
}

export interface Person {
  member: Member;
  tasks: Task[];
  risks: Risks;
  atRisk: number;
  tight: number;
}

/** The members, worst first, each with the open tasks that pass the filters. */
export function peopleIn(workloads: Workloads, filters: Filters = {}): Person[] {
  const { userId, projectId, atRiskOnly } = filters;
  return [...workloads.values()]
    .filter(({ member }) => !userId || member.userId === userId)
    .map(({ member, risks }) => {
      const open = openTasksIn(workloads, { userId: member.userId, projectId });
      const atRisk = tasksCounted('atRisk', open, risks);
      const tasks = atRiskOnly ? atRisk : open;
      const tight = tasksCounted('tight', tasks, risks).length;
      return { member, risks, tasks, atRisk: atRisk.length, tight };
    })
    .filter(({ tasks }) => tasks.length > 0 || !(projectId || atRiskOnly))
    .sort(
      (a, b) =>
        b.atRisk - a.atRisk ||
        b.tight - a.tight ||
        a.member.displayName.localeCompare(b.member.displayName),
    );
}

/** By user id: the task under their running timer, else the one they started last. */
export const selectCurrentTasks = createSelector(
  [selectTasks, selectTimeEntries],
  (tasks, entries): ReadonlyMap<string, Task> => {
    const current = new Map<string, Task>();
    for (const task of tasks.values()) {
      if (task.status !== 'in_progress') continue;
      const latestStart = current.get(task.assigneeId)?.statusChangedAt ?? '';
      if (task.statusChangedAt > latestStart) current.set(task.assigneeId, task);
    }
    for (const entry of entries.values()) {
      const timed = entry.endedAt ? undefined : tasks.get(entry.taskId);
      if (timed) current.set(entry.userId, timed);
    }
    return current;
  },
);
