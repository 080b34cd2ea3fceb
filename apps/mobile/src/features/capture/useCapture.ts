import { LIMITS, type Sentence, type TaskDraft, toInstant } from '@baton/domain';
import { useRef } from 'react';

import { useMemberName } from '@/components/task';
import { useFeedbackActions } from '@/components/ui';
import {
  api,
  newId,
  queueWrite,
  selectCompany,
  selectIsExpired,
  selectIsOnline,
  selectLanguage,
  selectMe,
  selectTimeZone,
  useAppDispatch,
  useAppSelector,
  useDraft,
} from '@/data';
import { useT } from '@/i18n';

const { useParseSentenceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    parseSentence: build.mutation<TaskDraft, Sentence>({
      query: (data) => ({ method: 'POST', url: '/tasks/parse', data }),
    }),
  }),
});

export interface CaptureFlow {
  text: string;
  setText: (text: string) => void;
  draft: TaskDraft | null;
  editDraft: (changes: Partial<TaskDraft>) => void;
  isParsing: boolean;
  isTooLong: boolean;
  /** The person has tried to add a task while the subscription is expired. */
  isBlocked: boolean;
  send: () => Promise<void>;
  create: () => void;
  discard: () => void;
}

export function isComplete(draft: TaskDraft): draft is TaskDraft & { assigneeId: string } {
  return draft.assigneeId !== null && draft.title.trim() !== '';
}

/** From sentence to draft to task. Sentence and draft stay on disk until the outbox holds the task. */
export function useCapture(): CaptureFlow {
  const t = useT();
  const { toast, dismissToast } = useFeedbackActions();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const companyId = useAppSelector((state) => selectCompany(state).id);
  const myId = useAppSelector((state) => selectMe(state).userId);
  const language = useAppSelector(selectLanguage);
  const timeZone = useAppSelector(selectTimeZone);
  const isOnline = useAppSelector(selectIsOnline);
  const isExpired = useAppSelector(selectIsExpired);
  const [text, setText] = useDraft(`capture/${companyId}`);
  const [storedDraft, storeDraft] = useDraft(`captureDraft/${companyId}`);
  const draft = storedDraft ? (JSON.parse(storedDraft) as TaskDraft) : null;
  const setDraft = (next: TaskDraft | null): void => storeDraft(next ? JSON.stringify(next) : '');
  const [parse, { isLoading: isParsing }] = useParseSentenceMutation();
  const isUndoOffered = useRef(false);
  const typed = text.trim();
  const isTooLong = typed.length > LIMITS.sentence;

  function editText(next: string): void {
    // Undoing the discard would now overwrite the new sentence.
    if (isUndoOffered.current) dismissToast();
    isUndoOffered.current = false;
    setText(next);
  }

  function clear(): void {
    setText('');
    setDraft(null);
  }

  async function send(): Promise<void> {
    if (!typed || isTooLong || isParsing || isExpired) return;
    const sentence = {
      companyId,
      text: typed,
      language,
      timeZone,
      capturedAt: toInstant(Date.now()),
    };
    const parsed = isOnline ? (await parse(sentence)).data : undefined;
    if (parsed) return setDraft(parsed);
    dispatch(queueWrite({ type: 'task.capture', capture: { ...sentence, id: dispatch(newId()) } }));
    clear();
    toast({ message: t('capture.savedUnparsed'), detail: t('capture.parsedLater') });
  }

  function create(): void {
    if (!draft || !isComplete(draft) || isExpired) return;
    const { assigneeCandidates, ...fields } = draft;
    const task = {
      ...fields,
      title: draft.title.trim(),
      id: dispatch(newId()),
      companyId,
      rawInput: typed,
    };
    dispatch(queueWrite({ type: 'task.create', task }));
    clear();
    const message =
      task.assigneeId === myId
        ? t('capture.created')
        : t('capture.createdFor', { name: nameOf(task.assigneeId) });
    toast({ message, tone: 'success' });
  }

  function discard(): void {
    const restore = (): void => {
      setText(text);
      setDraft(draft);
    };
    clear();
    isUndoOffered.current = true;
    toast({
      message: t('capture.discarded'),
      action: { label: t('common.undo'), onPress: restore },
    });
  }

  const editDraft = (changes: Partial<TaskDraft>): void =>
    setDraft(draft && { ...draft, ...changes });

  return {
    text,
    setText: editText,
    draft,
    editDraft,
    isParsing,
    isTooLong,
    isBlocked: isExpired && typed !== '',
    send,
    create,
    discard,
  };
}
