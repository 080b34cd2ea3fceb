import { type BillingStatus, livePlanOf } from '@baton/domain';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { type ReactNode } from 'react';

import { Button, Loading, Notice } from '@/components/ui';
import { selectIsOnline, selectMe, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { CurrentPlan } from './CurrentPlan';
import { DataExport } from './DataExport';
import { History } from './History';
import { PendingOrder } from './PendingOrder';
import { PlanChooser } from './PlanChooser';
import { RenewalButton } from './RenewalButton';
import { StateCard } from './StateCard';
import { StoreFooter } from './StoreFooter';
import { type Billing, useBilling } from './useBilling';

function PlanSections({ billing, status }: { billing: Billing; status: BillingStatus }): ReactNode {
  const t = useT();
  const { subscription, mayManage } = status;
  const { autoRenews, bookedPlan, buyerId, graceUntil, pendingOrder } = subscription;
  const me = useAppSelector(selectMe);
  const current = livePlanOf(subscription, useAppSelector(selectNow));
  const mayOrder = mayManage && !pendingOrder;
  const isUnpaid = current !== null && graceUntil !== null;
  const isOrphaned = current !== null && mayManage && autoRenews && buyerId !== me.userId;
  const renewal = current && mayManage && (
    <RenewalButton billing={billing} status={status} nextPlan={bookedPlan ?? current} />
  );

  return (
    <>
      {pendingOrder && <PendingOrder order={pendingOrder} priceList={status.priceList} />}
      {isOrphaned && <Notice tone="warning" message={t('subscription.current.buyerGone')} />}
      {(isUnpaid || isOrphaned) && mayOrder && (
        <Button
          label={t(`subscription.actions.${isUnpaid ? 'retryPayment' : 'takeOver'}`)}
          disabled={!billing.canAct}
          onPress={() => billing.subscribe(bookedPlan ?? current)}
        />
      )}
      {!autoRenews && !isUnpaid && renewal}
      {current && <CurrentPlan plan={current} status={status} />}
      {mayOrder && !isUnpaid && (
        <PlanChooser
          // A pick does not outlive the state that it was made in.
          key={status.history[0]?.sequence}
          billing={billing}
          status={status}
          current={current}
        />
      )}
      {autoRenews && renewal}
      <StoreFooter billing={billing} priceList={status.priceList} />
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
      {status && <History events={status.history} />}
      {billing.storeSheet}
    </>
  );
}
