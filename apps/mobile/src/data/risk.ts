import {
  assessCompany,
  type Risk,
  riskIn,
  type Task,
  type WeekLoad,
  weekLoadOf,
  type Workloads,
} from '@baton/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectMembers, selectNow, selectOpenTasks } from './selectors';
import { type AppState } from './state';

// The default memoiser would keep a result for every minute of the clock.
const LATEST_ONLY = { memoize: lruMemoize };

let lastWorkloads: Workloads | undefined;

/** By user id. Between ticks of the clock, only people whose tasks changed are judged again. */
export const selectWorkloads = createSelector(
  [selectOpenTasks, selectMembers, selectNow],
  (tasks, members, now): Workloads => {
    lastWorkloads = assessCompany(tasks, members.values(), now, lastWorkloads);
    return lastWorkloads;
  },
  LATEST_ONLY,
);

/** Judges only the task's assignee. Undefined for a closed task. */
export function selectRiskOf(state: AppState, task: Task): Risk | undefined {
  return riskIn(selectWorkloads(state), task);
}

/** Each member's load and capacity in the rest of this week, by user id. */
export const selectWeekLoads = createSelector(
  [selectWorkloads],
  (workloads): ReadonlyMap<string, WeekLoad> =>
    new Map([...workloads].map(([userId, workload]) => [userId, weekLoadOf(workload)])),
);
