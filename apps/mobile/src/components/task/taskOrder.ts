import { isClosed, type Task } from '@baton/domain';

const compareInstants = (a: string, b: string): number => Number(a > b) - Number(a < b);

// Sorts after every real instant.
const NEVER = '9';

/** Open work by deadline, then closed work with the latest first. */
export function compareListedTasks(a: Task, b: Task): number {
  if (isClosed(a) !== isClosed(b)) return isClosed(a) ? 1 : -1;
  if (isClosed(a)) return compareInstants(b.statusChangedAt, a.statusChangedAt);
  return (
    compareInstants(a.dueAt ?? NEVER, b.dueAt ?? NEVER) || compareInstants(a.createdAt, b.createdAt)
  );
}
