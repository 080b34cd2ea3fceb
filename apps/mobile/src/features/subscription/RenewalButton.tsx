import { accessEndOf, type BillingStatus, type Plan } from '@baton/domain';
import { type ReactNode } from 'react';

import { Button, useConfirm } from '@/components/ui';
import { useT } from '@/i18n';

import { type Billing } from './useBilling';
import { usePlanWords } from './usePlanWords';

interface Props {
  billing: Billing;
  status: BillingStatus;
  /** What the next renewal would buy. */
  nextPlan: Plan;
}

/** Cancels a plan that renews, and resumes one that does not. */
export function RenewalButton({ billing, status, nextPlan }: Props): ReactNode {
  const t = useT();
  const words = usePlanWords();
  const confirm = useConfirm();
  const { autoRenews } = status.subscription;
  const end = accessEndOf(status.subscription);
  const action = autoRenews ? 'cancel' : 'resume';

  async function toggle(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`subscription.${action}Sheet.title`),
      message: autoRenews
        ? t('subscription.cancelSheet.body', { date: words.date(end) })
        : `${words.plan(nextPlan)}\n${words.terms(nextPlan, status.priceList, end)}`,
      confirmLabel: t(`subscription.${action}Sheet.confirm`),
      cancelLabel: t('common.back'),
      destructive: autoRenews,
    });
    if (isConfirmed) billing.setRenewal(!autoRenews);
  }

  return (
    <Button
      label={t(`subscription.actions.${action}`)}
      variant={autoRenews ? 'secondary' : 'primary'}
      disabled={!billing.canAct}
      onPress={toggle}
    />
  );
}
