import { type DayPlan } from '../schemas/dayPlan';
import { PRIORITIES, type Task } from '../schemas/task';
import { compareKeys } from '../text';
import { type Day, mondayOf, plusDays } from '../time/days';
import { compareDeadlines, dueSeenFrom, isPastDue } from '../time/deadlines';
import { dayAt, momentOf, toInstant } from '../time/zones';
import { type TodayEntry, type TodayViewer } from './groups';

const HORIZONS = ['tomorrow', 'thisWeek', 'later', 'noDate'] as const;
export type Horizon = (typeof HORIZONS)[number];

/** A total order, so that rows never swap places without a cause. */
function byDeadline({ task: a }: TodayEntry, { task: b }: TodayEntry): number {
  return (
    compareDeadlines(a, b) ||
    PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) ||
    compareKeys(a.createdAt, b.createdAt) ||
    compareKeys(a.id, b.id)
  );
}

export function inDeadlineOrder(entries: TodayEntry[]): TodayEntry[] {
  return [...entries].sort(byDeadline);
}

/** Today's confirmed plan first; the rest overdue, then urgent, then by deadline. */
export function inStartOrder(
  entries: TodayEntry[],
  plans: DayPlan[],
  viewer: TodayViewer,
): TodayEntry[] {
  const today = dayAt(viewer.now, viewer.timeZone);
  const plan = plans.find(
    ({ userId, date, status }) =>
      userId === viewer.userId && date === today && status === 'confirmed',
  );
  const planned = new Map(plan?.items.map(({ taskId, order }) => [taskId, order]));
  return entries
    .map((entry) => ({
      entry,
      place: planned.get(entry.task.id) ?? Number.MAX_SAFE_INTEGER,
      pressure: isPastDue(entry.task, viewer.now) ? 2 : Number(entry.task.priority === 'urgent'),
    }))
    .sort((a, b) => a.place - b.place || b.pressure - a.pressure || byDeadline(a.entry, b.entry))
    .map(({ entry }) => entry);
}

/** Splits work that can wait by how far off it is, leaving out the empty horizons. Sorts nothing. */
export function byHorizon(
  entries: TodayEntry[],
  { now, timeZone }: TodayViewer,
): [Horizon, TodayEntry[]][] {
  const today = dayAt(now, timeZone);
  const tomorrow = plusDays(today, 1);
  const sunday = plusDays(mondayOf(today), 6);
  const horizonOf = (day: Day | undefined): Horizon => {
    if (!day) return 'noDate';
    if (day <= tomorrow) return 'tomorrow';
    return day <= sunday ? 'thisWeek' : 'later';
  };
  const horizons = new Map<Horizon, TodayEntry[]>(HORIZONS.map((horizon) => [horizon, []]));
  for (const entry of entries) {
    horizons.get(horizonOf(dueSeenFrom(entry.task, timeZone)?.day))?.push(entry);
  }
  return [...horizons].filter(([, found]) => found.length > 0);
}

/** The person who was asked, else the one who has the task. */
export function awaitedUserId({ task, request }: TodayEntry): string {
  return request?.toUserId ?? task.assigneeId;
}

/** By user id. Late work comes first, and so do the people who hold it. */
export function byAwaitedPerson(entries: TodayEntry[]): [string, TodayEntry[]][] {
  const people = new Map<string, TodayEntry[]>();
  for (const entry of inDeadlineOrder(entries)) {
    const theirs = people.get(awaitedUserId(entry)) ?? [];
    theirs.push(entry);
    people.set(awaitedUserId(entry), theirs);
  }
  return [...people];
}

/** Awaited work by how much it presses: late, answered, urgent, then by deadline. */
export function inChaseOrder(entries: TodayEntry[], now: number): TodayEntry[] {
  const pressureOf = ({ task, request }: TodayEntry): number => {
    if (isPastDue(task, now)) return 3;
    return request?.status === 'answered' ? 2 : Number(task.priority === 'urgent');
  };
  return entries
    .map((entry) => ({ entry, pressure: pressureOf(entry) }))
    .sort((a, b) => b.pressure - a.pressure || byDeadline(a.entry, b.entry))
    .map(({ entry }) => entry);
}

/** The viewer's own and delegated tasks done since yesterday began, the latest first. */
export function finishedSinceYesterday(
  tasks: Iterable<Task>,
  { userId, now, timeZone }: TodayViewer,
): Task[] {
  const since = toInstant(momentOf(plusDays(dayAt(now, timeZone), -1), '00:00', timeZone));
  return [...tasks]
    .filter((task) => task.status === 'done' && task.statusChangedAt >= since)
    .filter((task) => task.assigneeId === userId || task.creatorId === userId)
    .sort((a, b) => compareKeys(b.statusChangedAt, a.statusChangedAt));
}
