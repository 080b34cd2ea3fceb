import { useDueLabel, useMemberName } from '@/components/task';
import { useToast } from '@/components/ui';
import { selectCompany, selectToday, selectWorkloads, useAppStore } from '@/data';
import { useFormat, useT } from '@/i18n';
import { shareText } from '@/native/share';

import { countOf, flaggedAmong } from './counts';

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
    const people = [...selectWorkloads(state).values()];
    const flagged = flaggedAmong(people);
    const heading = t('timeline.share.heading', {
      company: selectCompany(state).name,
      day: format.day(selectToday(state)),
      atRisk: countOf(people, 'atRisk'),
      tight: countOf(people, 'tight'),
    });
    const lines = flagged.slice(0, MOST_LINES).map(({ task, level }) =>
      t('timeline.share.line', {
        title: task.title,
        name: nameOf(task.assigneeId),
        level: t(`timeline.levels.${level}`),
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
