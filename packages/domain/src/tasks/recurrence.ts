import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

import { successorIdOf } from '../derivedIds';
import { type Task } from '../schemas/task';
import { dateToDay, type Day, dayToDate, nextWorkingDay, plusDays } from '../time/days';
import { dayAt } from '../time/zones';
import { type Author } from './author';
import { buildTask } from './editing';

function onDayOfMonth(month: Date, dayOfMonth: number): Day {
  return dateToDay(setDate(month, Math.min(dayOfMonth, getDaysInMonth(month))));
}

/** The remembered day holds until somebody moves the deadline off it. */
function seriesDayOfMonth(day: Day, remembered: number | null): number {
  const date = dayToDate(day);
  return remembered && onDayOfMonth(date, remembered) === day ? remembered : date.getDate();
}

function nextOccurrence(task: Task, day: Day): { day: Day; recurrenceDay: number | null } | null {
  switch (task.recurrenceRule) {
    case 'none':
      return null;
    case 'daily':
      return { day: plusDays(day, 1), recurrenceDay: null };
    case 'weekdays':
      return { day: nextWorkingDay(day), recurrenceDay: null };
    case 'weekly':
      return { day: plusDays(day, 7), recurrenceDay: null };
    case 'monthly': {
      const recurrenceDay = seriesDayOfMonth(day, task.recurrenceDay);
      return { day: onDayOfMonth(addMonths(dayToDate(day), 1), recurrenceDay), recurrenceDay };
    }
  }
}

/** The instance that follows a completed task, or null when it does not recur. */
export function successorOf(task: Task, author: Author): Task | null {
  const due = task.due ?? {
    day: dayAt(Date.parse(author.madeAt), author.timeZone),
    time: null,
    timeZone: author.timeZone,
  };
  const next = nextOccurrence(task, due.day);
  if (!next) return null;
  const id = successorIdOf(task.id);
  return {
    ...buildTask({ ...task, id, status: 'open', due: { ...due, day: next.day } }, author),
    creatorId: task.creatorId,
    parentRecurringId: task.id,
    recurrenceDay: next.recurrenceDay,
  };
}
