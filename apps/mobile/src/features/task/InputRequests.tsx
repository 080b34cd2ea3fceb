import {
  type InputRequest,
  isUnsettledAnswerFor,
  LIMITS,
  mayWithdrawRequest,
  type Task,
} from '@baton/domain';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import { type ReactNode, useState } from 'react';

import { Composer, RequestInputSheet, useMemberName } from '@/components/task';
import { Button, Group, ListRow, Text, useConfirm } from '@/components/ui';
import {
  queueWrite,
  selectInputRequests,
  selectMe,
  selectNow,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useFormat, useT } from '@/i18n';

import { oldestOnTask } from './oldestOnTask';
import { Passage } from './Passage';

export function InputRequests({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const t = useT();
  const requests = oldestOnTask(useAppSelector(selectInputRequests), task.id);
  const [isAsking, setIsAsking] = useState(false);
  if (!canEdit && requests.length === 0) return null;
  return (
    <>
      <Group caption={t('task.input.heading')}>
        {requests.map((request) => (
          <Exchange key={request.id} task={task} request={request} />
        ))}
        {canEdit && (
          <ListRow
            icon={IconMessageQuestion}
            label={t('taskFields.requestInputFrom')}
            onPress={() => setIsAsking(true)}
          />
        )}
      </Group>
      {isAsking && <RequestInputSheet task={task} onClose={() => setIsAsking(false)} />}
    </>
  );
}

function Exchange({ task, request }: { task: Task; request: InputRequest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const me = useAppSelector(selectMe);
  const { id: requestId, taskId, fromUserId, toUserId, question } = request;
  const isOpen = request.status === 'open';

  const withdraw = async (): Promise<void> => {
    const asked = {
      title: t('task.input.withdrawTitle'),
      message: question,
      confirmLabel: t('task.input.withdraw'),
      destructive: true,
    };
    if (await confirm(asked)) dispatch(queueWrite({ type: 'request.withdraw', requestId }));
  };
  return (
    <Passage>
      <Text variant="detail" color="textMuted">
        {t('task.input.asked', {
          from: nameOf(fromUserId),
          to: nameOf(toUserId),
          when: format.ago(request.createdAt, now),
        })}
      </Text>
      <Text selectable>{question}</Text>
      {!isOpen && (
        <>
          <Text variant="detail" color="success">
            {t('task.input.answered', { name: nameOf(toUserId) })}
          </Text>
          <Text selectable>{request.answer}</Text>
        </>
      )}
      {isOpen && toUserId === me.userId && (
        <Composer
          draftKey={`answer/${requestId}`}
          label={t('task.input.answer')}
          sendLabel={t('task.input.sendAnswer')}
          maxLength={LIMITS.answer}
          onSend={(answer) => dispatch(queueWrite({ type: 'request.answer', requestId, answer }))}
        />
      )}
      {isOpen && mayWithdrawRequest(me, task, request) && (
        <Button
          label={t('task.input.withdraw')}
          variant="secondary"
          compact
          onPress={() => void withdraw()}
        />
      )}
      {isUnsettledAnswerFor(request, me.userId) && (
        <Button
          label={t('task.input.continue')}
          compact
          onPress={() => dispatch(queueWrite({ type: 'task.continue', taskId }))}
        />
      )}
    </Passage>
  );
}
