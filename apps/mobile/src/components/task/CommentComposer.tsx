import { LIMITS } from '@baton/domain';
import { type ReactNode } from 'react';

import { newId, queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';

import { Composer } from './Composer';

interface Props {
  taskId: string;
  onAdded?: () => void;
}

export function CommentComposer({ taskId, onAdded }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const add = (body: string): void => {
    dispatch(queueWrite({ type: 'comment.add', taskId, comment: { id: dispatch(newId()), body } }));
    onAdded?.();
  };
  return (
    <Composer
      draftKey={`comment/${taskId}`}
      label={t('task.comments.add')}
      sendLabel={t('task.comments.send')}
      maxLength={LIMITS.comment}
      onSend={add}
    />
  );
}
