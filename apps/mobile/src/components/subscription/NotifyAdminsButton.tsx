import IconCheck from '@tabler/icons-react-native/IconCheck';
import { type ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { selectMe, selectToday, useAppSelector, usePreference } from '@/data';
import { errorKey, useT } from '@/i18n';

import { useRequestSubscriptionMutation } from './subscriptionApi';

export function NotifyAdminsButton(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const today = useAppSelector(selectToday);
  const [askedOn, setAskedOn] = usePreference(`subscriptionAskedOn/${me.id}`, '');
  const [request, { isLoading, error }] = useRequestSubscriptionMutation();

  async function ask(): Promise<void> {
    const answer = await request(me.companyId);
    if (!answer.error) setAskedOn(today);
  }

  if (askedOn === today) {
    return <Notice tone="success" icon={IconCheck} message={t('subscription.adminsNotified')} />;
  }
  return (
    <>
      <Button label={t('subscription.notifyAdmins')} busy={isLoading} onPress={ask} />
      {error && <Notice tone="danger" message={t(errorKey(error))} />}
    </>
  );
}
