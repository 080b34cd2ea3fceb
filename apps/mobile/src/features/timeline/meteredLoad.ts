import {
  dueSeenFrom,
  type RiskLevel,
  spareMinutesOf,
  tasksInLoad,
  type WeekLoad,
  weekLoadOf,
  type Workload,
} from '@baton/domain';

interface MeteredLoad extends WeekLoad {
  level: RiskLevel;
}

/** The load at the deadline of that level which is shortest of time. */
function worstLoadAt(
  { member, tasks, risks }: Workload,
  level: RiskLevel,
): MeteredLoad | undefined {
  const [worst] = tasks
    .flatMap((task) => {
      const risk = risks.get(task.id);
      const due = risk?.level === level && dueSeenFrom(task, member.timeZone);
      return due ? { risk, lastDay: due.day } : [];
    })
    .sort((a, b) => spareMinutesOf(a.risk) - spareMinutesOf(b.risk));
  if (!worst) return undefined;
  const { risk, lastDay } = worst;
  const { loadMinutes, capacityMinutes } = risk;
  return { level, lastDay, loadMinutes, capacityMinutes, tasks: tasksInLoad(risk) };
}

/** A person's week, unless a deadline does not fit: a roomy week would hide that. */
export function meteredLoadOf(person: Workload): MeteredLoad {
  const worst = worstLoadAt(person, 'overloaded') ?? worstLoadAt(person, 'tight');
  if (worst) return worst;
  const week = weekLoadOf(person);
  // With no deadline short of time, only overdue work can fill the week.
  return { ...week, level: week.loadMinutes > week.capacityMinutes ? 'overdue' : 'fine' };
}
