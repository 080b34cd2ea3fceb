import {
  accessEndOf,
  type Company,
  daysLeftUntil,
  FIRST_WARNING_DAYS,
  isSubscriptionExpired,
  phaseOf,
  type Subscription,
  type SubscriptionPhase,
} from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Meter, Text } from '@/components/ui';
import { selectCompany, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing, type Tone } from '@/theme';

import { usePlanWords } from './usePlanWords';

/** As much of the state as every member's copy of the company tells. */
function publicPhaseOf(company: Company, now: number): SubscriptionPhase {
  if (isSubscriptionExpired(company, now)) return 'expired';
  if (company.subscriptionStatus === 'trial') return 'trial';
  return company.subscriptionRenews ? 'active' : 'ending';
}

function badgeOf(
  phase: SubscriptionPhase,
  daysLeft: number,
): { kind: 'ends' | 'renews' | 'ended'; tone?: Tone } {
  if (phase === 'active' || phase === 'change_booked') return { kind: 'renews', tone: 'success' };
  if (phase === 'expired') return { kind: 'ended', tone: 'danger' };
  if (phase === 'payment_problem') return { kind: 'ends', tone: 'danger' };
  return { kind: 'ends', tone: daysLeft <= FIRST_WARNING_DAYS ? 'warning' : undefined };
}

/** Without `subscription` (a member, or no connection) it shows what the company's row says. */
export function StateCard({ subscription }: { subscription?: Subscription }): ReactNode {
  const t = useT();
  const words = usePlanWords();
  const company = useAppSelector(selectCompany);
  const minute = useAppSelector(selectNow);
  const start = Date.parse(subscription?.periodStart ?? company.createdAt);
  // The app's clock ticks by the minute, so it can lag behind a period that has just begun.
  const now = Math.max(minute, start);
  const phase = subscription ? phaseOf(subscription, now) : publicPhaseOf(company, now);
  const end = subscription
    ? accessEndOf(subscription)
    : (company.subscriptionExpiresAt ?? company.createdAt);
  const date = words.date(end);
  const daysLeft = daysLeftUntil(end, now);
  // A pending order changes nothing yet, so the badge still tells where the company stands.
  const badge = badgeOf(phase === 'pending' ? publicPhaseOf(company, now) : phase, daysLeft);
  const comingPlan = subscription?.pendingOrder?.plan ?? subscription?.bookedPlan;
  // The company's row does not tell a cancelled plan from a failed payment, so name neither.
  const explained = !subscription && phase === 'ending' ? 'trial' : phase;
  const title = t(`subscription.state.${phase}`, { count: daysLeft });

  return (
    <Card testID="subscription-state">
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Chip label={t(`subscription.badge.${badge.kind}`, { date })} tone={badge.tone} />
      </View>
      {subscription && phase !== 'expired' && phase !== 'pending' && (
        <Meter
          label={t('subscription.periodUsed')}
          value={now - start}
          max={Date.parse(end) - start}
          color={phase === 'payment_problem' ? 'danger' : 'accent'}
        />
      )}
      <Text variant="detail" color="textMuted">
        {t(`subscription.explain.${explained}`, {
          date,
          plan: comingPlan ? words.plan(comingPlan) : '',
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
