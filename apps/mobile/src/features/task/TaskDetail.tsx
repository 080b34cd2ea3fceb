import { isFlagged, mayEditTask, type Task } from '@baton/domain';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconLock from '@tabler/icons-react-native/IconLock';
import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';

import { goBack } from '@/components/layout';
import { useMemberName } from '@/components/task';
import { Button, Notice, Text, useConfirm, useToast } from '@/components/ui';
import {
  queueWrite,
  selectMe,
  selectRiskOf,
  selectUnsentTaskIds,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useFormat, useT } from '@/i18n';

import { Attachments } from './Attachments';
import { Comments } from './Comments';
import { InputRequests } from './InputRequests';
import { RiskNotice } from './RiskNotice';
import { TaskProperties } from './TaskProperties';
import { TaskTexts } from './TaskTexts';
import { TimeTracking } from './TimeTracking';

function useMarkSeen({ id, assigneeId, seenAt }: Task): void {
  const dispatch = useAppDispatch();
  const isUnseen = useAppSelector(selectMe).userId === assigneeId && !seenAt;
  // Once per visit: a refused write makes the task unseen again, and must not be repeated for ever.
  const isMarked = useRef(false);
  useEffect(() => {
    if (!isUnseen || isMarked.current) return;
    isMarked.current = true;
    dispatch(queueWrite({ type: 'task.see', taskId: id }));
  }, [isUnseen, dispatch, id]);
}

export function TaskDetail({ task }: { task: Task }): ReactNode {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const canEdit = mayEditTask(useAppSelector(selectMe), task);
  const isUnsent = useAppSelector((state) => selectUnsentTaskIds(state).has(task.id));
  const risk = useAppSelector((state) => selectRiskOf(state, task));
  useMarkSeen(task);
  // What lies below a phone's first screen is drawn just after it.
  const isWhole = useDeferredValue(true, false);

  const remove = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('task.deleteTitle'),
      message: t('task.deleteMessage', { title: task.title }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    dispatch(queueWrite({ type: 'task.delete', taskId: task.id }));
    toast({ message: t('task.deleted'), detail: task.title });
    goBack();
  };

  return (
    <>
      {!canEdit && <Notice icon={IconLock} message={t('task.readOnly')} />}
      {task.unparsed && <Notice icon={IconCloudOff} tone="warning" message={t('task.unparsed')} />}
      {risk && isFlagged(risk) && <RiskNotice task={task} risk={risk} />}
      <TaskTexts task={task} canEdit={canEdit} />
      <TaskProperties task={task} canEdit={canEdit} />
      {isWhole && (
        <>
          <InputRequests task={task} canEdit={canEdit} />
          <Attachments task={task} canEdit={canEdit} />
          <TimeTracking task={task} />
          <Comments taskId={task.id} />
          {canEdit && (
            <Button label={t('task.delete')} variant="danger" onPress={() => void remove()} />
          )}
          <Text variant="detail" color="textMuted" centered>
            {t('task.created', { name: nameOf(task.creatorId), date: format.date(task.createdAt) })}
            {isUnsent && ` · ${t('common.notSentYet')}`}
          </Text>
        </>
      )}
    </>
  );
}
