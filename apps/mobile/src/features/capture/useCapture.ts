import {
  LIMITS,
  listOf,
  type Sentence,
  sentencesIn,
  type TaskDraft,
  toInstant,
} from '@baton/domain';
import { useRef } from 'react';

import { useMemberName } from '@/components/task';
import { useFeedbackActions } from '@/components/ui';
import {
  api,
  newId,
  queueWrite,
  selectCompany,
  selectCompanyId,
  selectIsExpired,
  selectIsOnline,
  selectIsRefusedAsExpired,
  selectLanguage,
  selectMe,
  selectTimeZone,
  selectUser,
  sentenceDraftName,
  taskDraftName,
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useDraft,
} from '@/data';
import { useT } from '@/i18n';

import { deliveryOf } from './deliveryOf';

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
  /** Of a pasted list, the lines after the one that the draft is made from. */
  linesLeft: number;
  isExpired: boolean;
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
  const store = useAppStore();
  const companyId = useAppSelector((state) => selectCompany(state).id);
  const myId = useAppSelector((state) => selectMe(state).userId);
  const language = useAppSelector(selectLanguage);
  const timeZone = useAppSelector(selectTimeZone);
  const isOnline = useAppSelector(selectIsOnline);
  const isExpired = useAppSelector(
    (state) => selectIsExpired(state) || selectIsRefusedAsExpired(state),
  );
  const [text, setText] = useDraft(sentenceDraftName(companyId));
  const [storedDraft, storeDraft] = useDraft(taskDraftName(companyId));
  const draft = storedDraft ? (JSON.parse(storedDraft) as TaskDraft) : null;
  const setDraft = (next: TaskDraft | null): void => storeDraft(next ? JSON.stringify(next) : '');
  const [parse, { isLoading: isParsing }] = useParseSentenceMutation();
  const isUndoOffered = useRef(false);
  const sentences = sentencesIn(text);
  const [typed = '', ...rest] = sentences;
  const isTooLong = sentences.some(({ length }) => length > LIMITS.sentence);

  function editText(next: string): void {
    // Undoing the discard would now overwrite the new sentence.
    if (isUndoOffered.current) dismissToast();
    isUndoOffered.current = false;
    setText(next);
  }

  function moveOn(): void {
    setText(listOf(rest));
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
    const state = store.getState();
    // The outbox is now somebody else's, or another company's. The sentence waits in its field.
    if (selectUser(state)?.id !== myId || selectCompanyId(state) !== companyId) return;
    if (parsed) return setDraft(parsed);
    const captures = sentences.map((line) => ({ ...sentence, text: line, id: dispatch(newId()) }));
    dispatch(
      queueWrite(...captures.map((capture) => ({ type: 'task.capture' as const, capture }))),
    );
    setText('');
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
    moveOn();
    const message =
      task.assigneeId === myId
        ? t('capture.created')
        : t('capture.createdFor', { name: nameOf(task.assigneeId) });
    // A refusal is told by the banner, which stays.
    void deliveryOf(store, task.id).then((delivery) => {
      if (delivery === 'stored') toast({ message, tone: 'success' });
      if (delivery === 'heldUp') toast({ message: t('capture.savedUnsent') });
    });
  }

  function discard(): void {
    const restore = (): void => {
      setText(text);
      setDraft(draft);
    };
    moveOn();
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
    linesLeft: rest.length,
    isExpired,
    isBlocked: isExpired && typed !== '',
    send,
    create,
    discard,
  };
}
