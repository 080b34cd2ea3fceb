import {
  type BillingEvent,
  type BillingFact,
  DAY_MS,
  GRACE_DAYS,
  hasAccess,
  isSamePlan,
  periodEnd,
  type Plan,
  type PurchaseResult,
  startsAtOnce,
  type Subscription,
  toInstant,
  willRenew,
} from '@baton/domain';

// The local store's decisions. It takes no payment; in all else it acts as an app store does.

const PAYMENT_RETRY_DAYS = 60;

export type Order = { plan: Plan; buyerId: string };

/** What the operator has told the store to answer to the next charge. */
export type ChargeAnswer = 'declined' | 'pending';

export function ownsLivePlan(subscription: Subscription, now: number): boolean {
  return subscription.plan !== null && (willRenew(subscription) || hasAccess(subscription, now));
}

function nextPeriod(subscription: Subscription, plan: Plan): { plan: Plan; paidUntil: string } {
  const next = subscription.bookedPlan ?? plan;
  const paidUntil = periodEnd(next.period, subscription.periodEnd, subscription.cycleStart);
  return { plan: next, paidUntil };
}

/** The next renewal, dated when it fell due and not when it was noticed. */
export function dueRenewal(
  subscription: Subscription,
  now: number,
): Omit<BillingEvent, 'sequence'> | null {
  const { plan } = subscription;
  if (!plan || !willRenew(subscription) || hasAccess(subscription, now)) return null;
  return {
    at: subscription.periodEnd,
    fact: { type: 'renewed', ...nextPeriod(subscription, plan) },
  };
}

/** Grace follows the paid time, so a failure reported early takes none of it. */
export function failedRenewal(subscription: Subscription): BillingFact | null {
  if (!willRenew(subscription)) return null;
  const graceUntil = toInstant(Date.parse(subscription.periodEnd) + GRACE_DAYS * DAY_MS);
  return { type: 'renewal_failed', graceUntil };
}

/** Inside grace the renewal date stays. After it a new cycle starts. */
export function recovery(subscription: Subscription, now: number): BillingFact | null {
  const { plan, cycleStart } = subscription;
  const paidEnd = Date.parse(subscription.periodEnd);
  if (!plan || !subscription.graceUntil || !subscription.autoRenews) return null;
  if (now >= paidEnd + PAYMENT_RETRY_DAYS * DAY_MS) return null;
  if (now < paidEnd) {
    return { type: 'recovered', plan, paidUntil: subscription.periodEnd, cycleStart };
  }
  const restart = { periodEnd: toInstant(now), cycleStart: toInstant(now) };
  const basis = hasAccess(subscription, now) ? subscription : { ...subscription, ...restart };
  return { type: 'recovered', ...nextPeriod(basis, plan), cycleStart: basis.cycleStart };
}

export type Sale = PurchaseResult & { facts: BillingFact[] };

/** What an order leads to when its payment goes through. */
export function sell(subscription: Subscription, order: Order, now: number): Sale {
  const current = subscription.plan;
  if (!current || !ownsLivePlan(subscription, now)) {
    const paidUntil = periodEnd(order.plan.period, toInstant(now));
    return { outcome: 'purchased', facts: [{ type: 'purchased', ...order, paidUntil }] };
  }
  const recovered = recovery({ ...subscription, autoRenews: true }, now);
  const arrears = recovered ? [recovered] : [];
  if (startsAtOnce(order.plan, current)) {
    return { outcome: 'purchased', facts: [...arrears, { type: 'changed', ...order }] };
  }
  if (isSamePlan(order.plan, subscription.bookedPlan ?? current) && subscription.autoRenews) {
    return { outcome: recovered ? 'purchased' : 'already_owned', facts: arrears };
  }
  return { outcome: 'scheduled', facts: [...arrears, { type: 'change_booked', ...order }] };
}

export function unpaidSale(answer: ChargeAnswer, order: Order): Sale {
  const facts: BillingFact[] = answer === 'pending' ? [{ type: 'purchase_pending', ...order }] : [];
  return { outcome: answer, facts };
}
