import { type ReactNode } from 'react';

import { CommentComposer } from '@/components/task';
import { Card, Text, useToast } from '@/components/ui';
import { useT } from '@/i18n';

/** What is left to someone who may not edit the task. */
export function CommentBox({ taskId }: { taskId: string }): ReactNode {
  const t = useT();
  const toast = useToast();
  return (
    <Card>
      <Text variant="detail" color="textMuted">
        {t('timeline.fixes.readOnly')}
      </Text>
      <CommentComposer
        taskId={taskId}
        onAdded={() => toast({ message: t('timeline.fixes.commented') })}
      />
    </Card>
  );
}
