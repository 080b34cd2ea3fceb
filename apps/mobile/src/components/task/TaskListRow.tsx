import { isClosed, type Task } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tappable, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { openTask } from './openTask';
import { PriorityMarks } from './PriorityMarks';
import { useDueLabel } from './useDueLabel';
import { useMemberName } from './useMemberName';

interface Props {
  task: Task;
  /** In a list of one person's tasks, the estimate stands in for the assignee. */
  isOnePersons?: boolean;
}

/** A row for a Group or a GroupedList, which opens the task. */
export function TaskListRow({ task, isOnePersons }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const assignee = useMemberName()(task.assigneeId);
  const due = useDueLabel()(task);
  const closed = isClosed(task);
  const estimate =
    task.estimateMinutes === null
      ? t('taskFields.noEstimate')
      : format.duration(task.estimateMinutes);
  return (
    <Tappable onPress={() => openTask(task.id)} style={styles.row}>
      {!isOnePersons && <Avatar name={assignee} id={task.assigneeId} />}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={closed ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={closed && styles.closed}
        >
          {!closed && <PriorityMarks priority={task.priority} />}
          {task.title}
        </Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {due && (
            <Text
              variant="detail"
              color={due.isLate ? 'danger' : 'textMuted'}
            >{`${due.text} · `}</Text>
          )}
          {isOnePersons ? estimate : assignee}
          {task.status !== 'open' && ` · ${t(`taskFields.statuses.${task.status}`)}`}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  closed: { textDecorationLine: 'line-through' },
});
