import {
  type Day,
  isWorkingDay,
  MINUTE_MS,
  nextWorkingDay,
  plusDays,
  type RecurrenceRule,
  type TaskDraft,
  wallClockAt,
} from '@baton/domain';

import { comingDayOfMonth, comingWeekday, takeDay } from './days';
import { type Vocabulary } from './language';
import { anyOf, endsInPhrase, placeIn, type Scanner } from './scanner';
import { takeDelay, takeTime } from './times';

interface Repetition {
  rule: RecurrenceRule;
  weekday?: number;
  dayOfMonth?: number;
}

function takeRepetition(scanner: Scanner, { recurrence, date }: Vocabulary): Repetition {
  const weekday = scanner.take(
    `(?:${recurrence.every}) (?<name>${anyOf(date.weekdays)})`,
    ({ name = '' }) => placeIn(date.weekdays, name),
  );
  if (weekday) return { rule: 'weekly', weekday };
  const dayOfMonth = scanner.take(recurrence.monthlyOn, ({ day }) =>
    Number(day) >= 1 && Number(day) <= 31 ? Number(day) : undefined,
  );
  if (dayOfMonth) return { rule: 'monthly', dayOfMonth };
  const rules = ['weekdays', 'daily', 'weekly', 'monthly'] as const;
  const rule = rules.find((key) =>
    scanner.take(recurrence[key], (_, before) =>
      endsInPhrase(before, date.notAfter) ? undefined : true,
    ),
  );
  return { rule: rule ?? 'none' };
}

function firstOccurrence({ rule, weekday, dayOfMonth }: Repetition, from: Day): Day {
  if (dayOfMonth) return comingDayOfMonth(from, dayOfMonth);
  if (weekday) return comingWeekday(from, weekday);
  return rule === 'weekdays' && !isWorkingDay(from) ? nextWorkingDay(from) : from;
}

export function takeSchedule(
  scanner: Scanner,
  words: Vocabulary,
  now: number,
  timeZone: string,
): Pick<TaskDraft, 'due' | 'recurrenceRule'> {
  const clock = wallClockAt(now, timeZone);
  const repetition = takeRepetition(scanner, words);
  const stated = takeDay(scanner, words, clock.day);
  const delay = stated ? undefined : takeDelay(scanner, words);
  if (delay)
    return {
      due: { ...wallClockAt(now + delay * MINUTE_MS, timeZone), timeZone },
      recurrenceRule: repetition.rule,
    };
  const time = takeTime(scanner, words) ?? null;
  if (!stated && !time && repetition.rule === 'none') return { due: null, recurrenceRule: 'none' };
  const earliest = time && time <= clock.time ? plusDays(clock.day, 1) : clock.day;
  const day = stated ?? firstOccurrence(repetition, earliest);
  return { due: { day, time, timeZone }, recurrenceRule: repetition.rule };
}
