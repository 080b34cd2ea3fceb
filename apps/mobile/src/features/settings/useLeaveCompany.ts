import { router } from 'expo-router';

import { useRenewalWarning } from '@/components/subscription';
import { useConfirm } from '@/components/ui';
import { queueWrite, selectCompany, selectMe, useAppDispatch, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { paragraphs } from '@/lib/paragraphs';

import { useSuccessor } from './useSuccessor';

export function useLeaveCompany(): () => Promise<void> {
  const t = useT();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const company = useAppSelector(selectCompany).name;
  const renewalWarning = useRenewalWarning(me);
  const { needsSuccessor, offerTeam } = useSuccessor();

  return async () => {
    if (needsSuccessor) return offerTeam();
    const isConfirmed = await confirm({
      title: t('settings.leaveQuestion', { company }),
      message: paragraphs(t('settings.leaveText'), renewalWarning),
      confirmLabel: t('settings.leave'),
      destructive: true,
    });
    if (!isConfirmed) return;
    router.dismissTo('/');
    dispatch(queueWrite({ type: 'member.remove', userId: me.userId }));
  };
}
