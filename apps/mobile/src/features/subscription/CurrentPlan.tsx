import { type BillingStatus, type Plan } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { useMemberName } from '@/components/task/useMemberName';
import { Group, ListRow, Notice } from '@/components/ui';
import { selectMembers, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { SeatsRow } from './SeatsRow';
import { usePlanWords } from './usePlanWords';

export function CurrentPlan({ plan, status }: { plan: Plan; status: BillingStatus }): ReactNode {
  const t = useT();
  const words = usePlanWords();
  const name = useMemberName()(status.subscription.buyerId);
  const isFull = useAppSelector(selectMembers).size >= plan.seats;
  return (
    <>
      {isFull && <Notice tone="warning" message={t('subscription.current.seatsFull')} />}
      <Group
        caption={t('subscription.current.caption')}
        footer={status.mayManage ? undefined : t('subscription.current.buyerOnly', { name })}
      >
        <ListRow label={words.seats(plan.seats)} value={words.price(plan, status.priceList)} />
        <SeatsRow limit={plan.seats} onPress={() => router.push('/team')} />
        <ListRow label={t('subscription.current.buyer')} value={name} />
      </Group>
    </>
  );
}
