import { type InputRequest, isClosed, mayEditTask, type Task } from '@baton/domain';
import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { openTask, PriorityMarks, useEditTask, useMemberName } from '@/components/task';
import { Avatar, IconButton, Tappable, Text } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { type OpenSheet } from '../ActionSheets';
import { type SectionName } from '../listItems';
import { DecisionControls } from './DecisionControls';
import { DoneRing } from './DoneRing';
import { LEADING_SIZE, ROW_INDENT } from './metrics';
import { RowChip } from './RowChip';
import { RowFacts } from './RowFacts';
import { SwipeActions } from './SwipeActions';

interface Props {
  section: SectionName;
  task: Task;
  request: InputRequest | undefined;
  onSheet: (sheet: OpenSheet) => void;
}

export const TaskRow = memo(function TaskRow({
  section,
  task,
  request,
  onSheet,
}: Props): ReactNode {
  const t = useT();
  const edit = useEditTask();
  const nameOf = useMemberName();
  const me = useAppSelector(selectMe);
  const isDone = isClosed(task);
  const mayAct = !isDone && mayEditTask(me, task);
  const askerId =
    section === 'needsDecision' && request?.toUserId === me.userId ? request.fromUserId : undefined;

  const complete = (): void => edit(task, { status: 'done' });
  const reopen = (): void => edit(task, { status: 'open' }, t('today.actions.reopened'));
  const openMenu = (): void => onSheet({ name: 'menu', taskId: task.id });
  const readerActions = [
    { name: 'complete', label: t('today.actions.complete') },
    { name: 'longpress', label: t('today.actions.menu', { title: task.title }) },
  ];
  const onReaderAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    nativeEvent.actionName === 'complete' ? complete() : openMenu();

  return (
    <View testID={`row-${section}`}>
      <SwipeActions enabled={mayAct} onRight={complete} onLeft={openMenu}>
        <View style={styles.row}>
          <View style={styles.leading}>
            {askerId && <Avatar name={nameOf(askerId)} id={askerId} size={LEADING_SIZE} />}
            {!askerId && section !== 'waitingFor' && (
              <DoneRing title={task.title} isDone={isDone} onPress={isDone ? reopen : complete} />
            )}
          </View>
          <Tappable
            onPress={() => openTask(task.id)}
            onLongPress={mayAct ? openMenu : undefined}
            accessibilityActions={mayAct ? readerActions : undefined}
            onAccessibilityAction={onReaderAction}
            style={styles.texts}
          >
            <Text
              variant="label"
              color={isDone ? 'textMuted' : 'text'}
              numberOfLines={2}
              style={isDone && styles.done}
            >
              {!isDone && <PriorityMarks priority={task.priority} />}
              {task.title}
            </Text>
            <RowFacts section={section} task={task} request={request} />
          </Tappable>
          {!isDone && <RowChip section={section} task={task} request={request} />}
          {mayAct && (
            <IconButton
              icon={IconDotsVertical}
              label={t('today.actions.menu', { title: task.title })}
              onPress={openMenu}
            />
          )}
        </View>
      </SwipeActions>
      {section === 'needsDecision' && (
        <DecisionControls
          task={task}
          question={askerId ? request : undefined}
          onAsk={() => onSheet({ name: 'ask', taskId: task.id })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { width: ROW_INDENT, alignItems: 'center', paddingLeft: spacing.xs },
  texts: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  done: { textDecorationLine: 'line-through' },
});
