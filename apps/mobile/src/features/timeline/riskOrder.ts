import { isFlagged, type RiskLevel, type Risks, type Task } from '@baton/domain';

const RANK: Record<RiskLevel, number> = { overdue: 0, overloaded: 1, tight: 2, fine: 3 };

/** Overdue, overloaded, tight and fine, each by deadline. */
export function worstFirst(tasks: readonly Task[], risks: Risks): Task[] {
  const rankOf = (task: Task): number => RANK[risks.get(task.id)?.level ?? 'fine'];
  const deadlineOf = (task: Task): number =>
    task.dueAt ? Date.parse(task.dueAt) : Number.MAX_VALUE;
  return [...tasks].sort(
    (a, b) => rankOf(a) - rankOf(b) || deadlineOf(a) - deadlineOf(b) || a.id.localeCompare(b.id),
  );
}

export function flaggedAmong(tasks: readonly Task[], risks: Risks): Task[] {
  return worstFirst(
    tasks.filter((task) => isFlagged(risks.get(task.id))),
    risks,
  );
}
