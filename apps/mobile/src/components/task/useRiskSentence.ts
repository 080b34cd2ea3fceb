import { dueSeenFrom, type Risk, type Task } from '@baton/domain';

import { selectTimeZone, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { useMemberName } from './useMemberName';

/** Says in one sentence why a deadline is at risk or tight. */
export function useRiskSentence(task: Task, risk: Risk): string {
  const t = useT();
  const format = useFormat();
  const name = useMemberName()(task.assigneeId);
  const due = dueSeenFrom(task, useAppSelector(selectTimeZone));
  return t(risk.level === 'overdue' ? 'timeline.why.overdue' : 'timeline.why.overloaded', {
    name,
    day: due ? format.day(due.day, 'long') : '',
    load: format.duration(risk.loadMinutes),
    capacity: format.duration(risk.capacityMinutes),
  });
}
