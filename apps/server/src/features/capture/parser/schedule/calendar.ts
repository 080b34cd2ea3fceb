import { dateToDay, type Day, dayToDate, mondayOf, plusDays, weekdayOf } from '@baton/domain';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lastDayOfQuarter } from 'date-fns/lastDayOfQuarter';
import { lastDayOfYear } from 'date-fns/lastDayOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type Landmark } from '../vocabulary';

const FRIDAY = 5;
/** The next 29 February can be this many years away. */
const LEAP_CYCLE = 4;

export function moved(day: Day, move: (date: Date) => Date): Day {
  return dateToDay(move(dayToDate(day)));
}

/** The coming such weekday, today included. */
export function comingWeekday(today: Day, weekday: number): Day {
  return plusDays(today, (weekday - weekdayOf(today) + 7) % 7);
}

export function nextMonday(today: Day): Day {
  return plusDays(mondayOf(today), 7);
}

function existingDay(year: number, month: number, date: number): Day | undefined {
  return isExists(year, month - 1, date) ? dateToDay(new Date(year, month - 1, date)) : undefined;
}

/** The coming such day of a month, today included; nothing for a number that no month has. */
export function comingDayOfMonth(today: Day, date: number): Day | undefined {
  return [0, 1, 2]
    .map((months) => addMonths(dayToDate(today), months))
    .map((month) => existingDay(month.getFullYear(), month.getMonth() + 1, date))
    .find((day) => day && day >= today);
}

/** Without a year, the next time that the date comes round. */
export function calendarDay(
  today: Day,
  date: number,
  month: number,
  year?: string,
): Day | undefined {
  if (year) return existingDay(Number(year.padStart(4, '20')), month, date);
  const thisYear = dayToDate(today).getFullYear();
  for (let ahead = 0; ahead <= LEAP_CYCLE; ahead += 1) {
    const day = existingDay(thisYear + ahead, month, date);
    if (day && day >= today) return day;
  }
  return undefined;
}

/** The last day of the coming such month, this one included. */
export function endOfNamedMonth(today: Day, month: number): Day {
  const monthsAhead = (month - 1 - dayToDate(today).getMonth() + 12) % 12;
  return moved(today, (date) => lastDayOfMonth(addMonths(date, monthsAhead)));
}

/** In the order of reading: "end of next week" holds "next week". */
export const LANDMARKS: Record<Landmark, (today: Day) => Day> = {
  endOfNextWeek: (today) => comingWeekday(nextMonday(today), FRIDAY),
  endOfNextMonth: (today) => moved(today, (date) => lastDayOfMonth(addMonths(date, 1))),
  endOfWeek: (today) => comingWeekday(today, FRIDAY),
  endOfMonth: (today) => moved(today, lastDayOfMonth),
  endOfQuarter: (today) => moved(today, lastDayOfQuarter),
  endOfYear: (today) => moved(today, lastDayOfYear),
  nextWeek: nextMonday,
  nextMonth: (today) => moved(today, (date) => startOfMonth(addMonths(date, 1))),
};
