import { type TaskStatus } from '../schemas/task';
import { isDueByEndOfToday, isPastDue } from '../time/deadlines';
import { HOUR_MS, type Instant } from '../time/zones';
import { type TodayEntry, type TodayViewer } from './groups';

type Standing = 'notOpened' | 'seen' | 'started' | 'onHold' | 'undecided' | 'asked';

const STANDING_OF_STATUS: Partial<Record<TaskStatus, Standing>> = {
  in_progress: 'started',
  waiting: 'onHold',
  needs_decision: 'undecided',
};

/** Where awaited work stands, and since when nothing has come of it. */
export function standingOf({ task, request }: TodayEntry): { standing: Standing; since: Instant } {
  if (request) return { standing: 'asked', since: request.createdAt };
  const standing = STANDING_OF_STATUS[task.status];
  if (standing) return { standing, since: task.statusChangedAt };
  // Not from its creation: an old task may have been handed over a minute ago.
  return { standing: task.seenAt ? 'seen' : 'notOpened', since: task.updatedAt };
}

/** Until then, the person has not had a fair chance to respond. */
const PATIENCE_MS = 2 * HOUR_MS;

/** Late work; and after a while, work that is pressing or has had no response at all. */
export function isWorthChasing(
  entry: TodayEntry,
  { now, timeZone }: TodayViewer,
  isAtRisk: boolean,
): boolean {
  if (isPastDue(entry.task, now)) return true;
  const { standing, since } = standingOf(entry);
  if (now - Date.parse(since) < PATIENCE_MS) return false;
  return (
    isAtRisk ||
    standing === 'notOpened' ||
    standing === 'asked' ||
    entry.task.priority === 'urgent' ||
    isDueByEndOfToday(entry.task, now, timeZone)
  );
}
