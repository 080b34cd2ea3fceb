import { useFormat, useT } from '@/i18n';

/** "17.5 h": short enough for a column. */
export function useHoursText(): (minutes: number) => string {
  const t = useT();
  const format = useFormat();
  return (minutes) => t('common.hours', { hours: format.number(minutes / 60) });
}
