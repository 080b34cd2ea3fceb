import { daysLeftUntil, endWarningOf, isAdmin } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { selectCompany, selectMe, selectNow, useAppSelector, usePreference } from '@/data';
import { useT } from '@/i18n';

/** Tells an administrator what will stop. Once dismissed, it returns with the next warning. */
export function SubscriptionNotice(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const company = useAppSelector(selectCompany);
  const now = useAppSelector(selectNow);
  const [dismissed, dismiss] = usePreference(`subscriptionNotice/${me.id}`, '');
  const warning = endWarningOf(company, now);
  const end = company.subscriptionExpiresAt;
  const noticeKey = `${warning}/${end}`;
  if (!isAdmin(me) || !warning || !end || dismissed === noticeKey) return null;

  return (
    <Notice
      testID="subscription-notice"
      tone="warning"
      message={
        warning === 'expired'
          ? t('subscription.notice.expired')
          : t('subscription.notice.ending', { count: daysLeftUntil(end, now) })
      }
      action={{ label: t('subscription.notice.open'), onPress: () => router.push('/subscription') }}
      onDismiss={() => dismiss(noticeKey)}
    />
  );
}
