import { mayEditTask } from '@baton/domain';
import { type ReactNode, useEffect } from 'react';

import { openTask } from '@/components/task';
import { Button, Sheet } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { CommentBox } from './CommentBox';
import { RiskReason } from './RiskReason';
import { type FlaggedTask, useFlaggedTask } from './useFlaggedTask';
import { WaysOut } from './WaysOut';

/** One red or amber bar. It closes on a fix, and when a colleague's change clears the risk. */
export function RiskSheet({ taskId, onClose }: { taskId: string; onClose: () => void }): ReactNode {
  const t = useT();
  const flagged = useFlaggedTask()(taskId);
  useEffect(() => {
    if (!flagged) onClose();
  }, [flagged, onClose]);
  if (!flagged) return null;
  return (
    <Sheet title={t(`timeline.levels.${flagged.risk.level}`)} onClose={onClose}>
      <RiskDetails {...flagged} onApplied={onClose} />
      <Button
        label={t('timeline.review.openTask')}
        variant="secondary"
        onPress={() => {
          onClose();
          openTask(taskId);
        }}
      />
    </Sheet>
  );
}

/** Why a task is flagged, and what the viewer can do about it. */
export function RiskDetails({
  task,
  risk,
  onApplied,
}: FlaggedTask & { onApplied?: () => void }): ReactNode {
  const mayEdit = mayEditTask(useAppSelector(selectMe), task);
  return (
    <>
      <RiskReason task={task} risk={risk} />
      {mayEdit ? <WaysOut task={task} onApplied={onApplied} /> : <CommentBox taskId={task.id} />}
    </>
  );
}
