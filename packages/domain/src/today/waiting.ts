import { type TaskStatus } from '../schemas/task';
import { isDueByEndOfToday } from '../time/deadlines';
import { type Instant } from '../time/zones';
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

/** Work that is pressing, or that has had no response at all. */
export function isWorthChasing(entry: TodayEntry, { now, timeZone }: TodayViewer): boolean {
  const { standing } = standingOf(entry);
  return (
    standing === 'notOpened' ||
    standing === 'asked' ||
    entry.task.priority === 'urgent' ||
    isDueByEndOfToday(entry.task, now, timeZone)
  );
}
