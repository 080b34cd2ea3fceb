import {
  type Member,
  previewHandOvers,
  type Task,
  type Workload,
  type Workloads,
} from '@baton/domain';
import { type ReactNode } from 'react';

import { AssigneeSheet } from '@/components/task';
import { useT } from '@/i18n';

import { useRoomAfter } from './useRoomAfter';

interface Props {
  task: Task;
  assignee: Workload;
  workloads: Workloads;
  onSelect: (userId: string) => void;
  onClose: () => void;
}

/** Every colleague, with what giving them the task would do. */
export function ColleagueSheet({ task, assignee, workloads, ...sheet }: Props): ReactNode {
  const t = useT();
  const roomAfter = useRoomAfter();
  const fixes = new Map(
    previewHandOvers(task, assignee, workloads).map((fix) => [fix.changes.assigneeId, fix]),
  );
  const effectOf = ({ userId }: Member): string | undefined => {
    const fix = fixes.get(userId);
    if (!fix) return undefined;
    const [cleared, worsened] = [fix.cleared.length, fix.worsened.length];
    return [
      cleared > 0 && t('timeline.fixes.clears', { count: cleared }),
      worsened > 0 && t('timeline.fixes.creates', { count: worsened }),
      roomAfter(fix),
    ]
      .filter(Boolean)
      .join(' · ');
  };
  return (
    <AssigneeSheet
      {...sheet}
      title={t('timeline.fixes.chooseColleague')}
      value={null}
      except={task.assigneeId}
      subtitleOf={effectOf}
    />
  );
}
