import { useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { selectShortNames } from '../selectors';

export function useShortName(): (userId: string) => string {
  const t = useT();
  const names = useAppSelector(selectShortNames);
  return (userId) => names.get(userId) ?? t('common.formerMember');
}
