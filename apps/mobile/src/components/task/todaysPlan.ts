import { type DayPlan, dayPlanIdOf } from '@baton/domain';

import { type AppState, selectDayPlans, selectMe, selectTasks, selectToday } from '@/data';

export function selectTodaysPlan(state: AppState): DayPlan | undefined {
  const { companyId, userId } = selectMe(state);
  return selectDayPlans(state).get(dayPlanIdOf(companyId, userId, selectToday(state)));
}

/** Cancelled and deleted tasks are no longer part of the total. */
export function selectPlanProgress(state: AppState): { done: number; total: number } | undefined {
  const tasks = selectTasks(state);
  const statuses = selectTodaysPlan(state)
    ?.items.map(({ taskId }) => tasks.get(taskId)?.status)
    .filter((status) => status && status !== 'cancelled');
  return (
    statuses && {
      done: statuses.filter((status) => status === 'done').length,
      total: statuses.length,
    }
  );
}
