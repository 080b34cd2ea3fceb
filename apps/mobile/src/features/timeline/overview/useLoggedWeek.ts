import {
  type Day,
  minutesLoggedIn,
  mondayOf,
  type Period,
  periodOfDays,
  type TimeEntry,
} from '@baton/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectNow, selectTimeEntries, selectTimeZone, selectToday, useAppSelector } from '@/data';

import { daysOf } from '../chart/layout';

export interface CountedEntry extends TimeEntry {
  /** The part of the entry that lies in the week or the day that was asked for. */
  minutesCounted: number;
}

function entriesIn(period: Period, entries: Iterable<TimeEntry>, now: number): CountedEntry[] {
  return [...entries].flatMap((entry) => {
    const minutesCounted = minutesLoggedIn(period, entry, now);
    return minutesCounted > 0 ? { ...entry, minutesCounted } : [];
  });
}

const selectWeekDays = createSelector([selectToday], (today) =>
  daysOf({ firstDay: mondayOf(today), dayCount: 7 }),
);

const selectWeekEntries = createSelector(
  [selectTimeEntries, selectToday, selectTimeZone, selectNow],
  (entries, today, timeZone, now) =>
    entriesIn(periodOfDays(mondayOf(today), 7, timeZone), entries.values(), now).sort(
      (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
    ),
  { memoize: lruMemoize },
);

interface LoggedWeek {
  days: Day[];
  /** Newest first. */
  entries: CountedEntry[];
  entriesOn: (day: Day) => CountedEntry[];
}

/** The time logged in the viewer's week by one member, or by everyone. */
export function useLoggedWeek(userId?: string): LoggedWeek {
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const days = useAppSelector(selectWeekDays);
  const entries = useAppSelector(selectWeekEntries).filter(
    (entry) => !userId || entry.userId === userId,
  );
  return {
    days,
    entries,
    entriesOn: (day) => entriesIn(periodOfDays(day, 1, timeZone), entries, now),
  };
}

/** Every total is summed from the entries that a tap on it lists. */
export function totalMinutesOf(entries: CountedEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.minutesCounted, 0);
}
