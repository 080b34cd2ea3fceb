import { minutesLoggedIn, mondayOf, periodOfDays, type TimeEntry } from '@baton/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectNow, selectTimeEntries, selectTimeZone, selectToday } from '@/data';

export interface WeekEntry extends TimeEntry {
  minutesThisWeek: number;
}

/** The entries with time in the viewer's week, newest first. Every total is summed from these. */
export const selectWeekEntries = createSelector(
  [selectTimeEntries, selectToday, selectTimeZone, selectNow],
  (entries, today, timeZone, now): WeekEntry[] => {
    const week = periodOfDays(mondayOf(today), 7, timeZone);
    return [...entries.values()]
      .flatMap((entry) => {
        const minutesThisWeek = minutesLoggedIn(week, entry, now);
        return minutesThisWeek > 0 ? { ...entry, minutesThisWeek } : [];
      })
      .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  },
);

/** Everyone's entries when no user is named. */
export function entriesOf(entries: WeekEntry[], userId?: string): WeekEntry[] {
  return userId ? entries.filter((entry) => entry.userId === userId) : entries;
}

export function totalMinutesOf(entries: WeekEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.minutesThisWeek, 0);
}
