import { type TimeEntry } from '../schemas/activity';
import { type Day, plusDays } from '../time/days';
import { MINUTE_MS, momentOf } from '../time/zones';

export interface Period {
  start: number;
  end: number;
}

/** Whole calendar days in a zone, so a week with a clock change is an hour shorter or longer. */
export function periodOfDays(firstDay: Day, dayCount: number, timeZone: string): Period {
  return {
    start: momentOf(firstDay, '00:00', timeZone),
    end: momentOf(plusDays(firstDay, dayCount), '00:00', timeZone),
  };
}

/** The part of an entry that lies in the period. A running entry counts up to now. */
export function minutesLoggedIn(period: Period, entry: TimeEntry, now: number): number {
  const start = Date.parse(entry.startedAt);
  const end = entry.endedAt ? Date.parse(entry.endedAt) : now;
  // Rounding from the entry's start makes its parts add up to its own minutes.
  const minutesUntil = (moment: number): number =>
    Math.round(Math.max(0, Math.min(moment, end) - start) / MINUTE_MS);
  return minutesUntil(period.end) - minutesUntil(period.start);
}
