import {
  awaitedUserId,
  type InputRequest,
  isUnsettledAnswerFor,
  mayRemindAgain,
  MINUTE_MS,
  type Task,
} from '@baton/domain';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { type ReactNode } from 'react';

import { useMemberName } from '@/components/task';
import { Chip, useToast } from '@/components/ui';
import {
  queueWrite,
  selectMe,
  selectNow,
  selectRunningEntry,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useFormat, useT } from '@/i18n';

import { type SectionName } from '../listItems';

interface Props {
  section: SectionName;
  task: Task;
  request: InputRequest | undefined;
}

/** The one pill at a row's end: Continue, the running timer or Remind. */
export function RowChip({ section, task, request }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const me = useAppSelector(selectMe);
  const running = useAppSelector(selectRunningEntry);
  const userId = awaitedUserId({ task, request });
  const taskId = task.id;

  const remind = (): void => {
    dispatch(queueWrite({ type: 'task.remind', taskId, userId }));
    toast({ message: t('today.actions.reminded', { name: nameOf(userId) }), detail: task.title });
  };

  if (request && isUnsettledAnswerFor(request, me.userId)) {
    return (
      <Chip
        label={t('task.input.continue')}
        onPress={() => dispatch(queueWrite({ type: 'task.continue', taskId }))}
      />
    );
  }
  if (running?.taskId === taskId) {
    const minutes = Math.max(0, now - Date.parse(running.startedAt)) / MINUTE_MS;
    return <Chip selected icon={IconPlayerPlay} label={format.duration(minutes)} />;
  }
  const mayRemind = section === 'waitingFor' && userId !== me.userId && mayRemindAgain(task, now);
  return mayRemind && <Chip label={t('today.actions.remind')} onPress={remind} />;
}
