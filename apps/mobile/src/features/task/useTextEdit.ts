import { type Task, taskChangesSchema } from '@baton/domain';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import {
  keepReplacedText,
  queueWrite,
  selectDraft,
  selectTasks,
  updatedElsewhere,
  useAppStore,
  useDraft,
} from '@/data';

export interface TextEdit {
  text: string;
  isChanged: boolean;
  isValid: boolean;
  /** Too long to save, or left over from a visit that ended abruptly. */
  isHeldBack: boolean;
  change: (text: string) => void;
  save: () => void;
}

/** A browser's Back removes a screen with no `beforeRemove`, and its reload hides the app first. */
function useOnLeaving(callback: () => void): void {
  const navigation = useNavigation();
  const onLeaving = useEffectEvent(callback);
  useEffect(() => {
    const stopListening = navigation.addListener('blur', () => onLeaving());
    const hiding = AppState.addEventListener(
      'change',
      (state) => state === 'active' || onLeaving(),
    );
    return () => {
      stopListening();
      hiding.remove();
      onLeaving();
    };
  }, [navigation]);
}

/** Each key goes to a draft on disk, which is saved on leaving the field, the screen or the app. */
export function useTextEdit(task: Task, field: 'title' | 'notes'): TextEdit {
  const store = useAppStore();
  const key = `${field}/${task.id}`;
  // Stored as JSON, so that an emptied field differs from having no draft.
  const [draft, setDraft] = useDraft(key);
  const [original, setOriginal] = useDraft(`${key}/original`);
  const [leftOver] = useState(draft);
  const text = draft ? (JSON.parse(draft) as string) : task[field];
  const { data: changes } = taskChangesSchema.safeParse({ [field]: text });
  const isTooLong = !changes && text.trim() !== '';

  const change = (typed: string): void => {
    if (!draft) setOriginal(JSON.stringify(task[field]));
    setDraft(JSON.stringify(typed));
  };

  const save = (): void => {
    // One departure calls this several times with no render between, so the store is asked.
    const state = store.getState();
    const current = selectTasks(state).get(task.id);
    if (isTooLong || !selectDraft(state, key) || !current) return;
    const before = original ? (JSON.parse(original) as string) : current[field];
    // An emptied title is put back, and text left as it was found overwrites nobody's change.
    if (changes && changes[field] !== before && changes[field] !== current[field]) {
      store.dispatch(queueWrite({ type: 'task.edit', taskId: task.id, changes }));
      // Parsing a captured sentence also changes the text, but is nobody's edit.
      if (current[field] !== before && current.updatedBy)
        store.dispatch(
          current[field] ? keepReplacedText(current, field) : updatedElsewhere(current.title),
        );
    }
    setDraft('');
    setOriginal('');
  };
  useOnLeaving(save);

  return {
    text,
    isChanged: draft !== '',
    isValid: changes !== undefined,
    isHeldBack: isTooLong || (draft !== '' && draft === leftOver),
    change,
    save,
  };
}
