import { LIMITS, newInputRequestSchema, type Task } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { Button, Group, ListRow, Notice, Sheet, TextField, useToast } from '@/components/ui';
import {
  newId,
  queueWrite,
  selectMe,
  selectMembers,
  useAppDispatch,
  useAppSelector,
  useDraft,
} from '@/data';
import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';

import { AssigneeSheet } from './AssigneeSheet';

interface Props {
  task: Task;
  onClose: () => void;
}

export function RequestInputSheet({ task, onClose }: Props): ReactNode {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const members = useAppSelector(selectMembers);
  const [question, setQuestion] = useDraft(`question/${task.id}`);
  const [toUserId, setToUserId] = useState(
    [task.assigneeId, task.creatorId].find((userId) => userId !== me.userId),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const addressee = members.get(toUserId ?? '');

  const ask = (): void => {
    if (!addressee) return;
    const request = {
      id: dispatch(newId()),
      toUserId: addressee.userId,
      question: question.trim(),
    };
    dispatch(queueWrite({ type: 'request.ask', taskId: task.id, request }));
    setQuestion('');
    onClose();
    haptics.tap();
    const undo = (): void => {
      dispatch(queueWrite({ type: 'request.withdraw', requestId: request.id }));
      setQuestion(request.question);
    };
    toast({
      message: t('taskFields.asked', { name: addressee.displayName }),
      detail: task.title,
      action: { label: t('common.undo'), onPress: undo },
    });
  };
  return (
    <Sheet title={t('taskFields.requestInput')} subtitle={task.title} onClose={onClose}>
      {members.size < 2 ? (
        <Notice message={t('taskFields.nobodyToAsk')} />
      ) : (
        <>
          <Group>
            <ListRow
              label={t('taskFields.requestInputFrom')}
              value={addressee?.displayName ?? t('taskFields.choosePerson')}
              onPress={() => setIsChoosing(true)}
            />
          </Group>
          <TextField
            label={t('taskFields.question')}
            multiline
            limit={LIMITS.question}
            value={question}
            onChangeText={setQuestion}
          />
          <Button
            label={t('common.send')}
            disabled={
              !addressee || !newInputRequestSchema.shape.question.safeParse(question).success
            }
            onPress={ask}
          />
        </>
      )}
      {isChoosing && (
        <AssigneeSheet
          title={t('taskFields.requestInputFrom')}
          except={me.userId}
          value={toUserId ?? null}
          onSelect={setToUserId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Sheet>
  );
}
