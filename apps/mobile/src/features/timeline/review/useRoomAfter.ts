import { type Fix, isFlagged, spareMinutesOf } from '@baton/domain';

import { useFormat, useT } from '@/i18n';

/** Says how the task itself stands after a fix. */
export function useRoomAfter(): (fix: Fix) => string | undefined {
  const t = useT();
  const format = useFormat();
  return ({ risk }) => {
    if (risk?.level === 'overdue') return t('timeline.fixes.staysLate');
    if (isFlagged(risk)) return t('timeline.fixes.staysFlagged');
    const spare = spareMinutesOf(risk);
    return spare > 0 ? t('timeline.fixes.spare', { time: format.duration(spare) }) : undefined;
  };
}
