import { type Member } from '@baton/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { selectIsOnline, selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { useBillingStatusQuery, useOwnPlansQuery } from './subscriptionApi';

/**
 * What to say before a buyer goes, since their plan keeps renewing; null for anyone else.
 * `leaver` leaves this company or its administrators. Without one, I am deleting my account.
 */
export function useRenewalWarning(leaver?: Member): string | null {
  const t = useT();
  const myId = useAppSelector(selectUser)?.id;
  const isOnline = useAppSelector(selectIsOnline);
  // A buyer may have no company any more.
  const subscriptionRenews = useAppSelector(({ cache }) => cache?.company.subscriptionRenews);
  const colleague = leaver?.userId === myId ? undefined : leaver;
  const own = useOwnPlansQuery(undefined, { skip: Boolean(colleague) });
  const status = useBillingStatusQuery(colleague?.companyId ?? skipToken);

  // The screen may have stayed open while the plan was bought or cancelled.
  const { refetch } = colleague ? status : own;
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, subscriptionRenews, refetch]);

  if (colleague) {
    const subscription = status.currentData?.subscription;
    const pays = subscription?.autoRenews && subscription.buyerId === colleague.userId;
    return pays ? t('subscription.renewalWarning.other', { name: colleague.displayName }) : null;
  }
  const names = (own.data ?? [])
    .filter(({ companyId }) => !leaver || companyId === leaver.companyId)
    .map(({ companyName }) => companyName);
  return names.length > 0
    ? t('subscription.renewalWarning.own', { company: names.join(', ') })
    : null;
}
