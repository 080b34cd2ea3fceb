import { compareDeadlines, compareKeys, isClosed, type Task } from '@baton/domain';

/** Open work by deadline, then closed work with the latest first. */
export function compareListedTasks(a: Task, b: Task): number {
  if (isClosed(a) !== isClosed(b)) return isClosed(a) ? 1 : -1;
  if (isClosed(a)) return compareKeys(b.statusChangedAt, a.statusChangedAt);
  return compareDeadlines(a, b) || compareKeys(a.createdAt, b.createdAt);
}
