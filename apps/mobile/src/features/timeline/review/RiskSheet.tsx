import { isFlagged, mayEditTask } from '@baton/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openTask } from '@/components/task';
import { Button, Sheet, Text } from '@/components/ui';
import { selectMe, selectRisks, selectTasks, selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { openTasksIn } from '../counts';
import { CommentBox } from './CommentBox';
import { RiskBanner } from './RiskBanner';
import { RiskReason } from './RiskReason';
import { WaysOut } from './WaysOut';

interface Props {
  /** The tasks to step through. Those that are no longer flagged are passed over. */
  taskIds: string[];
  onClose: () => void;
}

export function RiskSheet({ taskIds, onClose }: Props): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const tasks = useAppSelector(selectTasks);
  const risks = useAppSelector(selectRisks);
  const workloads = useAppSelector(selectWorkloads);
  const [passed, setPassed] = useState(0);
  const position = taskIds.findIndex((id, index) => index >= passed && isFlagged(risks.get(id)));
  const task = tasks.get(taskIds[position] ?? '');
  const risk = task && risks.get(task.id);

  if (!task || !risk) {
    return (
      <Sheet title={t('timeline.review.finished')} onClose={onClose}>
        <Text color="textMuted" centered>
          {t('timeline.review.left')}
        </Text>
        <RiskBanner tasks={openTasksIn(workloads)} risks={risks} />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  const isSeries = taskIds.length > 1;
  const level = t(`timeline.levels.${risk.level}`);
  const step = t('timeline.review.step', { level, position: position + 1, total: taskIds.length });
  return (
    <Sheet title={isSeries ? step : level} onClose={onClose}>
      <RiskReason task={task} risk={risk} />
      {mayEditTask(me, task) ? (
        <WaysOut key={task.id} task={task} onApplied={isSeries ? undefined : onClose} />
      ) : (
        <CommentBox taskId={task.id} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('timeline.review.openTask')}
          variant="secondary"
          style={styles.button}
          onPress={() => {
            onClose();
            openTask(task.id);
          }}
        />
        {isSeries && (
          <Button
            label={t('timeline.review.next')}
            style={styles.button}
            onPress={() => setPassed(position + 1)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
