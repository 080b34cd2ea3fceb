import { type BillingStatus, type Plan, smallestPackFor } from '@baton/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Group, ListRow, SegmentedControl, Text } from '@/components/ui';
import { selectMembers, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { freeMonthsOf, offerFor } from './offer';
import { PackList } from './PackList';
import { SeatsRow } from './SeatsRow';
import { type Billing } from './useBilling';
import { usePlanWords } from './usePlanWords';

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
  const words = usePlanWords();
  const memberCount = useAppSelector(selectMembers).size;
  const now = useAppSelector(selectNow);
  const [picked, pick] = useState<Plan | null>(null);
  const wanted: Plan = picked ??
    subscription.bookedPlan ??
    current ?? { seats: 1, period: 'monthly' };
  const seatsNeeded = Math.max(wanted.seats, memberCount);
  const chosen = {
    ...wanted,
    seats: smallestPackFor(priceList.packs, seatsNeeded)?.seats ?? seatsNeeded,
  };
  const offer = offerFor(chosen, current, subscription, now);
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
          <Group caption={t('subscription.summary.caption')}>
            <SeatsRow limit={chosen.seats} />
            <ListRow
              label={t('subscription.summary.starts')}
              value={offer.startsAt ? words.date(offer.startsAt) : t('common.today')}
            />
            <ListRow
              label={t('subscription.summary.renews')}
              value={t('subscription.summary.untilCancelled', { date: words.date(offer.renewsAt) })}
            />
          </Group>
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
