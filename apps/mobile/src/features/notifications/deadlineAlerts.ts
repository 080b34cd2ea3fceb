import {
  dueSoonMomentOf,
  MINUTE_MS,
  momentOf,
  type Notification,
  plusDays,
  type Task,
} from '@baton/domain';

/** A deadline without a time passes at midnight, which is no hour to ring a phone. */
const MORNING = '08:00';
/** The server looks for deadlines once a minute, so its notification comes up to this much later. */
const SERVER_LAG_MS = 2 * MINUTE_MS;

export interface DeadlineAlert {
  type: 'due_soon' | 'overdue';
  at: number;
}

/** When this phone tells a task's assignee of its deadline. */
export function deadlineAlertsOf(task: Task, timeZone: string): DeadlineAlert[] {
  const { due, dueAt } = task;
  if (!due || !dueAt) return [];
  const atCivilHour = (moment: number, daysAfterDue: number): number =>
    due.time
      ? moment
      : Math.max(moment, momentOf(plusDays(due.day, daysAfterDue), MORNING, timeZone));
  const overdue: DeadlineAlert = { type: 'overdue', at: atCivilHour(Date.parse(dueAt) + 1, 1) };
  const dueSoon = dueSoonMomentOf(task);
  return dueSoon === null
    ? [overdue]
    : [{ type: 'due_soon', at: atCivilHour(dueSoon, 0) }, overdue];
}

/** False when the task took its present form too late for the phone to schedule that alert. */
export function isForeseen({ type }: Notification, task: Task, timeZone: string): boolean {
  return deadlineAlertsOf(task, timeZone).some(
    (alert) => alert.type === type && alert.at + SERVER_LAG_MS > Date.parse(task.updatedAt),
  );
}
