import { type Day, type Due, dueMovedTo, type Task } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { useDayShortcuts } from '@/components/task';
import { DateField, Group, ListRow, Sheet, useToast } from '@/components/ui';
import {
  queueWrite,
  selectTimeZone,
  selectToday,
  useAppDispatch,
  useAppSelector,
  type Write,
} from '@/data';
import { useFormat, useT } from '@/i18n';
import { haptics } from '@/native/haptics';

import { selectOverdue } from './selectors';

/** Moves every late task in Start now to one day. Each keeps its own time. */
export function MoveOverdueSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const overdue = useAppSelector(selectOverdue);
  const [picked, setPicked] = useState(today);

  const setDeadlines = (dueOf: (task: Task) => Due | null): void => {
    const edits = overdue.map((task): Write => ({
      type: 'task.edit',
      taskId: task.id,
      changes: { due: dueOf(task) },
    }));
    dispatch(queueWrite(...edits));
  };
  const moveTo = (day: Day): void => {
    onClose();
    setDeadlines((task) => dueMovedTo(task, day, timeZone));
    haptics.tap();
    toast({
      message: t('today.actions.moved', {
        count: overdue.length,
        day: format.day(day, 'withWeekday'),
      }),
      action: { label: t('common.undo'), onPress: () => setDeadlines(({ due }) => due) },
    });
  };
  const shortcuts = useDayShortcuts();
  return (
    <Sheet
      title={t('today.actions.moveOverdue')}
      onClose={onClose}
      submit={{ label: t('common.save'), onPress: () => moveTo(picked) }}
    >
      <Group>
        {shortcuts.map(({ label, day }) => (
          <ListRow
            key={label}
            label={label}
            value={format.day(day, 'withWeekday')}
            onPress={() => moveTo(day)}
          />
        ))}
        <DateField label={t('today.actions.pickDate')} value={picked} onChange={setPicked} />
      </Group>
    </Sheet>
  );
}
