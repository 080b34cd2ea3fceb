import {
  type BillingStatus,
  isSamePlan,
  offerFor,
  type Plan,
  smallestPackFor,
} from '@baton/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SegmentedControl, Text } from '@/components/ui';
import { selectMembers, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { OfferSummary } from './OfferSummary';
import { PackList } from './PackList';
import { freeMonthsOf } from './packs';
import { SeatsRow } from './SeatsRow';
import { type Billing } from './useBilling';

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
  const memberCount = useAppSelector(selectMembers).size;
  const now = useAppSelector(selectNow);
  const [picked, pick] = useState<Plan | null>(null);
  const wanted: Plan = picked ??
    subscription.bookedPlan ??
    current ?? { seats: 1, period: 'monthly' };
  const seatsNeeded = Math.max(wanted.seats, memberCount);
  const pack = smallestPackFor(priceList.packs, seatsNeeded);
  const chosen = { ...wanted, seats: pack?.seats ?? seatsNeeded };
  const isAgreed = current && isSamePlan(chosen, subscription.bookedPlan ?? current);
  const offer = pack && !isAgreed && offerFor(chosen, { subscription, priceList }, now);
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
          chosen={chosen}
          onChoose={pick}
        />
      </View>
      {offer && (
        <>
          <OfferSummary
            offer={offer}
            priceList={priceList}
            caption={t('subscription.summary.caption')}
          >
            <SeatsRow limit={chosen.seats} />
          </OfferSummary>
          <Button
            label={t(`subscription.actions.${offer.action}`)}
            disabled={!billing.canAct}
            onPress={() => billing.subscribe(offer.plan)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
