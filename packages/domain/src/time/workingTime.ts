import { type Day, dayNumberOf } from './days';

export const WORKING_DAY_MINUTES = 8 * 60;

function workingDaysIn(daysFromMonday: number): number {
  const weeks = Math.floor(daysFromMonday / 7);
  return weeks * 5 + Math.min(daysFromMonday - weeks * 7, 5);
}

/** The working time from one day through another, both included. */
export function capacityMinutesOf(from: Day, through: Day): number {
  const days = workingDaysIn(dayNumberOf(through) + 1) - workingDaysIn(dayNumberOf(from));
  return Math.max(0, days) * WORKING_DAY_MINUTES;
}
