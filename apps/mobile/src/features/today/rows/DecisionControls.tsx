import { type InputRequest, LIMITS, type Task } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Composer, useMemberName } from '@/components/task';
import { Chip, Text, useToast } from '@/components/ui';
import { queueWrite, useAppDispatch, useDraft } from '@/data';
import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';
import { spacing } from '@/theme';

import { type RowAction } from '../rowActions';
import { ROW_INDENT } from './metrics';

interface Props {
  task: Task;
  /** Without a question, it is the task's status that asks for the decision. */
  question: InputRequest | undefined;
  mayAsk: boolean;
  onAct: (action: RowAction) => void;
}

export function DecisionControls({ task, question, mayAsk, onAct }: Props): ReactNode {
  const t = useT();
  // The key keeps a recycled row from passing its focus on to another question.
  if (question) return <Answer key={question.id} task={task} request={question} />;
  return (
    <View style={[styles.controls, styles.choices]}>
      <Chip label={t('today.actions.start')} onPress={() => onAct('start')} />
      {mayAsk && <Chip label={t('today.actions.ask')} onPress={() => onAct('ask')} />}
      <Chip label={t('today.actions.cancel')} tone="danger" onPress={() => onAct('cancel')} />
    </View>
  );
}

function Answer({ task, request }: { task: Task; request: InputRequest }): ReactNode {
  const t = useT();
  const toast = useToast();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const requestId = request.id;
  const draftKey = `answer/${requestId}`;
  const [, setDraft] = useDraft(draftKey);

  const send = (answer: string): void => {
    dispatch(queueWrite({ type: 'request.answer', requestId, answer }));
    haptics.tap();
    const retract = (): void => {
      dispatch(queueWrite({ type: 'request.retract', requestId }));
      setDraft(answer);
    };
    toast({
      message: t('today.actions.answered', { name: nameOf(request.fromUserId) }),
      detail: task.title,
      action: { label: t('common.undo'), onPress: retract },
    });
  };
  return (
    <View style={[styles.controls, styles.answer]}>
      <Text selectable>{request.question}</Text>
      <Composer
        draftKey={draftKey}
        label={t('task.input.answer')}
        sendLabel={t('task.input.sendAnswer')}
        maxLength={LIMITS.answer}
        onSend={send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: ROW_INDENT, paddingRight: spacing.lg },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingRight: spacing.sm,
  },
  answer: { gap: spacing.sm, paddingBottom: spacing.sm },
});
