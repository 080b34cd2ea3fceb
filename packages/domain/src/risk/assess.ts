import { type Task } from '../schemas/task';
import { isClosed } from '../tasks/status';
import { type Day } from '../time/days';
import { compareDeadlines, dueSeenFrom } from '../time/deadlines';
import { capacityMinutesOf } from '../time/workingTime';
import { DAY_MS, dayAt, HOUR_MS, type Instant, toInstant } from '../time/zones';

const RISK_HORIZON_MS = 48 * HOUR_MS;
export const FORECAST_DAYS = 28;

export type RiskLevel = 'overdue' | 'overloaded' | 'tight' | 'fine';

export interface Risk {
  level: RiskLevel;
  /** The assignee's estimates that must be finished by this deadline, this task's included. */
  loadMinutes: number;
  capacityMinutes: number;
  /** The assignee's dated tasks by deadline. The first `loadCount` of them make up the load. */
  queue: readonly Task[];
  loadCount: number;
}

export type Risks = ReadonlyMap<string, Risk>;

const UNDATED: Risk = {
  level: 'fine',
  loadMinutes: 0,
  capacityMinutes: 0,
  queue: [],
  loadCount: 0,
};

/** Tight is only a forecast, and does not count. */
export function isAtRisk(risk: Risk | undefined): boolean {
  return risk?.level === 'overdue' || risk?.level === 'overloaded';
}

/** At risk or tight. */
export function isFlagged(risk: Risk | undefined): boolean {
  return risk !== undefined && risk.level !== 'fine';
}

export function tasksInLoad({ queue, loadCount }: Risk): Task[] {
  return queue.slice(0, loadCount);
}

interface Clock {
  now: number;
  today: Day;
  present: Instant;
  riskHorizon: Instant;
  forecastHorizon: Instant;
}

// Reading a zone's calendar costs more than judging a person, and colleagues share few zones.
const latestClocks = new Map<string, Clock>();

export function clockAt(now: number, timeZone: string): Clock {
  let clock = latestClocks.get(timeZone);
  if (clock?.now !== now) {
    clock = {
      now,
      today: dayAt(now, timeZone),
      present: toInstant(now),
      riskHorizon: toInstant(now + RISK_HORIZON_MS),
      forecastHorizon: toInstant(now + FORECAST_DAYS * DAY_MS),
    };
    latestClocks.set(timeZone, clock);
  }
  return clock;
}

type DatedTask = Task & { dueAt: Instant };

/** The risk of each open task of one person, who lives in `timeZone`: one sort and one pass. */
export function assessWorkload(tasks: readonly Task[], timeZone: string, now: number): Risks {
  const risks = new Map<string, Risk>();
  const queue: DatedTask[] = [];
  for (const task of tasks) {
    if (isClosed(task)) continue;
    if (task.dueAt) queue.push(task as DatedTask);
    else risks.set(task.id, UNDATED);
  }
  queue.sort(compareDeadlines);

  const { today, present, riskHorizon, forecastHorizon } = clockAt(now, timeZone);
  const levelOf = (dueAt: string, isOverCapacity: boolean): RiskLevel => {
    if (dueAt < present) return 'overdue';
    if (!isOverCapacity || dueAt > forecastHorizon) return 'fine';
    return dueAt <= riskHorizon ? 'overloaded' : 'tight';
  };

  let loadMinutes = 0;
  let loadCount = 0;
  for (const task of queue) {
    // Tasks with the same deadline all count against each other.
    while (queue[loadCount]?.dueAt === task.dueAt) {
      loadMinutes += queue[loadCount++]?.estimateMinutes ?? 0;
    }
    const capacityMinutes = capacityMinutesOf(today, dueSeenFrom(task, timeZone)?.day ?? today);
    const level = levelOf(task.dueAt, loadMinutes > capacityMinutes);
    risks.set(task.id, { level, loadMinutes, capacityMinutes, queue, loadCount });
  }
  return risks;
}
