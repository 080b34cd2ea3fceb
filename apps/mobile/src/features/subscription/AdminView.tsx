import { type BillingStatus, phaseOf } from '@baton/domain';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { type ReactNode } from 'react';

import { Button, Loading, Notice } from '@/components/ui';
import { selectIsOnline, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { CurrentPlan } from './CurrentPlan';
import { DataExport } from './DataExport';
import { History } from './History';
import { PlanChooser } from './PlanChooser';
import { RenewalButton } from './RenewalButton';
import { StateCard } from './StateCard';
import { StoreFooter } from './StoreFooter';
import { type Billing, useBilling } from './useBilling';

function PlanSections({ billing, status }: { billing: Billing; status: BillingStatus }): ReactNode {
  const t = useT();
  const { subscription, mayManage } = status;
  const phase = phaseOf(subscription, useAppSelector(selectNow));
  const current = phase === 'expired' ? null : subscription.plan;
  const mayChange = mayManage && phase !== 'pending';
  const renewal = current && mayChange && (
    <RenewalButton billing={billing} subscription={subscription} />
  );

  return (
    <>
      {phase === 'ending' && renewal}
      {phase === 'payment_problem' && current && mayManage && (
        <Button
          label={t('subscription.actions.retryPayment')}
          disabled={!billing.canAct}
          onPress={() => billing.subscribe(subscription.bookedPlan ?? current)}
        />
      )}
      {current && <CurrentPlan plan={current} status={status} />}
      {mayChange && phase !== 'payment_problem' && (
        <PlanChooser billing={billing} status={status} current={current} />
      )}
      {phase !== 'ending' && renewal}
      <StoreFooter billing={billing} priceList={status.priceList} />
      <History events={status.history} />
    </>
  );
}

export function AdminView(): ReactNode {
  const t = useT();
  const billing = useBilling();
  const isOnline = useAppSelector(selectIsOnline);
  const { status, hasLoadFailed } = billing;

  return (
    <>
      <StateCard subscription={status?.subscription} />
      {!isOnline && <Notice icon={IconCloudOff} message={t('subscription.needsConnection')} />}
      {isOnline && hasLoadFailed && (
        <Notice
          tone="danger"
          message={t('subscription.loadFailed')}
          action={{ label: t('common.retry'), onPress: billing.reload }}
        />
      )}
      {isOnline && !hasLoadFailed && !status && <Loading />}
      {status && <PlanSections billing={billing} status={status} />}
      <DataExport />
    </>
  );
}
