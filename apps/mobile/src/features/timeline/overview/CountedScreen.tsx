import { mayEditTask, mondayOf, plusDays, type Task, type TaskChanges } from '@baton/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, Screen } from '@/components/layout';
import { TaskListRow, useEditTask, useMemberName } from '@/components/task';
import { Chip, EmptyState } from '@/components/ui';
import {
  selectMe,
  selectProjects,
  selectRisks,
  selectTimeZone,
  selectToday,
  selectWorkloads,
  useAppSelector,
} from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { COUNT_KINDS, type CountKind, openTasksIn, tasksCounted } from '../counts';
import { worstFirst } from '../riskOrder';

const QUICK_ESTIMATES = [30, 60, 120, 240, 480];

/** The tasks behind a number. */
export function CountedScreen(): ReactNode {
  const t = useT();
  const nameOf = useMemberName();
  const { userId, projectId, ...params } = useLocalSearchParams<{
    kind?: string;
    userId?: string;
    projectId?: string;
  }>();
  const kind = COUNT_KINDS.find((known) => known === params.kind) ?? 'open';
  const risks = useAppSelector(selectRisks);
  const project = useAppSelector(selectProjects).get(projectId ?? '');
  const open = openTasksIn(useAppSelector(selectWorkloads), { userId, projectId });
  const title = [t(`timeline.counts.${kind}`), userId && nameOf(userId), project?.name];
  return (
    <Screen title={title.filter(Boolean).join(' · ')} back mode="list">
      <GroupedList
        items={worstFirst(tasksCounted(kind, open, risks), risks)}
        renderRow={(task) => (
          <>
            <TaskListRow task={task} />
            <QuickFill task={task} kind={kind} />
          </>
        )}
        empty={<EmptyState title={t('timeline.noTasks')} />}
      />
    </Screen>
  );
}

/** Fills in a blind spot with one tap. */
function QuickFill({ task, kind }: { task: Task; kind: CountKind }): ReactNode {
  const t = useT();
  const format = useFormat();
  const editTask = useEditTask();
  const me = useAppSelector(selectMe);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const dueOn = (day: string): TaskChanges => ({ due: { day, time: null, timeZone } });
  const choices: Partial<Record<CountKind, [label: string, changes: TaskChanges][]>> = {
    noEstimate: QUICK_ESTIMATES.map((minutes) => [
      format.duration(minutes),
      { estimateMinutes: minutes },
    ]),
    noDeadline: [
      [t('common.today'), dueOn(today)],
      [t('common.tomorrow'), dueOn(plusDays(today, 1))],
      [t('taskFields.nextWeek'), dueOn(plusDays(mondayOf(today), 7))],
    ],
  };
  if (!choices[kind] || !mayEditTask(me, task)) return null;
  return (
    <View role="group" aria-label={task.title} style={styles.choices}>
      {choices[kind].map(([label, changes]) => (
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
