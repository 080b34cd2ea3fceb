import { type InputRequest, LIMITS, type Task } from '@baton/domain';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditTask, useMemberName } from '@/components/task';
import { Chip, IconButton, Text, TextField, useToast } from '@/components/ui';
import { queueWrite, useAppDispatch, useDraft } from '@/data';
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
  const [text, setText] = useDraft(`answer/${request.id}`);
  const answer = text.trim();

  const send = (): void => {
    dispatch(queueWrite({ type: 'request.answer', requestId: request.id, answer }));
    setText('');
    toast({
      message: t('today.actions.answered', { name: nameOf(request.fromUserId) }),
      detail: task.title,
    });
  };
  return (
    <View style={[styles.controls, styles.answer]}>
      <Text selectable>{request.question}</Text>
      <TextField
        label={t('task.input.answer')}
        hideLabel
        multiline
        ground="fill"
        maxLength={LIMITS.answer}
        value={text}
        onChangeText={setText}
        trailing={
          <IconButton
            icon={IconArrowUp}
            label={t('task.input.sendAnswer')}
            disabled={!answer}
            onPress={send}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: ROW_INDENT, paddingRight: spacing.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  answer: { gap: spacing.sm, paddingBottom: spacing.sm },
});
