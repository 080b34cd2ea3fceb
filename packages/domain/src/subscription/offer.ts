import { type Instant, toInstant } from '../time/zones';
import { hasAccess, livePlanOf } from './entitlement';
import { type Subscription } from './fold';
import { isSamePlan, periodEnd, type Plan, type PriceList, priceOf, upgradeOf } from './plans';

/** What ordering a plan would do and cost, so that it can be shown before the order. */
export interface Offer {
  plan: Plan;
  action: 'subscribe' | 'upgrade' | 'book' | 'keep' | 'retryPayment';
  /** Null when it starts today. */
  startsAt: Instant | null;
  renewsAt: Instant;
  dueToday: number;
  /** What runs until the renewal, when the seats start today and the billing period only then. */
  interimPlan?: Plan;
  /** The paid period replaces what is left of the trial. */
  endsTrial?: boolean;
}

/** The unused share of the period's price difference, rounded to cents. */
function prorated(difference: number, subscription: Subscription, now: number): number {
  const end = Date.parse(subscription.periodEnd);
  const shareLeft = Math.min(1, (end - now) / (end - Date.parse(subscription.periodStart)));
  return Math.round(Math.max(0, difference) * Math.max(0, shareLeft) * 100) / 100;
}

export function offerFor(
  plan: Plan,
  { subscription, priceList }: { subscription: Subscription; priceList: PriceList },
  now: number,
): Offer {
  const price = (priced: Plan): number => priceOf(priced, priceList) ?? 0;
  const current = livePlanOf(subscription, now);
  const today = { plan, startsAt: null };
  if (!current) {
    const renewsAt = periodEnd(plan.period, toInstant(now));
    const endsTrial = subscription.isTrial && hasAccess(subscription, now);
    return { ...today, action: 'subscribe', renewsAt, dueToday: price(plan), endsTrial };
  }

  const renewal = subscription.periodEnd;
  const nextRenewal = periodEnd(plan.period, renewal, subscription.cycleStart);
  if (subscription.graceUntil && now >= Date.parse(renewal)) {
    return { ...today, action: 'retryPayment', renewsAt: nextRenewal, dueToday: price(plan) };
  }
  const upgrade = upgradeOf(plan, current);
  if (upgrade) {
    const dueToday = prorated(price(upgrade) - price(current), subscription, now);
    const interimPlan = isSamePlan(upgrade, plan) ? undefined : upgrade;
    return { ...today, action: 'upgrade', renewsAt: renewal, dueToday, interimPlan };
  }
  if (isSamePlan(plan, current))
    return { ...today, action: 'keep', renewsAt: renewal, dueToday: 0 };
  return { plan, action: 'book', startsAt: renewal, renewsAt: nextRenewal, dueToday: 0 };
}
