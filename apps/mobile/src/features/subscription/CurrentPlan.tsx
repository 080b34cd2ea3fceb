import { type BillingStatus, type Plan } from '@baton/domain';
import { type ReactNode } from 'react';

import { useMemberName } from '@/components/task/useMemberName';
import { Group, ListRow, Notice } from '@/components/ui';
import { selectMembers, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { SeatHolders } from './SeatHolders';
import { SeatsRow } from './SeatsRow';
import { usePlanWords } from './usePlanWords';

export function CurrentPlan({ plan, status }: { plan: Plan; status: BillingStatus }): ReactNode {
  const t = useT();
  const words = usePlanWords();
  const { buyerId, bookedPlan, autoRenews } = status.subscription;
  const name = useMemberName()(buyerId);
  const memberCount = useAppSelector(selectMembers).size;
  const isFull = memberCount >= plan.seats;
  const hasOutgrownBooking = autoRenews && bookedPlan && memberCount > bookedPlan.seats;
  return (
    <>
      {isFull && <Notice tone="warning" message={t('subscription.current.seatsFull')} />}
      {hasOutgrownBooking && (
        <Notice tone="warning" message={t('subscription.current.bookedTooSmall')} />
      )}
      <Group
        caption={t('subscription.current.caption')}
        footer={status.mayManage ? undefined : t('subscription.current.buyerOnly', { name })}
      >
        <ListRow label={words.seats(plan.seats)} value={words.price(plan, status.priceList)} />
        <>
          <SeatsRow limit={plan.seats} opensTeam />
          <SeatHolders />
        </>
        <ListRow label={t('subscription.current.buyer')} value={name} />
      </Group>
    </>
  );
}
