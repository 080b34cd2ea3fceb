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
  type TaskField,
  TaskFieldSheet,
  useDueLabel,
  useEditTask,
  useFieldTexts,
} from '@/components/task';
import { Group, ListRow, Notice } from '@/components/ui';
import { useT } from '@/i18n';

export function TaskProperties({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const t = useT();
  const edit = useEditTask();
  const texts = useFieldTexts(task);
  const due = useDueLabel()(task);
  const [editing, setEditing] = useState<TaskField | null>(null);

  const row = (field: TaskField): { label: string; value: string; onPress?: () => void } => ({
    label: t(`taskFields.${field}`),
    value: texts[field],
    onPress: canEdit ? () => setEditing(field) : undefined,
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
        <ListRow {...row('status')} icon={IconProgressCheck} />
        <ListRow {...row('assignee')} icon={IconUser} />
        <ListRow
          {...row('due')}
          icon={IconCalendar}
          value={due?.text ?? t('common.none')}
          valueColor={due?.isLate ? 'danger' : undefined}
        />
        <ListRow
          {...row('priority')}
          icon={IconFlag}
          valueColor={task.priority === 'urgent' ? 'danger' : undefined}
        />
        <ListRow {...row('project')} icon={IconFolder} />
        <ListRow {...row('recurrence')} icon={IconRepeat} />
        <ListRow
          {...row('estimate')}
          icon={IconHourglass}
          value={task.estimateMinutes === null ? t('common.none') : texts.estimate}
        />
      </Group>
      {editing && (
        <TaskFieldSheet
          field={editing}
          values={task}
          onChange={(changes) => edit(task, changes)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
