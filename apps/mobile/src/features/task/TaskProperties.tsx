import { type Task } from '@baton/domain';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import IconProgressCheck from '@tabler/icons-react-native/IconProgressCheck';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import IconUser from '@tabler/icons-react-native/IconUser';
import { type ReactNode, useState } from 'react';

import {
  AssigneeSheet,
  DueSheet,
  EstimateSheet,
  PrioritySheet,
  ProjectSheet,
  RecurrenceSheet,
  StatusSheet,
  useDueLabel,
  useEditTask,
  useMemberName,
  useProjectName,
} from '@/components/task';
import { Group, ListRow, Notice } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

type Field = 'status' | 'assignee' | 'due' | 'priority' | 'project' | 'recurrence' | 'estimate';

export function TaskProperties({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const edit = useEditTask();
  const nameOf = useMemberName();
  const due = useDueLabel()(task);
  const project = useProjectName()(task.projectId);
  const [editing, setEditing] = useState<Field | null>(null);

  const row = (field: Field): { label: string; onPress?: () => void } => ({
    label: t(`taskFields.${field}`),
    onPress: canEdit ? () => setEditing(field) : undefined,
  });
  const sheet = (field: Field): { visible: boolean; onClose: () => void } => ({
    visible: editing === field,
    onClose: () => setEditing(null),
  });

  return (
    <>
      {canEdit && task.assigneeCandidates.length > 0 && (
        <Notice
          tone="warning"
          message={t('task.ambiguous')}
          action={{ label: t('task.chooseAssignee'), onPress: () => setEditing('assignee') }}
        />
      )}
      <Group>
        <ListRow
          {...row('status')}
          icon={IconProgressCheck}
          value={t(`taskFields.statuses.${task.status}`)}
        />
        <ListRow {...row('assignee')} icon={IconUser} value={nameOf(task.assigneeId)} />
        <ListRow
          {...row('due')}
          icon={IconCalendar}
          value={due?.text ?? t('common.none')}
          valueColor={due?.isLate ? 'danger' : undefined}
        />
        <ListRow
          {...row('priority')}
          icon={IconFlag}
          value={t(`taskFields.priorities.${task.priority}`)}
          valueColor={task.priority === 'urgent' ? 'danger' : undefined}
        />
        <ListRow {...row('project')} icon={IconFolder} value={project} />
        <ListRow
          {...row('recurrence')}
          icon={IconRepeat}
          value={t(`taskFields.recurrences.${task.recurrenceRule}`)}
        />
        <ListRow
          {...row('estimate')}
          icon={IconHourglass}
          value={
            task.estimateMinutes === null ? t('common.none') : format.duration(task.estimateMinutes)
          }
        />
      </Group>
      <StatusSheet
        {...sheet('status')}
        value={task.status}
        onSelect={(status) => edit(task, { status })}
      />
      <AssigneeSheet
        {...sheet('assignee')}
        value={task.assigneeId}
        candidates={task.assigneeCandidates}
        onSelect={(assigneeId) => edit(task, { assigneeId })}
      />
      <DueSheet
        {...sheet('due')}
        value={task.due}
        onSelect={(chosen) => edit(task, { due: chosen })}
      />
      <PrioritySheet
        {...sheet('priority')}
        value={task.priority}
        onSelect={(priority) => edit(task, { priority })}
      />
      <ProjectSheet
        {...sheet('project')}
        value={task.projectId}
        onSelect={(projectId) => edit(task, { projectId })}
      />
      <RecurrenceSheet
        {...sheet('recurrence')}
        value={task.recurrenceRule}
        onSelect={(recurrenceRule) => edit(task, { recurrenceRule })}
      />
      <EstimateSheet
        {...sheet('estimate')}
        value={task.estimateMinutes}
        onSelect={(estimateMinutes) => edit(task, { estimateMinutes })}
      />
    </>
  );
}
