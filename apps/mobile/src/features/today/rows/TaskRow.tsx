import { type InputRequest, isClosed, mayEditTask, type Task } from '@baton/domain';
import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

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

/** Below this width, at the usual text size, a pill beside the title would crowd it. */
const ROOMY_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const offset = useSharedValue(0);
  const isRoomy = width / fontScale >= ROOMY_WIDTH;
  const isDone = isClosed(task);
  const mayAct = !isDone && mayEditTask(me, task);
  const askerId =
    section === 'needsDecision' && request?.toUserId === me.userId ? request.fromUserId : undefined;

  // A browser ends a swipe with a click on whatever was dragged.
  const unlessSwiped = (press: () => void) => (): void => {
    if (Math.abs(offset.get()) < spacing.xs) press();
  };
  const complete = (): void => edit(task, { status: 'done' });
  const reopen = (): void => edit(task, { status: 'open' }, t('today.actions.reopened'));
  const openMenu = (): void => onSheet({ name: 'menu', taskId: task.id });
  const readerActions = [
    { name: 'complete', label: t('today.actions.complete') },
    { name: 'longpress', label: t('today.actions.menu', { title: task.title }) },
  ];
  const onReaderAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    nativeEvent.actionName === 'complete' ? complete() : openMenu();

  const chip = !isDone && <RowChip section={section} task={task} request={request} />;

  return (
    <View testID={`row-${section}`}>
      <SwipeActions offset={offset} enabled={mayAct} onRight={complete} onLeft={openMenu}>
        <View style={styles.row}>
          <View style={styles.leading}>
            {askerId && <Avatar name={nameOf(askerId)} id={askerId} size={LEADING_SIZE} />}
            {!askerId && section !== 'waitingFor' && (
              <DoneRing
                title={task.title}
                isDone={isDone}
                onPress={unlessSwiped(isDone ? reopen : complete)}
              />
            )}
          </View>
          <Tappable
            onPress={unlessSwiped(() => openTask(task.id))}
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
          {isRoomy && chip}
          {mayAct && (
            <IconButton
              icon={IconDotsVertical}
              label={t('today.actions.menu', { title: task.title })}
              onPress={unlessSwiped(openMenu)}
            />
          )}
        </View>
      </SwipeActions>
      {!isRoomy && <View style={styles.below}>{chip}</View>}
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
    paddingRight: spacing.xs,
  },
  below: { flexDirection: 'row', paddingLeft: ROW_INDENT },
  done: { textDecorationLine: 'line-through' },
});
