import {
  firstFittingMove,
  type Fix,
  handOverFixes,
  spareMinutesOf,
  type Task,
  type TaskChanges,
} from '@baton/domain';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import { type ReactNode, useState } from 'react';

import { EstimateSheet, RequestInputSheet, useEditTask, useMemberName } from '@/components/task';
import { Avatar, Group, ListRow } from '@/components/ui';
import { selectMe, selectTimeZone, selectWorkloads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { sizes } from '@/theme';

const MOST_HAND_OVERS = 2;

export function WaysOut({ task, onApplied }: { task: Task; onApplied?: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const editTask = useEditTask();
  const me = useAppSelector(selectMe);
  const timeZone = useAppSelector(selectTimeZone);
  const workloads = useAppSelector(selectWorkloads);
  const [opened, setOpened] = useState<'estimate' | 'question' | null>(null);

  const workload = workloads.get(task.assigneeId);
  const handOvers = handOverFixes(task, workloads).slice(0, MOST_HAND_OVERS);
  const move = workload && firstFittingMove(task, workload, timeZone);

  const apply = (changes: TaskChanges): void => {
    editTask(task, changes);
    onApplied?.();
  };
  const effectOf = ({ cleared, worsened }: Fix, remark: string | false): string =>
    [
      t('timeline.fixes.clears', { count: cleared.length }),
      worsened.length > 0 && t('timeline.fixes.creates', { count: worsened.length }),
      remark,
    ]
      .filter(Boolean)
      .join(' · ');
  const roomOf = (fix: Fix): string | false =>
    fix.risk.level === 'overdue'
      ? t('timeline.fixes.staysLate')
      : spareMinutesOf(fix) > 0 &&
        t('timeline.fixes.spare', { time: format.duration(spareMinutesOf(fix)) });

  return (
    <>
      <Group caption={t('timeline.fixes.title')}>
        {handOvers.map((fix) => {
          const { assigneeId = '' } = fix.changes;
          const name = nameOf(assigneeId);
          return (
            <ListRow
              key={assigneeId}
              leading={<Avatar name={name} id={assigneeId} size={sizes.icon} />}
              label={t('timeline.fixes.give', { name })}
              subtitle={effectOf(fix, roomOf(fix))}
              onPress={() => apply(fix.changes)}
            />
          );
        })}
        {move?.changes.due && (
          <ListRow
            icon={IconCalendar}
            label={t('timeline.fixes.move', {
              day: format.day(move.changes.due.day, 'withWeekday'),
            })}
            subtitle={effectOf(move, t('timeline.fixes.firstFit'))}
            onPress={() => apply(move.changes)}
          />
        )}
        <ListRow
          icon={IconClock}
          label={t('timeline.fixes.estimate')}
          subtitle={
            task.estimateMinutes === null
              ? t('taskFields.noEstimate')
              : t('timeline.fixes.estimateNow', { time: format.duration(task.estimateMinutes) })
          }
          onPress={() => setOpened('estimate')}
        />
        {task.assigneeId !== me.userId && (
          <ListRow
            icon={IconMessageQuestion}
            label={t('timeline.fixes.ask', { name: nameOf(task.assigneeId) })}
            subtitle={t('timeline.fixes.askHint')}
            onPress={() => setOpened('question')}
          />
        )}
      </Group>
      <EstimateSheet
        visible={opened === 'estimate'}
        value={task.estimateMinutes}
        onSelect={(estimateMinutes) => apply({ estimateMinutes })}
        onClose={() => setOpened(null)}
      />
      <RequestInputSheet
        visible={opened === 'question'}
        task={task}
        onClose={() => setOpened(null)}
      />
    </>
  );
}
