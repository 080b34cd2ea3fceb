import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

import { DAY_MS } from './zones';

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

// Parsing is slow, and a company's deadlines share few days.
const dayNumbers = new Map<Day, number>();

/** Days since the Monday before the epoch, so that whole weeks divide by seven. */
export function dayNumberOf(day: Day): number {
  let number = dayNumbers.get(day);
  if (number === undefined) {
    number = Date.parse(day) / DAY_MS + 3;
    dayNumbers.set(day, number);
  }
  return number;
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumberOf(to) - dayNumberOf(from);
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

/** The day itself, or on a weekend the Monday after it. */
export function workingDayFrom(day: Day): Day {
  return isWorkingDay(day) ? day : nextWorkingDay(day);
}
