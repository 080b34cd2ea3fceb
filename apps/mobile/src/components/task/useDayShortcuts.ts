import { type Day, mondayOf, plusDays } from '@baton/domain';

import { selectToday, useAppSelector } from '@/data';
import { useT } from '@/i18n';

export function useDayShortcuts(): { label: string; day: Day }[] {
  const t = useT();
  const today = useAppSelector(selectToday);
  const tomorrow = plusDays(today, 1);
  return [
    { label: t('common.today'), day: today },
    { label: t('common.tomorrow'), day: tomorrow },
    // Counted from tomorrow, or on a Sunday both would be the same Monday.
    { label: t('taskFields.nextWeek'), day: plusDays(mondayOf(tomorrow), 7) },
  ];
}
