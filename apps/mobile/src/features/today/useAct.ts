import { awaitedUserId, type InputRequest, type Task } from '@baton/domain';

import { selectUnsettlingWrites, useEditTask, useMemberName } from '@/components/task';
import { useToast } from '@/components/ui';
import { newId, queueWrite, useAppStore, type Write } from '@/data';
import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';

import { type OpenSheet } from './ActionSheets';
import { type Act } from './rowActions';

/** Carries out whatever a row offers. One serves the whole list, so that rows stay light. */
export function useAct(openSheet: (sheet: OpenSheet) => void): Act {
  const t = useT();
  const toast = useToast();
  const edit = useEditTask();
  const nameOf = useMemberName();
  const { dispatch, getState } = useAppStore();

  const save = (write: Write, task: Task, message: string, undoing?: Write[]): void => {
    dispatch(queueWrite(write));
    haptics.tap();
    const action = undoing && {
      label: t('common.undo'),
      onPress: () => dispatch(queueWrite(...undoing)),
    };
    toast({ message, detail: task.title, action });
  };

  const settle = (task: Task): void => {
    const undoing = selectUnsettlingWrites(getState(), task.id);
    save({ type: 'task.continue', taskId: task.id }, task, t('today.actions.continued'), undoing);
  };

  const withdraw = (task: Task, { id, toUserId, question }: InputRequest): void => {
    const request = { id: dispatch(newId()), toUserId, question };
    save({ type: 'request.withdraw', requestId: id }, task, t('today.actions.withdrawn'), [
      { type: 'request.ask', taskId: task.id, request },
    ]);
  };

  return (action, entry) => {
    const { task, request } = entry;
    switch (action) {
      case 'complete':
        return edit(task, { status: 'done' });
      case 'reopen':
        return edit(task, { status: 'open' }, t('today.actions.reopened'));
      case 'start':
        return edit(task, { status: 'in_progress' }, t('today.actions.started'));
      case 'cancel':
        return edit(task, { status: 'cancelled' }, t('today.actions.cancelled'));
      case 'continue':
        return settle(task);
      case 'withdraw':
        return request && withdraw(task, request);
      case 'remind': {
        // No Undo: the alert is all that a reminder does, and it has sounded by then.
        const userId = awaitedUserId(entry);
        const message = t('today.actions.reminded', { name: nameOf(userId) });
        return save({ type: 'task.remind', taskId: task.id, userId }, task, message);
      }
      default:
        return openSheet({ name: action, taskId: task.id, requestId: request?.id });
    }
  };
}
