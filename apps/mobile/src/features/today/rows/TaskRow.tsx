import { type InputRequest, isClosed, type Task } from '@baton/domain';
import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { openTask, PriorityMarks, RunningTimer, useMemberName } from '@/components/task';
import { Avatar, Glyph, Tappable, Text } from '@/components/ui';
import { selectRunningEntry, selectUnsentTaskIds, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';
import { sizes, spacing } from '@/theme';

import { type SectionName } from '../listItems';
import { type Act, MENU_LABELS, type Offer, type RowAction, selectOffers } from '../rowActions';
import { selectViewer } from '../selectors';
import { DecisionControls } from './DecisionControls';
import { DoneRing } from './DoneRing';
import { LEADING_SIZE, ROW_INDENT } from './metrics';
import { RowFacts } from './RowFacts';
import { SwipeActions } from './SwipeActions';
import { WaitingLine } from './WaitingLine';

interface Props {
  section: SectionName;
  task: Task;
  request: InputRequest | undefined;
  onAct: Act;
}

export function TaskRow({ section, task, request, onAct }: Props): ReactNode {
  const t = useT();
  const entry = { task, request };
  const actions = useAppSelector((state) => selectOffers(state, entry), shallowEqual);
  const isUnsent = useAppSelector((state) => selectUnsentTaskIds(state).has(task.id));
  const question = useAppSelector((state) =>
    request?.toUserId === selectViewer(state).userId ? request : undefined,
  );
  const timer = useAppSelector((state) => {
    const running = selectRunningEntry(state);
    return running?.taskId === task.id ? running : undefined;
  });
  const isDone = isClosed(task);
  const isAwaited = section === 'waitingFor' || (request !== undefined && !question);
  const hasMenu = actions.length > 0;

  const act = (action: RowAction): void => onAct(action, entry);
  const hold = (): void => {
    haptics.select();
    act('menu');
  };

  return (
    <View testID={`row-${section}`}>
      <SwipeActions
        onRight={actions.includes('complete') ? () => act('complete') : undefined}
        onLeft={hasMenu ? () => act('menu') : undefined}
      >
        <View style={styles.row}>
          <View style={styles.leading}>
            {question && <Asker userId={question.fromUserId} />}
            {!question && section !== 'waitingFor' && (
              <DoneRing
                title={task.title}
                isDone={isDone}
                onPress={() => act(isDone ? 'reopen' : 'complete')}
              />
            )}
          </View>
          <Tappable
            onPress={() => openTask(task.id)}
            onLongPress={hasMenu ? hold : undefined}
            accessibilityActions={actions.map((name) => ({ name, label: t(MENU_LABELS[name]) }))}
            onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName as Offer)}
            style={styles.texts}
          >
            <Text
              variant="label"
              color={isDone ? 'textMuted' : 'text'}
              numberOfLines={2}
              style={[hasMenu && styles.besideMenu, isDone && styles.done]}
            >
              {!isDone && <PriorityMarks priority={task.priority} />}
              {task.title}
            </Text>
            <RowFacts task={task} question={question} isUnsent={isUnsent && !isAwaited} />
            {timer && (
              <View style={styles.timer}>
                <RunningTimer startedAt={timer.startedAt} />
              </View>
            )}
          </Tappable>
          {hasMenu && (
            <Tappable
              aria-label={t('today.actions.menu', { title: task.title })}
              onPress={() => act('menu')}
              style={styles.menu}
            >
              <Glyph icon={IconDotsVertical} color="outline" size={sizes.iconSmall} />
            </Tappable>
          )}
        </View>
        {isAwaited && (
          <WaitingLine
            entry={entry}
            isUnsent={isUnsent}
            mayRemind={actions.includes('remind')}
            onAct={act}
          />
        )}
      </SwipeActions>
      {section === 'needsDecision' && (
        <DecisionControls
          task={task}
          question={question}
          mayAsk={actions.includes('ask')}
          onAct={act}
        />
      )}
    </View>
  );
}

function Asker({ userId }: { userId: string }): ReactNode {
  return <Avatar name={useMemberName()(userId)} id={userId} size={LEADING_SIZE} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  leading: {
    width: ROW_INDENT,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.lg },
  besideMenu: { paddingRight: spacing.lg },
  timer: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  // Its dots sit on the title's line, which leaves the facts the whole width.
  menu: {
    position: 'absolute',
    right: 0,
    width: sizes.touch,
    alignItems: 'center',
    paddingTop: spacing.md,
  },
  done: { textDecorationLine: 'line-through' },
});
