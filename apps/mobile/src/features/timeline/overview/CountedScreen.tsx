import { mayEditTask, type Task, type TaskChanges } from '@baton/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, Screen } from '@/components/layout';
import {
  TaskListRow,
  useDayShortcuts,
  useEditTask,
  useMemberName,
  useProjectName,
} from '@/components/task';
import { Chip, EmptyState } from '@/components/ui';
import { selectMe, selectTimeZone, selectWorkloads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { COUNT_KINDS, worstFirst } from '../counts';
import { peopleIn } from '../people';

const QUICK_ESTIMATES = [30, 60, 120, 240, 480];

/** The tasks behind a number. */
export function CountedScreen(): ReactNode {
  const t = useT();
  const nameOf = useMemberName();
  const projectNameOf = useProjectName();
  const { userId, projectId, ...params } = useLocalSearchParams<{
    kind?: string;
    userId?: string;
    projectId?: string;
  }>();
  const kind = COUNT_KINDS.find((known) => known === params.kind) ?? 'open';
  const people = peopleIn(useAppSelector(selectWorkloads), { userId, projectId });
  const title = [
    t(`timeline.counts.${kind}`),
    userId && nameOf(userId),
    projectId && projectNameOf(projectId),
  ];
  return (
    <Screen title={title.filter(Boolean).join(' · ')} back mode="list">
      <GroupedList
        items={worstFirst(people, kind)}
        renderRow={({ task }) => (
          <>
            <TaskListRow task={task} />
            {(kind === 'noEstimate' || kind === 'noDeadline') && (
              <QuickFill task={task} kind={kind} />
            )}
          </>
        )}
        empty={<EmptyState title={t('timeline.noTasks')} />}
      />
    </Screen>
  );
}

/** Fills in a blind spot with one tap. */
function QuickFill({ task, kind }: { task: Task; kind: 'noEstimate' | 'noDeadline' }): ReactNode {
  const format = useFormat();
  const editTask = useEditTask();
  const me = useAppSelector(selectMe);
  const days = useDayShortcuts();
  const timeZone = useAppSelector(selectTimeZone);
  if (!mayEditTask(me, task)) return null;
  const choices: [label: string, changes: TaskChanges][] =
    kind === 'noEstimate'
      ? QUICK_ESTIMATES.map((minutes) => [format.duration(minutes), { estimateMinutes: minutes }])
      : days.map(({ label, day }) => [label, { due: { day, time: null, timeZone } }]);
  return (
    <View role="group" aria-label={task.title} style={styles.choices}>
      {choices.map(([label, changes]) => (
        <Chip key={label} label={label} onPress={() => editTask(task, changes)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
