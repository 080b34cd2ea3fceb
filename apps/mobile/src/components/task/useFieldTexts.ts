import { useFormat, useT } from '@/i18n';

import { type FieldValues, type TaskField } from './taskFields';
import { useDueText } from './useDueLabel';
import { useMemberName } from './useMemberName';
import { useProjectName } from './useProjectName';

/** Words each field's value. A field that `values` leaves out has empty text. */
export function useFieldTexts(values: FieldValues): Record<TaskField, string> {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const dueText = useDueText();
  const projectNameOf = useProjectName();
  const estimateText = (minutes: number | null): string =>
    minutes === null ? t('taskFields.noEstimate') : format.duration(minutes);

  const { status, assigneeId, due, priority, projectId, recurrenceRule, estimateMinutes } = values;
  return {
    status: status ? t(`taskFields.statuses.${status}`) : '',
    assignee: assigneeId ? nameOf(assigneeId) : '',
    due: due === undefined ? '' : dueText(due),
    priority: priority ? t(`taskFields.priorities.${priority}`) : '',
    project: projectId ? projectNameOf(projectId) : '',
    recurrence: recurrenceRule ? t(`taskFields.recurrences.${recurrenceRule}`) : '',
    estimate: estimateMinutes === undefined ? '' : estimateText(estimateMinutes),
  };
}
