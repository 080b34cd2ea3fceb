import { daysLeftUntil, endWarningOf, isAdmin, phaseOf } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Notice } from '@/components/ui';
import {
  selectCompany,
  selectIsOnline,
  selectMe,
  selectNow,
  useAppSelector,
  usePreference,
} from '@/data';
import { useT } from '@/i18n';

import { useBillingStatusQuery } from './subscriptionApi';

function EndNotice({ end }: { end: string }): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const company = useAppSelector(selectCompany);
  const now = useAppSelector(selectNow);
  const isOnline = useAppSelector(selectIsOnline);
  const [dismissed, dismiss] = usePreference(`subscriptionNotice/${me.id}`, '');
  // Every member reads the company's row, so it shows a failed payment only as an end date.
  const { currentData: status } = useBillingStatusQuery(company.id, {
    skip: !isOnline || company.subscriptionStatus !== 'active',
  });
  const hasFailed = status && phaseOf(status.subscription, now) === 'payment_problem';
  const warning = endWarningOf(company, now) ?? (hasFailed ? 'renewal_failed' : null);
  const noticeKey = `${warning}/${end}`;
  if (!warning || dismissed === noticeKey) return null;

  function message(): string {
    if (warning === 'expired') return t('subscription.notice.expired');
    const ending = t('subscription.notice.ending', { count: daysLeftUntil(end, now) });
    return hasFailed ? `${t('subscription.notice.renewalFailed')} ${ending}` : ending;
  }

  return (
    <Notice
      testID="subscription-notice"
      tone={hasFailed ? 'danger' : 'warning'}
      message={message()}
      action={{
        label: t(hasFailed ? 'subscription.notice.review' : 'subscription.notice.open'),
        onPress: () => router.push('/subscription'),
      }}
      onDismiss={() => dismiss(noticeKey)}
    />
  );
}

/** Tells an administrator what will stop. Once dismissed, it returns with the next warning. */
export function SubscriptionNotice(): ReactNode {
  const me = useAppSelector(selectMe);
  const { subscriptionRenews, subscriptionExpiresAt: end } = useAppSelector(selectCompany);
  if (!isAdmin(me) || subscriptionRenews || !end) return null;
  return <EndNotice key={end} end={end} />;
}
