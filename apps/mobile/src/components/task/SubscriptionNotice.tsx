import { daysLeftUntil, endWarningOf, isAdmin } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Notice } from '@/components/ui';
import {
  type AppState,
  selectCompany,
  selectMe,
  selectNotifications,
  selectNow,
  useAppSelector,
  usePreference,
} from '@/data';
import { useT } from '@/i18n';

/** The company's row shows grace only as an end date, so the notification tells it apart. */
function selectHasUnreadFailure(state: AppState): boolean {
  if (selectCompany(state).subscriptionRenews) return false;
  return [...selectNotifications(state).values()].some(
    ({ topic, read }) => topic === 'renewal_failed' && !read,
  );
}

/** Tells an administrator what will stop. Once dismissed, it returns with the next warning. */
export function SubscriptionNotice(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const company = useAppSelector(selectCompany);
  const now = useAppSelector(selectNow);
  const [dismissed, dismiss] = usePreference(`subscriptionNotice/${me.id}`, '');
  const hasUnreadFailure = useAppSelector(selectHasUnreadFailure);
  const warning = endWarningOf(company, now) ?? (hasUnreadFailure ? 'renewal_failed' : null);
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
