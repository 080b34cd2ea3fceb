import { type TimeEntry, type TimerStart } from '../schemas/activity';
import { type Task } from '../schemas/task';
import { type Instant, MINUTE_MS } from '../time/zones';
import { type Author } from './author';
import { isClosed } from './status';

/** A timer that has run this long was probably forgotten. */
export const LONG_TIMER_HOURS = 12;

function endedAt(entry: TimeEntry, end: Instant): TimeEntry {
  const length = Math.max(0, Date.parse(end) - Date.parse(entry.startedAt));
  return {
    ...entry,
    endedAt: length ? end : entry.startedAt,
    minutes: Math.round(length / MINUTE_MS),
  };
}

/** `others` are the same person's entries; this one ends no later than their next start. */
function fitted(entry: TimeEntry, others: TimeEntry[]): TimeEntry {
  const laterStarts = others.map((other) => other.startedAt).filter((at) => at > entry.startedAt);
  const [nextStart] = laterStarts.sort();
  return nextStart ? endedAt(entry, nextStart) : entry;
}

/** The new entry, then those of the person's entries that it cuts short. */
export function timerStartEffects(
  task: Task,
  start: TimerStart,
  userId: string,
  others: TimeEntry[],
): [TimeEntry, ...TimeEntry[]] {
  const { id, startedAt } = start;
  const { companyId, id: taskId } = task;
  const entry: TimeEntry = { id, companyId, taskId, userId, startedAt, endedAt: null, minutes: 0 };
  const overlapped = others.filter(
    (other) => other.startedAt <= startedAt && (!other.endedAt || other.endedAt > startedAt),
  );
  // A start made offline can arrive after the task was closed.
  const isOvertaken = isClosed(task) && startedAt < task.statusChangedAt;
  const placed = fitted(entry, others);
  const started = isOvertaken ? stoppedEntry(placed, task.statusChangedAt) : placed;
  return [started, ...overlapped.map((other) => endedAt(other, startedAt))];
}

/** Of two stops the earlier counts, so the order they arrive in makes no difference. */
export function stoppedEntry(entry: TimeEntry, end: Instant): TimeEntry {
  return entry.endedAt && entry.endedAt <= end ? entry : endedAt(entry, end);
}

export function isRunning({ endedAt }: TimeEntry): boolean {
  return !endedAt;
}

/** A timer ends at the tap that closes its task. One started since then ends when the news comes. */
export function stoppedByClosing(entry: TimeEntry, { madeAt, storedAt }: Author): TimeEntry {
  return endedAt(entry, entry.startedAt <= madeAt ? madeAt : storedAt);
}
