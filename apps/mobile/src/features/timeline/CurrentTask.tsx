import { compareKeys, type Task, type Workload } from '@baton/domain';
import { createSelector } from '@reduxjs/toolkit';
import { type ReactNode } from 'react';
import { type StyleProp, type TextStyle } from 'react-native';

import { Text } from '@/components/ui';
import { selectTasks, selectTimeEntries, selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';

/** Task ids by user id. */
const selectTimedTaskIds = createSelector(
  [selectTimeEntries],
  (entries): ReadonlyMap<string, string> =>
    new Map(
      [...entries.values()]
        .filter(({ endedAt }) => !endedAt)
        .map(({ userId, taskId }) => [userId, taskId]),
    ),
);

function startedLast(person: Workload | undefined): Task | undefined {
  return person?.tasks
    .filter(({ status }) => status === 'in_progress')
    .sort((a, b) => compareKeys(b.statusChangedAt, a.statusChangedAt))[0];
}

interface Props {
  userId: string;
  style?: StyleProp<TextStyle>;
}

/** The task under a person's running timer, else the one they started last. */
export function CurrentTask({ userId, style }: Props): ReactNode {
  const t = useT();
  const title = useAppSelector((state) => {
    const timed = selectTasks(state).get(selectTimedTaskIds(state).get(userId) ?? '');
    return (timed ?? startedLast(selectWorkloads(state).get(userId)))?.title;
  });
  if (!title) return null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} style={style}>
      {t('timeline.workingOn', { title })}
    </Text>
  );
}
