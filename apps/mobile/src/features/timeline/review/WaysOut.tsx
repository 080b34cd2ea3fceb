import {
  firstFittingMove,
  fittingEstimate,
  handOverFixes,
  previewEdit,
  type Task,
  type TaskChanges,
} from '@baton/domain';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconUser from '@tabler/icons-react-native/IconUser';
import { type ReactNode, useState } from 'react';

import { RequestInputSheet, TaskFieldSheet, useEditTask, useMemberName } from '@/components/task';
import { Avatar, Glyph, Group, IconButton } from '@/components/ui';
import { selectMe, selectTimeZone, selectWorkloads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { sizes } from '@/theme';

import { ColleagueSheet } from './ColleagueSheet';
import { FixRow } from './FixRow';
import { useRoomAfter } from './useRoomAfter';

const MOST_HAND_OVERS = 2;

type Picker = 'colleague' | 'due' | 'estimate' | 'question';

export function WaysOut({ task, onApplied }: { task: Task; onApplied?: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const editTask = useEditTask();
  const roomAfter = useRoomAfter();
  const me = useAppSelector(selectMe);
  const timeZone = useAppSelector(selectTimeZone);
  const workloads = useAppSelector(selectWorkloads);
  // Tied to its task, so that it closes if a review moves on beneath it.
  const [opened, setOpened] = useState<{ sheet: Picker; taskId: string }>();
  const assignee = workloads.get(task.assigneeId);
  if (!assignee) return null;

  const isLate = assignee.risks.get(task.id)?.level === 'overdue';
  const handOvers = handOverFixes(task, workloads).slice(0, MOST_HAND_OVERS);
  const move = firstFittingMove(task, assignee, timeZone);
  const cut = fittingEstimate(task, assignee);
  const completion = isLate && previewEdit(task, { status: 'done' }, assignee);

  const openSheet = opened?.taskId === task.id && opened.sheet;
  const open = (sheet: Picker): void => setOpened({ sheet, taskId: task.id });
  const close = (): void => setOpened(undefined);
  const apply = (changes: TaskChanges): void => {
    editTask(task, changes);
    onApplied?.();
  };
  const pencil = (sheet: Picker, label: string): ReactNode => (
    <IconButton icon={IconPencil} label={label} onPress={() => open(sheet)} />
  );
  const calendar = <Glyph icon={IconCalendar} color="textMuted" />;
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
              trailing={
                place === handOvers.length - 1 &&
                pencil('colleague', t('timeline.fixes.chooseColleague'))
              }
              onPress={() => apply(fix.changes)}
            />
          );
        })}
        {move?.changes.due ? (
          <FixRow
            leading={calendar}
            label={t('timeline.fixes.move', {
              day: format.day(move.changes.due.day, 'withWeekday'),
            })}
            fix={move}
            remark={t('timeline.fixes.firstFit')}
            trailing={pencil('due', t('timeline.fixes.chooseDate'))}
            onPress={() => apply(move.changes)}
          />
        ) : (
          <FixRow
            leading={calendar}
            label={t('timeline.fixes.chooseDate')}
            onPress={() => open('due')}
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
            trailing={pencil('estimate', t('timeline.fixes.estimate'))}
            onPress={() => apply(cut.changes)}
          />
        ) : (
          !isLate && (
            <FixRow
              leading={clock}
              label={t('timeline.fixes.estimate')}
              remark={
                task.estimateMinutes === null
                  ? t('taskFields.noEstimate')
                  : t('timeline.fixes.estimateNow', { time: format.duration(task.estimateMinutes) })
              }
              onPress={() => open('estimate')}
            />
          )
        )}
        {handOvers.length === 0 && workloads.size > 1 && (
          <FixRow
            leading={<Glyph icon={IconUser} color="textMuted" />}
            label={t('timeline.fixes.chooseColleague')}
            onPress={() => open('colleague')}
          />
        )}
        {task.assigneeId !== me.userId && (
          <FixRow
            leading={<Glyph icon={IconMessageQuestion} color="textMuted" />}
            label={t('timeline.fixes.ask', { name: nameOf(task.assigneeId) })}
            remark={t('timeline.fixes.askHint')}
            onPress={() => open('question')}
          />
        )}
      </Group>
      {openSheet === 'colleague' && (
        <ColleagueSheet
          task={task}
          assignee={assignee}
          workloads={workloads}
          onSelect={(assigneeId) => apply({ assigneeId })}
          onClose={close}
        />
      )}
      {(openSheet === 'due' || openSheet === 'estimate') && (
        <TaskFieldSheet field={openSheet} values={task} onChange={apply} onClose={close} />
      )}
      {openSheet === 'question' && <RequestInputSheet task={task} onClose={close} />}
    </>
  );
}
