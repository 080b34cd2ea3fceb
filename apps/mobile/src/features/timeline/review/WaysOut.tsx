import {
  firstFittingMove,
  fittingEstimate,
  type Fix,
  handOverFixes,
  isFlagged,
  previewEdit,
  spareMinutesOf,
  type Task,
  type TaskChanges,
} from '@baton/domain';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { type ReactNode, useState } from 'react';

import { EstimateSheet, RequestInputSheet, useEditTask, useMemberName } from '@/components/task';
import { Avatar, Glyph, Group, IconButton } from '@/components/ui';
import { selectMe, selectTimeZone, selectWorkloads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { sizes } from '@/theme';

import { FixRow } from './FixRow';

const MOST_HAND_OVERS = 2;

export function WaysOut({ task, onApplied }: { task: Task; onApplied?: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const editTask = useEditTask();
  const me = useAppSelector(selectMe);
  const timeZone = useAppSelector(selectTimeZone);
  const workloads = useAppSelector(selectWorkloads);
  // Tied to its task, so that it closes if a review moves on beneath it.
  const [opened, setOpened] = useState<{ sheet: 'estimate' | 'question'; taskId: string }>();
  const assignee = workloads.get(task.assigneeId);
  if (!assignee) return null;

  const isLate = assignee.risks.get(task.id)?.level === 'overdue';
  const handOvers = handOverFixes(task, workloads).slice(0, MOST_HAND_OVERS);
  const move = firstFittingMove(task, assignee, timeZone);
  const cut = fittingEstimate(task, assignee);
  const completion = isLate && previewEdit(task, { status: 'done' }, assignee);

  const openSheet = opened?.taskId === task.id && opened.sheet;
  const editEstimate = (): void => setOpened({ sheet: 'estimate', taskId: task.id });
  const apply = (changes: TaskChanges): void => {
    editTask(task, changes);
    onApplied?.();
  };
  const roomAfter = ({ risk }: Fix): string | undefined => {
    if (isFlagged(risk))
      return t(isLate ? 'timeline.fixes.staysLate' : 'timeline.fixes.staysFlagged');
    const spare = spareMinutesOf(risk);
    return spare > 0 ? t('timeline.fixes.spare', { time: format.duration(spare) }) : undefined;
  };
  const clock = <Glyph icon={IconClock} color="textMuted" />;

  return (
    <>
      <Group caption={t('timeline.fixes.title')}>
        {handOvers.map((fix, place) => {
          const { assigneeId = '' } = fix.changes;
          const name = nameOf(assigneeId);
          return (
            <FixRow
              key={place}
              leading={<Avatar name={name} id={assigneeId} size={sizes.icon} />}
              label={t('timeline.fixes.give', { name })}
              fix={fix}
              remark={roomAfter(fix)}
              onPress={() => apply(fix.changes)}
            />
          );
        })}
        {move?.changes.due && (
          <FixRow
            leading={<Glyph icon={IconCalendar} color="textMuted" />}
            label={t('timeline.fixes.move', {
              day: format.day(move.changes.due.day, 'withWeekday'),
            })}
            fix={move}
            remark={t('timeline.fixes.firstFit')}
            onPress={() => apply(move.changes)}
          />
        )}
        {completion && (
          <FixRow
            leading={<Glyph icon={IconCheck} color="textMuted" />}
            label={t('timeline.fixes.done')}
            fix={completion}
            onPress={() => apply(completion.changes)}
          />
        )}
        {cut?.changes.estimateMinutes ? (
          <FixRow
            leading={clock}
            label={t('timeline.fixes.cut', { time: format.duration(cut.changes.estimateMinutes) })}
            fix={cut}
            trailing={
              <IconButton
                icon={IconPencil}
                label={t('timeline.fixes.estimate')}
                onPress={editEstimate}
              />
            }
            onPress={() => apply(cut.changes)}
          />
        ) : (
          <FixRow
            leading={clock}
            label={t('timeline.fixes.estimate')}
            remark={
              task.estimateMinutes === null
                ? t('taskFields.noEstimate')
                : t('timeline.fixes.estimateNow', { time: format.duration(task.estimateMinutes) })
            }
            onPress={editEstimate}
          />
        )}
        {task.assigneeId !== me.userId && (
          <FixRow
            leading={<Glyph icon={IconMessageQuestion} color="textMuted" />}
            label={t('timeline.fixes.ask', { name: nameOf(task.assigneeId) })}
            remark={t('timeline.fixes.askHint')}
            onPress={() => setOpened({ sheet: 'question', taskId: task.id })}
          />
        )}
      </Group>
      {openSheet === 'estimate' && (
        <EstimateSheet
          value={task.estimateMinutes}
          onSelect={(estimateMinutes) => apply({ estimateMinutes })}
          onClose={() => setOpened(undefined)}
        />
      )}
      {openSheet === 'question' && (
        <RequestInputSheet task={task} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
