import { type Member } from '../schemas/company';
import { type Task } from '../schemas/task';
import { isClosed } from '../tasks/status';
import { type Day, mondayOf, plusDays, workingDayFrom } from '../time/days';
import { dueSeenFrom } from '../time/deadlines';
import { capacityMinutesOf } from '../time/workingTime';
import { assessWorkload, clockAt, type Risk, type Risks } from './assess';

/** One member's open tasks, as judged at one moment. */
export interface Workload {
  member: Member;
  tasks: readonly Task[];
  risks: Risks;
  now: number;
}

/** By user id. */
export type Workloads = ReadonlyMap<string, Workload>;

/** Judged when its risks are first read, so a screen pays only for the people it shows. */
function workloadOf(member: Member, tasks: Task[], now: number): Workload {
  let risks: Risks | undefined;
  return {
    member,
    tasks,
    now,
    get risks() {
      return (risks ??= assessWorkload(tasks, member.timeZone, now));
    },
  };
}

/** A person whose tasks and clock are as in `previous` keeps the very same workload. */
export function assessCompany(
  tasks: Iterable<Task>,
  members: Iterable<Member>,
  now: number,
  previous?: Workloads,
): Workloads {
  const people = new Map(
    [...members].map((member) => [member.userId, { member, own: [] as Task[] }]),
  );
  for (const task of tasks) {
    if (!isClosed(task)) people.get(task.assigneeId)?.own.push(task);
  }
  const workloads = new Map<string, Workload>();
  for (const [userId, { member, own }] of people) {
    const before = previous?.get(userId);
    const isUnchanged =
      before?.now === now &&
      before.member === member &&
      before.tasks.length === own.length &&
      before.tasks.every((task, index) => task === own[index]);
    workloads.set(userId, isUnchanged ? before : workloadOf(member, own, now));
  }
  return workloads;
}

/** Undefined for a closed task. */
export function riskIn(workloads: Workloads, task: Task): Risk | undefined {
  return workloads.get(task.assigneeId)?.risks.get(task.id);
}

export interface WeekLoad {
  lastDay: Day;
  /** Open tasks due by that day, overdue ones included. */
  tasks: Task[];
  loadMinutes: number;
  capacityMinutes: number;
}

export function estimatedMinutesOf(tasks: readonly Task[]): number {
  return tasks.reduce((sum, task) => sum + (task.estimateMinutes ?? 0), 0);
}

/** What is due in the rest of the person's week, or on a weekend the next, against its working time. */
export function weekLoadOf({ member, tasks, now }: Workload): WeekLoad {
  const { today } = clockAt(now, member.timeZone);
  const sunday = plusDays(mondayOf(workingDayFrom(today)), 6);
  const due = tasks.filter((task) => {
    const seen = dueSeenFrom(task, member.timeZone);
    return seen !== null && seen.day <= sunday;
  });
  return {
    lastDay: sunday,
    tasks: due,
    loadMinutes: estimatedMinutesOf(due),
    capacityMinutes: capacityMinutesOf(today, sunday),
  };
}
