import { type Day } from '@baton/domain';

import { anyNumber } from '../numbers';
import { anyOf, NEVER, once, type Phrase, placeIn } from '../phrases';
import { type Match, type Scanner } from '../scanner';
import { type Vocabulary } from '../vocabulary';

/** The kind of word that introduces a day. */
export type Lead = 'by' | 'on' | 'for' | 'none';

export interface Occurrence extends Match {
  scanner: Scanner;
  today: Day;
  lead: Lead;
  isMonthly: boolean;
}

/** One way to say a day. */
export interface DayRule {
  phrase: Phrase;
  /** "Today" and "tomorrow", which say when to act more often than other days do. */
  isNear?: boolean;
  /** Null for a date that cannot be right, such as 31 February; nothing for no date at all. */
  read: (occurrence: Occurrence) => Day | null | undefined;
}

/** Floors, rows and attempts are seldom counted past this, and no month is. */
export const HIGHEST_SMALL_NUMBER = 12;

/** The pieces from which the rules of one language are built. */
export const datePieces = once(({ date, amount, time }: Vocabulary) => {
  const article = `(?<article>(${date.article ?? NEVER})( |(?<=')))?`;
  const digits = `(?<digits>\\d\\d?)(?<mark>${date.ordinalMark})?`;
  return {
    weekday: anyOf(date.weekdays),
    anyWeekday: anyOf([...date.weekdays, ...date.shortWeekdays]),
    month: anyOf(date.months),
    dayOfMonth: `${article}(${digits}|(?<ordinal>${anyNumber(date.ordinals.slice(0, 31))}))`,
    of: `((${date.of ?? NEVER})( |(?<=')))?`,
    count: anyOf(['\\d{1,3}', anyNumber(amount.numbers)]),
    partOfDay: anyOf([time.morning, time.afternoon, time.evening]),
  };
});

/** Several leads in a row: "due by the", "entro l'". */
export function leadChain(leads: Phrase[]): Phrase {
  return `(${anyOf(leads)}:?( |(?<=')|$)){1,4}`;
}

export function weekdayNumber(name: string, { date }: Vocabulary): number {
  return placeIn(date.weekdays, name) || placeIn(date.shortWeekdays, name);
}

export function dayNumber({ groups }: Match, { date }: Vocabulary): number {
  return groups.ordinal ? placeIn(date.ordinals, groups.ordinal) : Number(groups.digits);
}
