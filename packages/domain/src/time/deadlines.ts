import { type Due, type Task } from '../schemas/task';
import { compareKeys } from '../text';
import { type Day, plusDays } from './days';
import { DAY_MS, dayAt, type Instant, momentOf, toInstant, wallClockAt } from './zones';

type Dated = Pick<Task, 'due' | 'dueAt'>;

/** The deadline's moment: its time, or else the last millisecond of its day, in its zone. */
export function dueAtOf(due: Due | null): Instant | null {
  if (!due) return null;
  if (due.time) return toInstant(momentOf(due.day, due.time, due.timeZone));
  return toInstant(momentOf(plusDays(due.day, 1), '00:00', due.timeZone) - 1);
}

/** A deadline without a time is the same day for everyone; one with a time is local to each. */
export function dueSeenFrom({ due, dueAt }: Dated, timeZone: string): Due | null {
  if (!due?.time || !dueAt || due.timeZone === timeZone) return due;
  return { ...wallClockAt(Date.parse(dueAt), timeZone), timeZone };
}

export function isPastDue({ dueAt }: Dated, now: number): boolean {
  return dueAt !== null && Date.parse(dueAt) < now;
}

/** The earlier deadline first, and none last. */
export function compareDeadlines({ dueAt: a }: Dated, { dueAt: b }: Dated): number {
  return a === null || b === null ? Number(a === null) - Number(b === null) : compareKeys(a, b);
}

/** How long before its deadline a task is announced as due soon. */
export const DUE_SOON_MS = DAY_MS;

/** Null without a deadline, and for a task created so close to it that it is no news. */
export function dueSoonMomentOf({
  dueAt,
  createdAt,
}: Pick<Task, 'dueAt' | 'createdAt'>): number | null {
  const moment = dueAt === null ? null : Date.parse(dueAt) - DUE_SOON_MS;
  return moment !== null && moment >= Date.parse(createdAt) ? moment : null;
}

export function isDueByEndOfToday(task: Dated, now: number, timeZone: string): boolean {
  const due = dueSeenFrom(task, timeZone);
  return due !== null && due.day <= dayAt(now, timeZone);
}

/** The deadline moved to a day of the viewer's calendar, at the time the viewer sees now. */
export function dueMovedTo(task: Dated, day: Day, timeZone: string): Due {
  return { day, time: dueSeenFrom(task, timeZone)?.time ?? null, timeZone };
}
