import { type TaskChanges } from '@baton/domain';
import { type ReactNode } from 'react';

import { useMemberName, useProjectName } from '@/components/task';
import { Text } from '@/components/ui';
import { type TranslationKey, useFormat, useT } from '@/i18n';

/** What an edit chose, one field a line. What it typed is shown apart, whole. */
export function EditedFields({ changes }: { changes: TaskChanges }): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const projectNameOf = useProjectName();
  const { status, assigneeId, due, priority, projectId, recurrenceRule, estimateMinutes } = changes;
  const values: [TranslationKey, string | false | undefined][] = [
    ['taskFields.status', status && t(`taskFields.statuses.${status}`)],
    ['taskFields.assignee', assigneeId && nameOf(assigneeId)],
    ['taskFields.due', due === null ? t('taskFields.noDue') : due && format.day(due.day)],
    ['taskFields.priority', priority && t(`taskFields.priorities.${priority}`)],
    ['taskFields.project', projectId && projectNameOf(projectId)],
    ['taskFields.recurrence', recurrenceRule && t(`taskFields.recurrences.${recurrenceRule}`)],
    [
      'taskFields.estimate',
      estimateMinutes === null
        ? t('taskFields.noEstimate')
        : estimateMinutes !== undefined && format.duration(estimateMinutes),
    ],
  ];
  const lines = values.flatMap(([field, value]) =>
    value ? t('capture.chip', { field: t(field), value }) : [],
  );
  return lines.length > 0 && <Text>{lines.join('\n')}</Text>;
}
