import { type Task } from '../schemas/task';
import { HOUR_MS } from '../time/zones';

export const CLOSED_STATUSES = ['done', 'cancelled'] as const;

export function isClosed({ status }: Pick<Task, 'status'>): boolean {
  return status === 'done' || status === 'cancelled';
}

/** A first sync brings this much closed work. What is older loads on demand. */
export const HISTORY_DAYS = 30;

const REMINDER_PAUSE_HOURS = 4;

export function mayRemindAgain({ remindedAt }: Pick<Task, 'remindedAt'>, now: number): boolean {
  return !remindedAt || now - Date.parse(remindedAt) >= REMINDER_PAUSE_HOURS * HOUR_MS;
}
