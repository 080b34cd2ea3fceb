import { LIMITS } from '@baton/domain';
import { type ReactNode } from 'react';

import { Composer } from '@/components/task';
import { Card, Text, useToast } from '@/components/ui';
import { newId, queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';

/** What is left to someone who may not edit the task. */
export function CommentBox({ taskId }: { taskId: string }): ReactNode {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const send = (body: string): void => {
    dispatch(queueWrite({ type: 'comment.add', taskId, comment: { id: dispatch(newId()), body } }));
    toast({ message: t('timeline.fixes.commented') });
  };
  return (
    <Card>
      <Text variant="detail" color="textMuted">
        {t('timeline.fixes.readOnly')}
      </Text>
      <Composer
        draftKey={`comment/${taskId}`}
        label={t('task.comments.add')}
        sendLabel={t('task.comments.send')}
        maxLength={LIMITS.comment}
        onSend={send}
      />
    </Card>
  );
}
