import { type Offer, type PriceList } from '@baton/domain';
import { type ReactNode } from 'react';

import { Group, ListRow, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

import { usePlanWords } from './usePlanWords';

interface Props {
  offer: Offer;
  priceList: PriceList;
  caption?: string;
  firstRow: ReactNode;
  button: ReactNode;
}

/** When an order starts, when it renews and what it costs, around the button that places it. */
export function OfferSummary({ offer, priceList, caption, firstRow, button }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const words = usePlanWords();
  return (
    <>
      <Group
        caption={caption}
        footer={offer.action === 'upgrade' ? t('subscription.summary.prorated') : undefined}
      >
        {firstRow}
        <ListRow
          label={t('subscription.summary.starts')}
          value={offer.startsAt ? words.date(offer.startsAt) : t('common.today')}
        />
        <ListRow label={t('subscription.summary.renews')} value={words.date(offer.renewsAt)} />
        <ListRow
          label={t('subscription.summary.dueToday')}
          value={format.price(offer.dueToday, priceList.currency)}
          valueColor="text"
        />
      </Group>
      {button}
      <Text variant="detail" color="textMuted" centered>
        {words.terms(offer.plan, priceList, offer.startsAt ?? offer.renewsAt)}
      </Text>
    </>
  );
}
