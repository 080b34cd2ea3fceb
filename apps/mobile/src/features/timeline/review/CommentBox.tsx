import { LIMITS } from '@baton/domain';
import { type ReactNode } from 'react';

import { Button, Notice, TextField, useToast } from '@/components/ui';
import { newId, queueWrite, useAppDispatch, useDraft } from '@/data';
import { useT } from '@/i18n';

/** What is left to someone who may not edit the task. */
export function CommentBox({ taskId }: { taskId: string }): ReactNode {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [text, setText] = useDraft(`comment/${taskId}`);
  const body = text.trim();
  const send = (): void => {
    dispatch(queueWrite({ type: 'comment.add', taskId, comment: { id: dispatch(newId()), body } }));
    setText('');
    toast({ message: t('timeline.fixes.commented') });
  };
  return (
    <>
      <Notice message={t('timeline.fixes.readOnly')} />
      <TextField
        label={t('timeline.fixes.comment')}
        multiline
        maxLength={LIMITS.comment}
        value={text}
        onChangeText={setText}
      />
      <Button label={t('common.send')} variant="secondary" disabled={!body} onPress={send} />
    </>
  );
}
