import { type Offer, type Plan, type PriceList } from '@baton/domain';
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
  const { interimPlan } = offer;
  const renewal = words.date(offer.renewsAt);
  const stage = (label: string, plan: Plan): ReactNode => (
    <ListRow label={label} subtitle={words.plan(plan)} value={words.price(plan, priceList)} />
  );
  return (
    <>
      <Group
        caption={caption}
        footer={offer.action === 'upgrade' ? t('subscription.summary.prorated') : undefined}
      >
        {firstRow}
        {interimPlan ? (
          stage(t('subscription.summary.fromToday'), interimPlan)
        ) : (
          <ListRow
            label={t('subscription.summary.starts')}
            value={offer.startsAt ? words.date(offer.startsAt) : t('common.today')}
          />
        )}
        {interimPlan ? (
          stage(t('subscription.summary.fromDate', { date: renewal }), offer.plan)
        ) : (
          <ListRow label={t('subscription.summary.renews')} value={renewal} />
        )}
        <ListRow
          label={t('subscription.summary.dueToday')}
          value={format.price(offer.dueToday, priceList.currency)}
          valueColor="text"
        />
      </Group>
      {button}
      <Text variant="detail" color="textMuted" centered>
        {offer.endsTrial ? `${t('subscription.summary.endsTrial')}\n` : null}
        {words.terms(offer.plan, priceList, offer.startsAt ?? offer.renewsAt)}
      </Text>
    </>
  );
}
