import {
  type BillingStatus,
  isSamePlan,
  offerFor,
  type Plan,
  smallestPackFor,
} from '@baton/domain';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SegmentedControl, Text } from '@/components/ui';
import { selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { OfferSummary } from './OfferSummary';
import { PackList } from './PackList';
import { freeMonthsOf } from './packs';
import { ScrollContext } from './RevealingScroll';
import { SeatsRow } from './SeatsRow';
import { type Billing } from './useBilling';
import { useSeatCounts } from './useSeatCounts';

interface Props {
  billing: Billing;
  status: BillingStatus;
  current: Plan | null;
}

export function PlanChooser({
  billing,
  status: { priceList, subscription },
  current,
}: Props): ReactNode {
  const t = useT();
  const { used: memberCount, invited } = useSeatCounts();
  const now = useAppSelector(selectNow);
  const [picked, pick] = useState<Plan | null>(null);
  const scroll = use(ScrollContext);
  const summary = useRef<View>(null);
  // A moved tick looks like a finished change, unless the button that makes it is in sight.
  useEffect(() => {
    if (picked && summary.current) scroll?.reveal(summary.current);
  }, [picked, scroll]);
  const booked = subscription.autoRenews ? subscription.bookedPlan : null;
  const agreed = current && (booked ?? current);
  const wanted: Plan = picked ?? agreed ?? { seats: 1, period: 'monthly' };
  // Somebody is waiting for a seat, so start from the pack that lets them in.
  const needsRoom = !picked && invited > 0 && memberCount >= (current?.seats ?? Infinity);
  const seatsNeeded = Math.max(wanted.seats, memberCount + (needsRoom ? 1 : 0));
  const pack = smallestPackFor(priceList.packs, seatsNeeded);
  const chosen = { ...wanted, seats: pack?.seats ?? seatsNeeded };
  const offer =
    pack && !isSamePlan(chosen, agreed) && offerFor(chosen, { subscription, priceList }, now);
  const freeMonths = freeMonthsOf(priceList.packs);
  const yearly =
    freeMonths > 0
      ? t('subscription.packs.yearlySaving', { count: freeMonths })
      : t('subscription.packs.yearly');

  return (
    <>
      <View style={styles.choices}>
        <Text role="heading" variant="section" color="textMuted" style={styles.caption}>
          {current
            ? t('subscription.packs.changeCaption')
            : t('subscription.packs.caption', { count: memberCount })}
        </Text>
        <SegmentedControl<Plan['period']>
          label={t('subscription.packs.period')}
          options={[
            { value: 'monthly', label: t('subscription.packs.monthly') },
            { value: 'yearly', label: yearly },
          ]}
          value={chosen.period}
          onChange={(period) => pick({ ...chosen, period })}
        />
        <PackList
          priceList={priceList}
          memberCount={memberCount}
          current={current}
          booked={booked}
          chosen={chosen}
          onChoose={pick}
        />
      </View>
      {offer && (
        <View ref={summary} style={styles.summary}>
          <OfferSummary
            offer={offer}
            priceList={priceList}
            caption={t('subscription.summary.caption')}
            firstRow={<SeatsRow limit={chosen.seats} opensTeam={!current} />}
            button={
              <Button
                label={t(`subscription.actions.${offer.action}`)}
                disabled={!billing.canAct}
                onPress={() => billing.subscribe(offer.plan)}
              />
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  summary: { gap: spacing.lg },
  caption: { paddingHorizontal: spacing.xs },
});
