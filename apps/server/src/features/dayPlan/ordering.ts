import {
  type Day,
  type DayPlanItem,
  dueSeenFrom,
  isPastDue,
  isWorkingDay,
  plusDays,
  PRIORITIES,
  type Task,
  WORKING_DAY_MINUTES,
} from '@baton/domain';

import { type Estimate } from './estimates';

interface PlanDay {
  date: Day;
  timeZone: string;
  now: number;
  variant: number;
}
type Reason = NonNullable<DayPlanItem['reason']>;
interface Work extends Estimate {
  task: Task;
  dueDay: Day | null;
}

/** Deadlines that can still be met come before those already missed. */
const REASON_ORDER: Reason[] = [
  'due_today',
  'overdue',
  'deadline_needs_today',
  'urgent',
  'in_progress',
  'high_priority',
  'due_later',
  'no_deadline',
];
const LOOKAHEAD_DAYS = 28;

function byDeadline(a: Work, b: Work): number {
  return (
    Number(!a.task.dueAt) - Number(!b.task.dueAt) ||
    (a.task.dueAt ?? '').localeCompare(b.task.dueAt ?? '')
  );
}

/** The last deadline whose work, with all that is due before it, will not fit after today. */
function lastCrowdedDay(work: Work[], date: Day): Day | null {
  let crowded: Day | null = null;
  let load = 0;
  let capacity = 0;
  for (let ahead = 1; ahead <= LOOKAHEAD_DAYS; ahead += 1) {
    const day = plusDays(date, ahead);
    const due = work.filter(({ dueDay }) => dueDay === day);
    load += due.reduce((sum, { estimateMinutes }) => sum + estimateMinutes, 0);
    if (isWorkingDay(day)) capacity += WORKING_DAY_MINUTES;
    if (due.length > 0 && load > capacity) crowded = day;
  }
  return crowded;
}

function reasonFor({ task, dueDay }: Work, { date, now }: PlanDay, crowded: Day | null): Reason {
  if (isPastDue(task, now)) return 'overdue';
  if (dueDay && dueDay <= date) return 'due_today';
  if (dueDay && crowded && dueDay <= crowded) return 'deadline_needs_today';
  if (task.priority === 'urgent') return 'urgent';
  if (task.status === 'in_progress') return 'in_progress';
  if (task.priority === 'high') return 'high_priority';
  return dueDay ? 'due_later' : 'no_deadline';
}

/** Orders by reason, deadline and priority. Each variant rotates the tasks that these leave tied. */
export function orderWork(
  tasks: Task[],
  estimate: (task: Task) => Estimate,
  day: PlanDay,
): DayPlanItem[] {
  const work = tasks.map((task): Work => ({
    ...estimate(task),
    task,
    dueDay: dueSeenFrom(task, day.timeZone)?.day ?? null,
  }));
  const crowded = lastCrowdedDay(work, day.date);
  const ranked = work
    .map((item) => ({ ...item, reason: reasonFor(item, day, crowded) }))
    .sort(
      (a, b) =>
        REASON_ORDER.indexOf(a.reason) - REASON_ORDER.indexOf(b.reason) ||
        byDeadline(a, b) ||
        PRIORITIES.indexOf(b.task.priority) - PRIORITIES.indexOf(a.task.priority) ||
        a.task.createdAt.localeCompare(b.task.createdAt) ||
        a.task.id.localeCompare(b.task.id),
    );

  const ties = new Map<string, typeof ranked>();
  for (const item of ranked) {
    const rank = [item.reason, item.task.dueAt, item.task.priority].join();
    ties.set(rank, [...(ties.get(rank) ?? []), item]);
  }
  return [...ties.values()]
    .flatMap((tied) => {
      const first = day.variant % tied.length;
      return [...tied.slice(first), ...tied.slice(0, first)];
    })
    .map(({ task, estimateMinutes, estimateSource, reason }, order) => ({
      taskId: task.id,
      order,
      estimateMinutes,
      estimateSource,
      reason,
    }));
}
