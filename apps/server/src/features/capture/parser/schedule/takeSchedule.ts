import { MINUTE_MS, plusDays, type TaskDraft, wallClockAt } from '@baton/domain';

import { type Scanner } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { takeDay } from './days';
import { takeDelay } from './delay';
import { leaveLookAlikes, leaveRanges, leaveUnsupportedSeries } from './lookAlikes';
import { takeRepetition } from './repetition';
import { takeTime } from './times';

export function takeSchedule(
  scanner: Scanner,
  words: Vocabulary,
  now: number,
  timeZone: string,
): Pick<TaskDraft, 'due' | 'recurrenceRule'> {
  const clock = wallClockAt(now, timeZone);
  leaveLookAlikes(scanner, words);
  const hasUnreadDays = leaveUnsupportedSeries(scanner, words);
  const { rule: recurrenceRule, firstFrom } = takeRepetition(scanner, words);
  // After the repetition, because "from Monday to Friday" is one.
  leaveRanges(scanner, words);
  const stated = takeDay({ scanner, words, today: clock.day, recurrence: recurrenceRule });
  const delay = stated === undefined ? takeDelay(scanner, words) : undefined;
  if (delay) {
    return { due: { ...wallClockAt(now + delay * MINUTE_MS, timeZone), timeZone }, recurrenceRule };
  }
  // A time alone means today or tomorrow, which is wrong for "every other Friday".
  const isDayUnknown = stated === null || (hasUnreadDays && !stated);
  const time = isDayUnknown ? null : (takeTime(scanner, words) ?? null);
  if (!stated && !time && recurrenceRule === 'none') return { due: null, recurrenceRule };
  const earliest = time && time <= clock.time ? plusDays(clock.day, 1) : clock.day;
  return { due: { day: firstFrom(stated ?? earliest), time, timeZone }, recurrenceRule };
}
