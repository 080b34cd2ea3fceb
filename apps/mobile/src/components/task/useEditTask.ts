import { replacedValues, type Task, type TaskChanges } from '@baton/domain';

import { useToast } from '@/components/ui';
import { queueWrite, useAppStore, type Write } from '@/data';
import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';

import { selectUnsettlingWrites } from './unsettlingWrites';
import { useDueText } from './useDueLabel';
import { useMemberName } from './useMemberName';

/** Saves an edit and offers Undo. `message` replaces the toast's usual wording. */
export function useEditTask(): (task: Task, changes: TaskChanges, message?: string) => void {
  const t = useT();
  const toast = useToast();
  const { dispatch, getState } = useAppStore();
  const nameOf = useMemberName();
  const dueText = useDueText();

  const describe = ({ status, assigneeId, due }: TaskChanges): string => {
    if (status === 'done') return t('taskFields.edited.done');
    if (assigneeId) return t('taskFields.edited.assigned', { name: nameOf(assigneeId) });
    return due ? t('taskFields.edited.moved', { due: dueText(due) }) : t('taskFields.edited.other');
  };

  return (task, changes, message) => {
    const save = (values: TaskChanges, following: Write[] = []): void => {
      dispatch(queueWrite({ type: 'task.edit', taskId: task.id, changes: values }, ...following));
    };
    const replaced = replacedValues(task, changes);
    if (Object.keys(replaced).length === 0) {
      // Confirming the present assignee changes no field, but does settle a "choose".
      if (changes.assigneeId && task.assigneeCandidates.length > 0) save(changes);
      return;
    }
    const unsettling = replaced.status ? selectUnsettlingWrites(getState(), task.id) : [];
    save(changes);
    haptics[changes.status === 'done' ? 'success' : 'tap']();
    toast({
      message: message ?? describe(changes),
      detail: task.title,
      action: { label: t('common.undo'), onPress: () => save(replaced, unsettling) },
    });
  };
}
