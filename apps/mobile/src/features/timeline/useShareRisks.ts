import { useDueLabel, useMemberName } from '@/components/task';
import { useToast } from '@/components/ui';
import { selectCompany, selectRisks, selectToday, selectWorkloads, useAppStore } from '@/data';
import { useFormat, useT } from '@/i18n';
import { shareText } from '@/native/share';

import { openTasksIn, tasksCounted } from './counts';
import { flaggedAmong } from './riskOrder';

const MOST_LINES = 15;

/** Shares a short text summary of the whole company's risks. */
export function useShareRisks(): () => Promise<void> {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const store = useAppStore();
  const nameOf = useMemberName();
  const dueLabel = useDueLabel();
  return async () => {
    const state = store.getState();
    const risks = selectRisks(state);
    const flagged = flaggedAmong(openTasksIn(selectWorkloads(state)), risks);
    const heading = t('timeline.share.heading', {
      company: selectCompany(state).name,
      day: format.day(selectToday(state)),
      atRisk: tasksCounted('atRisk', flagged, risks).length,
      tight: tasksCounted('tight', flagged, risks).length,
    });
    const lines = flagged.slice(0, MOST_LINES).map((task) =>
      t('timeline.share.line', {
        title: task.title,
        name: nameOf(task.assigneeId),
        level: t(`timeline.levels.${risks.get(task.id)?.level ?? 'fine'}`),
        due: dueLabel(task)?.text ?? '',
      }),
    );
    const leftOut = flagged.length - lines.length;
    if (leftOut > 0) lines.push(t('timeline.more', { count: leftOut }));
    const outcome = await shareText([heading, ...lines].join('\n'));
    if (outcome === 'copied') toast({ message: t('timeline.share.copied') });
    if (outcome === 'failed') toast({ message: t('timeline.share.failed'), tone: 'danger' });
  };
}
