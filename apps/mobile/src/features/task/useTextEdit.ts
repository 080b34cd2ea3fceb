import { type Task, taskChangesSchema } from '@baton/domain';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { queueWrite, useAppDispatch, useDraft } from '@/data';

interface TextEdit {
  text: string;
  isChanged: boolean;
  isValid: boolean;
  change: (text: string) => void;
  save: () => void;
}

/** Each key goes to a draft on disk, which is saved on leaving the field or the screen. */
export function useTextEdit(task: Task, field: 'title' | 'notes'): TextEdit {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // Stored as JSON, so that an emptied field differs from having no draft.
  const [draft, setDraft] = useDraft(`${field}/${task.id}`);
  const text = draft ? (JSON.parse(draft) as string) : task[field];
  const { data: changes } = taskChangesSchema.safeParse({ [field]: text });

  const save = (): void => {
    // Text that is too long stays a draft until it is shortened. An emptied title is put back.
    if (!draft || (!changes && text.trim())) return;
    if (changes && changes[field] !== task[field])
      dispatch(queueWrite({ type: 'task.edit', taskId: task.id, changes }));
    setDraft('');
  };
  useEffect(() => navigation.addListener('beforeRemove', save));

  return {
    text,
    isChanged: draft !== '',
    isValid: changes !== undefined,
    change: (typed) => setDraft(JSON.stringify(typed)),
    save,
  };
}
