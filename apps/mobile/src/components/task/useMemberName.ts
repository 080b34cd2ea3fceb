import { selectMembers, useAppSelector } from '@/data';
import { useT } from '@/i18n';

export function useMemberName(): (userId: string | null) => string {
  const t = useT();
  const members = useAppSelector(selectMembers);
  return (userId) => members.get(userId ?? '')?.displayName ?? t('common.formerMember');
}
