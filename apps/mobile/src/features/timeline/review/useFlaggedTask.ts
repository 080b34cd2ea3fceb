import { isFlagged, type Risk, riskIn, type Task } from '@baton/domain';

import { selectTasks, selectWorkloads, useAppSelector } from '@/data';

export interface FlaggedTask {
  task: Task;
  risk: Risk;
}

/** Looks up a task as it is now. Undefined once it is fine, closed or deleted. */
export function useFlaggedTask(): (taskId: string) => FlaggedTask | undefined {
  const tasks = useAppSelector(selectTasks);
  const workloads = useAppSelector(selectWorkloads);
  return (taskId) => {
    const task = tasks.get(taskId);
    const risk = task && riskIn(workloads, task);
    return task && risk && isFlagged(risk) ? { task, risk } : undefined;
  };
}
