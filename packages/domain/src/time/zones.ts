import { tzOffset } from '@date-fns/tz/tzOffset';

import { type Day } from './days';

/** A moment as `Date.toISOString` writes it, so two instants compare as strings. */
export type Instant = string;

/** A wall-clock time, "14:30". */
export type TimeOfDay = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(moment: number): Instant {
  return new Date(moment).toISOString();
}

function offsetAt(moment: number, timeZone: string): number {
  const date = new Date(moment);
  const minutes = tzOffset(timeZone, date);
  // Phones know fewer zones than the server, such as a newly renamed one. Theirs is the best guess.
  return (Number.isNaN(minutes) ? -date.getTimezoneOffset() : minutes) * MINUTE_MS;
}

export function wallClockAt(moment: number, timeZone: string): { day: Day; time: TimeOfDay } {
  const wall = toInstant(moment + offsetAt(moment, timeZone));
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function dayAt(moment: number, timeZone: string): Day {
  return wallClockAt(moment, timeZone).day;
}

/** A time that a clock change repeats is its first occurrence; one it skips moves forward. */
export function momentOf(day: Day, time: TimeOfDay, timeZone: string): number {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const beforeChange = wall - offsetAt(wall - DAY_MS, timeZone);
  const afterChange = wall - offsetAt(wall + DAY_MS, timeZone);
  const showsWallTime = (moment: number): boolean => moment + offsetAt(moment, timeZone) === wall;
  return [beforeChange, afterChange].find(showsWallTime) ?? beforeChange;
}
