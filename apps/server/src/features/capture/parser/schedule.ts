import {
  type Day,
  isWorkingDay,
  nextWorkingDay,
  plusDays,
  type RecurrenceRule,
  type TaskDraft,
  wallClockAt,
} from '@baton/domain';

import { comingWeekday, takeDay } from './days';
import { type Vocabulary } from './language';
import { anyOf, endsInPhrase, placeIn, type Scanner } from './scanner';
import { takeTime } from './times';

interface Repetition {
  rule: RecurrenceRule;
  weekday?: number;
}

function takeRepetition(scanner: Scanner, { recurrence, date }: Vocabulary): Repetition {
  const weekday = scanner.take(
    `(?:${recurrence.every}) (?<name>${anyOf(date.weekdays)})`,
    ({ name = '' }) => placeIn(date.weekdays, name),
  );
  if (weekday) return { rule: 'weekly', weekday };
  const rules = ['weekdays', 'daily', 'weekly', 'monthly'] as const;
  const rule = rules.find((key) =>
    scanner.take(recurrence[key], (_, before) =>
      endsInPhrase(before, date.notAfter) ? undefined : true,
    ),
  );
  return { rule: rule ?? 'none' };
}

function firstOccurrence({ rule, weekday }: Repetition, from: Day): Day {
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
  const time = takeTime(scanner, words) ?? null;
  if (!stated && !time && repetition.rule === 'none') return { due: null, recurrenceRule: 'none' };
  const earliest = time && time <= clock.time ? plusDays(clock.day, 1) : clock.day;
  const day = stated ?? firstOccurrence(repetition, earliest);
  return { due: { day, time, timeZone }, recurrenceRule: repetition.rule };
}
