import { accessEndOf, type Subscription } from '@baton/domain';
import { type ReactNode } from 'react';

import { Button, useConfirm } from '@/components/ui';
import { useT } from '@/i18n';

import { type Billing } from './useBilling';
import { usePlanWords } from './usePlanWords';

/** Cancels a plan that renews, and resumes one that does not. */
export function RenewalButton({
  billing,
  subscription,
}: {
  billing: Billing;
  subscription: Subscription;
}): ReactNode {
  const t = useT();
  const words = usePlanWords();
  const confirm = useConfirm();
  const { autoRenews } = subscription;
  const action = autoRenews ? 'cancel' : 'resume';

  async function toggle(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`subscription.${action}Sheet.title`),
      message: t(`subscription.${action}Sheet.body`, {
        date: words.date(accessEndOf(subscription)),
      }),
      confirmLabel: t(`subscription.${action}Sheet.confirm`),
      cancelLabel: t('common.back'),
      destructive: autoRenews,
    });
    if (isConfirmed) billing.setRenewal(!autoRenews);
  }

  return (
    <Button
      label={t(`subscription.actions.${action}`)}
      variant={autoRenews ? 'danger' : 'primary'}
      disabled={!billing.canAct}
      onPress={toggle}
    />
  );
}
