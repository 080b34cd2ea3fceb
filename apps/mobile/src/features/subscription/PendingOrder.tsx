import { type PriceList, type Subscription } from '@baton/domain';
import { type ReactNode } from 'react';

import { useMemberName } from '@/components/task/useMemberName';
import { Group, ListRow } from '@/components/ui';
import { useT } from '@/i18n';

import { usePlanWords } from './usePlanWords';

interface Props {
  order: NonNullable<Subscription['pendingOrder']>;
  priceList: PriceList;
}

export function PendingOrder({ order: { plan, buyerId }, priceList }: Props): ReactNode {
  const t = useT();
  const words = usePlanWords();
  const nameOf = useMemberName();
  return (
    <Group caption={t('subscription.summary.caption')}>
      <ListRow label={words.seats(plan.seats)} value={words.price(plan, priceList)} />
      <ListRow label={t('subscription.current.buyer')} value={nameOf(buyerId)} />
    </Group>
  );
}
