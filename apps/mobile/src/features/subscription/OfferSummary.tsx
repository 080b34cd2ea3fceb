import { type Offer, type PriceList } from '@baton/domain';
import { type ReactNode } from 'react';

import { Group, ListRow } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

import { usePlanWords } from './usePlanWords';

interface Props {
  offer: Offer;
  priceList: PriceList;
  caption?: string;
  /** The first row. */
  children: ReactNode;
}

/** When an order starts, when it renews and what it costs. */
export function OfferSummary({ offer, priceList, caption, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const words = usePlanWords();
  const terms = t('subscription.summary.terms', {
    price: words.price(offer.plan, priceList),
    date: words.date(offer.startsAt ?? offer.renewsAt),
  });
  return (
    <Group
      caption={caption}
      footer={offer.action === 'upgrade' ? `${t('subscription.summary.prorated')} ${terms}` : terms}
    >
      {children}
      <ListRow
        label={t('subscription.summary.starts')}
        value={offer.startsAt ? words.date(offer.startsAt) : t('common.today')}
      />
      <ListRow
        label={t('subscription.summary.renews')}
        value={t('subscription.summary.untilCancelled', { date: words.date(offer.renewsAt) })}
      />
      <ListRow
        label={t('subscription.summary.dueToday')}
        value={format.price(offer.dueToday, priceList.currency)}
        valueColor="text"
      />
    </Group>
  );
}
