import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

/**
 * A calendar day, "2027-03-10". It belongs to no zone, so it cannot slip when it crosses one,
 * and two days compare as strings.
 */
export type Day = string;

/** Noon of that day on this device, for date-fns and Intl. Noon exists on every day. */
export function dayToDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function dateToDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function plusDays(day: Day, count: number): Day {
  return dateToDay(addDays(dayToDate(day), count));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(day: Day): number {
  return getISODay(dayToDate(day));
}

export function isWorkingDay(day: Day): boolean {
  return weekdayOf(day) <= 5;
}

export function mondayOf(day: Day): Day {
  return plusDays(day, 1 - weekdayOf(day));
}

export function nextWorkingDay(day: Day): Day {
  const next = plusDays(day, 1);
  return isWorkingDay(next) ? next : nextWorkingDay(next);
}
