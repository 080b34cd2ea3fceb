import {
  daysBetween,
  type Due,
  dueAtOf,
  dueSeenFrom,
  isClosed,
  isPastDue,
  type Task,
} from '@baton/domain';

import { selectNow, selectTimeZone, selectToday, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

/** Words a deadline as the viewer sees it: "Friday", "Today 14:00", "No due date". */
export function useDueText(): (due: Due | null) => string {
  const t = useT();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  return (due) => {
    const seen = dueSeenFrom({ due, dueAt: dueAtOf(due) }, timeZone);
    if (!seen) return t('taskFields.noDue');
    const day = format.relativeDay(seen.day, today);
    return seen.time ? t('common.dayAndTime', { day, time: format.time(seen.time) }) : day;
  };
}

export interface DueLabel {
  text: string;
  isLate: boolean;
}

/** For a task's row: its deadline, or how late it is. Null when it has none. */
export function useDueLabel(): (task: Pick<Task, 'due' | 'dueAt' | 'status'>) => DueLabel | null {
  const t = useT();
  const dueText = useDueText();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  return (task) => {
    const seen = dueSeenFrom(task, timeZone);
    if (!seen) return null;
    if (isClosed(task) || !isPastDue(task, now)) return { text: dueText(task.due), isLate: false };
    const count = daysBetween(seen.day, today);
    const text =
      count > 0
        ? t('taskFields.daysLate', { count })
        : t('taskFields.lateToday', { due: dueText(task.due) });
    return { text, isLate: true };
  };
}
