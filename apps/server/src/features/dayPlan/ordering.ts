import {
  capacityMinutesOf,
  compareDeadlines,
  compareKeys,
  type Day,
  type DayPlanItem,
  dueSeenFrom,
  isPastDue,
  MINUTE_MS,
  plusDays,
  PRIORITIES,
  type Task,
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

interface RankedWork extends Work {
  reason: Reason;
}

/** Deadlines that can still be met come before those already missed, and then priority decides. */
const STAGES: Record<Reason, number> = {
  due_today: 0,
  deadline_needs_today: 1,
  overdue: 2,
  urgent: 3,
  in_progress: 4,
  high_priority: 5,
  due_later: 6,
  no_deadline: 6,
};
const LOOKAHEAD_DAYS = 28;

function byDeadline(a: Work, b: Work): number {
  return compareDeadlines(a.task, b.task);
}

/** The last deadline whose work, with all that is due before it, will not fit after today. */
function lastCrowdedDay(work: Work[], date: Day): Day | null {
  let crowded: Day | null = null;
  let load = 0;
  for (let ahead = 1; ahead <= LOOKAHEAD_DAYS; ahead += 1) {
    const day = plusDays(date, ahead);
    const due = work.filter(({ dueDay }) => dueDay === day);
    load += due.reduce((sum, { estimateMinutes }) => sum + estimateMinutes, 0);
    if (due.length > 0 && load > capacityMinutesOf(plusDays(date, 1), day)) crowded = day;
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

function byPriority(a: Work, b: Work): number {
  return PRIORITIES.indexOf(b.task.priority) - PRIORITIES.indexOf(a.task.priority);
}

/** For any other task, the days after today leave enough room. */
function isPressed({ reason }: RankedWork): boolean {
  return STAGES[reason] <= STAGES.deadline_needs_today;
}

function byRank(a: RankedWork, b: RankedWork): number {
  return (
    STAGES[a.reason] - STAGES[b.reason] ||
    (isPressed(a) ? byDeadline(a, b) || byPriority(a, b) : byPriority(a, b) || byDeadline(a, b)) ||
    compareKeys(a.task.createdAt, b.task.createdAt) ||
    compareKeys(a.task.id, b.task.id)
  );
}

/** Each variant rotates the tasks that can trade places without harm. */
function rotateEquals(ranked: RankedWork[], variant: number): RankedWork[] {
  const equals = new Map<string, RankedWork[]>();
  for (const item of ranked) {
    const rank = [item.reason, item.task.priority, isPressed(item) && item.task.dueAt].join();
    equals.set(rank, [...(equals.get(rank) ?? []), item]);
  }
  return [...equals.values()].flatMap((items) => {
    const first = variant % items.length;
    return [...items.slice(first), ...items.slice(0, first)];
  });
}

/** A task that would be late anyway waits, so that it does not make today's others late too. */
function lostCausesLater(ranked: RankedWork[], now: number): RankedWork[] {
  const inTime: RankedWork[] = [];
  const rest: RankedWork[] = [];
  let clock = now;
  for (const item of ranked) {
    const end = clock + item.estimateMinutes * MINUTE_MS;
    const fits = item.reason === 'due_today' && !isPastDue(item.task, end);
    if (fits) clock = end;
    (fits ? inTime : rest).push(item);
  }
  return [...inTime, ...rest];
}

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
    .sort(byRank);
  return lostCausesLater(rotateEquals(ranked, day.variant), day.now).map(
    ({ task, estimateMinutes, estimateSource, reason }, order) => ({
      taskId: task.id,
      order,
      estimateMinutes,
      estimateSource,
      reason,
    }),
  );
}
