import { DAY_MS, type Instant } from '../time/zones';
import { type CompanySubscription } from './companyFields';
import { type Subscription } from './fold';
import { type Plan } from './plans';

export const GRACE_DAYS = 16;

export function accessEndOf(subscription: Subscription): Instant {
  return subscription.graceUntil ?? subscription.periodEnd;
}

export function hasAccess(subscription: Subscription, now: number): boolean {
  // A device whose clock is behind must still see a refund or an override as already done.
  return (
    Math.max(now, Date.parse(subscription.periodStart)) < Date.parse(accessEndOf(subscription))
  );
}

export function willRenew(subscription: Subscription): boolean {
  return subscription.autoRenews && subscription.graceUntil === null;
}

/** The plan that is running, or null in a trial, under an override and after the end. */
export function livePlanOf(subscription: Subscription, now: number): Plan | null {
  return willRenew(subscription) || hasAccess(subscription, now) ? subscription.plan : null;
}

/** What the company may do at this moment. Renewals that have come due must be in the log. */
export function entitlementOf(subscription: Subscription, now: number): CompanySubscription {
  const isLive = hasAccess(subscription, now);
  const liveStatus = subscription.isTrial ? 'trial' : 'active';
  return {
    subscriptionStatus: isLive ? liveStatus : 'expired',
    subscriptionExpiresAt: accessEndOf(subscription),
    subscriptionRenews: isLive && willRenew(subscription),
    seatLimit: isLive ? (subscription.plan?.seats ?? null) : null,
  };
}

export type SubscriptionPhase =
  'trial' | 'active' | 'change_booked' | 'ending' | 'pending' | 'payment_problem' | 'expired';

/** The state an administrator is shown. It is finer than the company's three statuses. */
export function phaseOf(subscription: Subscription, now: number): SubscriptionPhase {
  if (subscription.pendingOrder) return 'pending';
  // A copy made before a renewal still says that it renews.
  if (willRenew(subscription)) return subscription.bookedPlan ? 'change_booked' : 'active';
  if (!hasAccess(subscription, now)) return 'expired';
  if (subscription.isTrial) return 'trial';
  return subscription.autoRenews ? 'payment_problem' : 'ending';
}

/** A started day counts, so the last hours read "1 day left". */
export function daysLeftUntil(end: Instant, now: number): number {
  return Math.max(0, Math.ceil((Date.parse(end) - now) / DAY_MS));
}

export const FIRST_WARNING_DAYS = 7;

export type EndWarning = 'ends_in_7_days' | 'ends_in_3_days' | 'ends_in_1_day' | 'expired';

/** The warning that applies now. Earlier ones that were missed are not made up for. */
export function endWarningOf(company: CompanySubscription, now: number): EndWarning | null {
  if (company.subscriptionStatus === 'expired') return 'expired';
  if (company.subscriptionRenews || !company.subscriptionExpiresAt) return null;
  const daysLeft = daysLeftUntil(company.subscriptionExpiresAt, now);
  if (daysLeft === 0) return 'expired';
  if (daysLeft === 1) return 'ends_in_1_day';
  if (daysLeft <= 3) return 'ends_in_3_days';
  return daysLeft <= FIRST_WARNING_DAYS ? 'ends_in_7_days' : null;
}
