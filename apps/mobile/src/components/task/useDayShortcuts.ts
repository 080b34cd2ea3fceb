import { type Day, mondayOf, plusDays } from '@baton/domain';

import { selectToday, useAppSelector } from '@/data';
import { useT } from '@/i18n';

export function useDayShortcuts(): { label: string; day: Day }[] {
  const t = useT();
  const today = useAppSelector(selectToday);
  return [
    { label: t('common.today'), day: today },
    { label: t('common.tomorrow'), day: plusDays(today, 1) },
    { label: t('taskFields.nextWeek'), day: plusDays(mondayOf(today), 7) },
  ];
}
