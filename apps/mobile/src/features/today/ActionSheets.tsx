import { type Member } from '@baton/domain';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { type ReactNode } from 'react';

import { AssigneeSheet, DueSheet, RequestInputSheet, useEditTask } from '@/components/task';
import { ChoiceSheet } from '@/components/ui';
import { selectTasks, selectWeekLoads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { MoveOverdueSheet } from './MoveOverdueSheet';

type TaskSheet = { name: 'menu' | 'postpone' | 'delegate' | 'ask'; taskId: string };
export type OpenSheet = TaskSheet | { name: 'moveOverdue' };

interface Props<Sheet> {
  sheet: Sheet;
  onSheet: (sheet: OpenSheet | null) => void;
}

/** Lives outside the list, so that a row moving or scrolling away does not close its sheet. */
export function ActionSheets({ sheet, onSheet }: Props<OpenSheet>): ReactNode {
  if (sheet.name === 'moveOverdue') return <MoveOverdueSheet onClose={() => onSheet(null)} />;
  return <TaskSheets sheet={sheet} onSheet={onSheet} />;
}

function TaskSheets({ sheet: { name, taskId }, onSheet }: Props<TaskSheet>): ReactNode {
  const t = useT();
  const format = useFormat();
  const edit = useEditTask();
  const task = useAppSelector((state) => selectTasks(state).get(taskId));
  const loads = useAppSelector(selectWeekLoads);
  if (!task) return null;

  const close = (): void => onSheet(null);
  const loadOf = ({ userId }: Member): string | undefined => {
    const week = loads.get(userId);
    return (
      week &&
      t('today.actions.load', {
        load: format.duration(week.loadMinutes),
        capacity: format.duration(week.capacityMinutes),
      })
    );
  };
  switch (name) {
    case 'menu':
      return (
        <ChoiceSheet<TaskSheet['name'] | 'complete'>
          title={task.title}
          options={[
            { value: 'complete', label: t('today.actions.complete'), icon: IconCheck },
            { value: 'postpone', label: t('today.actions.postpone'), icon: IconCalendar },
            { value: 'delegate', label: t('today.actions.delegate'), icon: IconUserShare },
            { value: 'ask', label: t('taskFields.requestInput'), icon: IconMessageQuestion },
          ]}
          onSelect={(choice) =>
            choice === 'complete'
              ? edit(task, { status: 'done' })
              : onSheet({ name: choice, taskId })
          }
          onClose={close}
        />
      );
    case 'postpone':
      return <DueSheet value={task.due} onSelect={(due) => edit(task, { due })} onClose={close} />;
    case 'delegate':
      return (
        <AssigneeSheet
          title={t('today.actions.delegate')}
          except={task.assigneeId}
          subtitleOf={loadOf}
          onSelect={(assigneeId) => edit(task, { assigneeId })}
          onClose={close}
        />
      );
    case 'ask':
      return <RequestInputSheet task={task} onClose={close} />;
  }
}
