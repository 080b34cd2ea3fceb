import { type InputRequest, LIMITS, type Task } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Composer, useEditTask, useMemberName } from '@/components/task';
import { Chip, Text, useToast } from '@/components/ui';
import { queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { ROW_INDENT } from './metrics';

interface Props {
  task: Task;
  /** Without a question, it is the task's status that asks for the decision. */
  question: InputRequest | undefined;
  onAsk: () => void;
}

export function DecisionControls({ task, question, onAsk }: Props): ReactNode {
  const t = useT();
  const edit = useEditTask();
  // The key keeps a recycled row from passing its focus on to another question.
  if (question) return <Answer key={question.id} task={task} request={question} />;
  return (
    <View style={[styles.controls, styles.choices]}>
      <Chip
        label={t('today.actions.start')}
        onPress={() => edit(task, { status: 'in_progress' })}
      />
      <Chip label={t('today.actions.ask')} onPress={onAsk} />
      <Chip
        label={t('today.actions.cancel')}
        tone="danger"
        onPress={() => edit(task, { status: 'cancelled' })}
      />
    </View>
  );
}

function Answer({ task, request }: { task: Task; request: InputRequest }): ReactNode {
  const t = useT();
  const toast = useToast();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();

  const send = (answer: string): void => {
    dispatch(queueWrite({ type: 'request.answer', requestId: request.id, answer }));
    toast({
      message: t('today.actions.answered', { name: nameOf(request.fromUserId) }),
      detail: task.title,
    });
  };
  return (
    <View style={[styles.controls, styles.answer]}>
      <Text selectable>{request.question}</Text>
      <Composer
        draftKey={`answer/${request.id}`}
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
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  answer: { gap: spacing.sm, paddingBottom: spacing.sm },
});
