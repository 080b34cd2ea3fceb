import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { openTask } from '@/components/task';
import { Button, IconButton, Meter, Sheet } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { ReviewOutcome } from './ReviewOutcome';
import { RiskDetails } from './RiskSheet';
import { useFlaggedTask } from './useFlaggedTask';

interface Props {
  /** The tasks to step through. Those that are no longer flagged are passed over. */
  taskIds: string[];
  onClose: () => void;
}

/** Full height, so that Next stays under the thumb whatever each task has to say. */
export function ReviewSheet({ taskIds, onClose }: Props): ReactNode {
  const t = useT();
  const [passed, setPassed] = useState(0);
  const isFocused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  const left = taskIds
    .map(useFlaggedTask())
    .flatMap((flagged, position) => (flagged ? { ...flagged, position } : []));
  const current = left.find(({ position }) => position >= passed);
  const previous = left.findLast(({ position }) => position < passed);
  const position = current?.position ?? taskIds.length;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [position]);
  // It steps aside for an opened task, and keeps its place for the return.
  if (!isFocused) return null;

  const title = current
    ? t('timeline.review.step', {
        level: t(`timeline.levels.${current.risk.level}`),
        position: position + 1,
        total: taskIds.length,
      })
    : t('timeline.review.finished');
  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon={IconChevronLeft}
        label={t('timeline.review.previous')}
        variant="fill"
        disabled={!previous}
        onPress={() => setPassed(previous?.position ?? 0)}
      />
      {current && (
        <Button
          label={t('timeline.review.openTask')}
          variant="secondary"
          style={styles.button}
          onPress={() => openTask(current.task.id)}
        />
      )}
      <Button
        label={t(current ? 'timeline.review.next' : 'common.done')}
        style={styles.button}
        onPress={current ? () => setPassed(position + 1) : onClose}
      />
    </View>
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false} footer={buttons}>
      <Meter label={t('timeline.review.start')} value={position} max={taskIds.length} />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {current ? (
          <RiskDetails task={current.task} risk={current.risk} />
        ) : (
          <ReviewOutcome left={left} total={taskIds.length} onReturnTo={setPassed} />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the toast that a fix brings up.
  content: { gap: spacing.lg, paddingBottom: sizes.row + spacing.lg },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
