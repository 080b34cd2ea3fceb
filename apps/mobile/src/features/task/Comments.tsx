import { type ReactNode } from 'react';

import { CommentComposer, useMemberName } from '@/components/task';
import { Group, Text } from '@/components/ui';
import { selectComments, selectNow, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { LinkedText } from './LinkedText';
import { oldestOnTask } from './oldestOnTask';
import { Passage } from './Passage';
import { useEarlierComments } from './taskApi';

export function Comments({ taskId }: { taskId: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const now = useAppSelector(selectNow);
  const comments = oldestOnTask(useAppSelector(selectComments), taskId);
  const { isUnavailable } = useEarlierComments(taskId);

  return (
    <Group
      caption={t('task.comments.heading')}
      footer={isUnavailable ? t('task.comments.earlierUnavailable') : undefined}
    >
      {comments.map(({ id, authorId, createdAt, body }) => (
        <Passage key={id}>
          <Text variant="detail" color="textMuted">
            {t('task.comments.byline', {
              name: nameOf(authorId),
              when: format.ago(createdAt, now),
            })}
          </Text>
          <LinkedText text={body} />
        </Passage>
      ))}
      <Passage>
        <CommentComposer taskId={taskId} />
      </Passage>
    </Group>
  );
}
