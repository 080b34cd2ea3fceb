import { type Task, toInstant } from '@baton/domain';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconPlayerStop from '@tabler/icons-react-native/IconPlayerStop';
import { type ReactNode } from 'react';

import { RunningTimer, useMemberName } from '@/components/task';
import { Group, ListRow } from '@/components/ui';
import {
  newId,
  queueWrite,
  selectRunningEntry,
  selectTasks,
  selectTimeEntries,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useFormat, useT } from '@/i18n';

export function TimeTracking({ task }: { task: Task }): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const running = useAppSelector(selectRunningEntry);
  const runningTitle = useAppSelector(
    (state) => running && selectTasks(state).get(running.taskId)?.title,
  );
  const entries = [...useAppSelector(selectTimeEntries).values()]
    .filter((entry) => entry.taskId === task.id && entry.id !== running?.id)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const total = entries.reduce((sum, entry) => sum + entry.minutes, 0);

  const start = (): void => {
    const entry = { id: dispatch(newId()), startedAt: toInstant(Date.now()) };
    dispatch(queueWrite({ type: 'timer.start', taskId: task.id, entry }));
  };
  const stop = (entryId: string): void => {
    dispatch(queueWrite({ type: 'timer.stop', entryId, endedAt: toInstant(Date.now()) }));
  };
  return (
    <Group caption={t('task.timer.heading')}>
      {running?.taskId === task.id ? (
        <ListRow
          icon={IconPlayerStop}
          label={t('task.timer.stop')}
          onPress={() => stop(running.id)}
          trailing={<RunningTimer startedAt={running.startedAt} />}
        />
      ) : (
        <ListRow
          icon={IconPlayerPlay}
          label={t('task.timer.start')}
          subtitle={runningTitle && t('task.timer.stopsOther', { title: runningTitle })}
          onPress={start}
        />
      )}
      {entries.map(({ id, userId, startedAt, endedAt, minutes }) => (
        <ListRow
          key={id}
          label={nameOf(userId)}
          subtitle={format.dateTime(startedAt)}
          value={endedAt ? format.duration(minutes) : t('task.timer.running')}
        />
      ))}
      {entries.length > 1 && (
        <ListRow label={t('task.timer.total')} value={format.duration(total)} />
      )}
    </Group>
  );
}
