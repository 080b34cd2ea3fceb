import {
  type BillingEvent,
  type BillingFact,
  DAY_MS,
  GRACE_DAYS,
  hasAccess,
  isSamePlan,
  livePlanOf,
  periodEnd,
  type Plan,
  type PurchaseResult,
  type Subscription,
  toInstant,
  upgradeOf,
  willRenew,
} from '@baton/domain';

// The local store's decisions. It takes no payment; in all else it acts as an app store does.

const PAYMENT_RETRY_DAYS = 60;
const PENDING_ORDER_DAYS = 3;

export type Order = { plan: Plan; buyerId: string };

/** What the operator has told the store to answer to the next charge. */
export type ChargeAnswer = 'declined' | 'pending';

function nextPeriod(subscription: Subscription, plan: Plan): { plan: Plan; paidUntil: string } {
  const next = subscription.bookedPlan ?? plan;
  const paidUntil = periodEnd(next.period, subscription.periodEnd, subscription.cycleStart);
  return { plan: next, paidUntil };
}

type DatedFact = Omit<BillingEvent, 'sequence'>;

function dueRenewal(subscription: Subscription, now: number): DatedFact | null {
  const { plan } = subscription;
  if (!plan || !willRenew(subscription) || hasAccess(subscription, now)) return null;
  return {
    at: subscription.periodEnd,
    fact: { type: 'renewed', ...nextPeriod(subscription, plan) },
  };
}

/** An order that nobody approves must not block other purchases for ever. */
function lapsedOrder({ pendingOrder }: Subscription, now: number): DatedFact | null {
  if (!pendingOrder) return null;
  const lapse = Date.parse(pendingOrder.placedAt) + PENDING_ORDER_DAYS * DAY_MS;
  return now < lapse ? null : { at: toInstant(lapse), fact: { type: 'declined' } };
}

/** The next thing that time alone has brought, dated when it fell due and not when it was noticed. */
export function dueEvent(subscription: Subscription, now: number): DatedFact | undefined {
  return [dueRenewal(subscription, now), lapsedOrder(subscription, now)]
    .filter((event) => event !== null)
    .sort((a, b) => a.at.localeCompare(b.at))[0];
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

/** What must change for a running plan to renew as ordered, on the orderer's account. */
function changesFor(subscription: Subscription, current: Plan, order: Order): BillingFact[] {
  const booking: BillingFact = { type: 'change_booked', ...order };
  const upgrade = upgradeOf(order.plan, current);
  if (upgrade) {
    const change: BillingFact = { type: 'changed', ...order, plan: upgrade };
    return isSamePlan(upgrade, order.plan) ? [change] : [change, booking];
  }
  if (!isSamePlan(order.plan, subscription.bookedPlan ?? current)) return [booking];
  const isAsOrdered = subscription.autoRenews && subscription.buyerId === order.buyerId;
  return isAsOrdered ? [] : [{ type: 'resumed', buyerId: order.buyerId }];
}

/** What an order leads to when its payment goes through. Only "purchased" involves a charge. */
export function sell(subscription: Subscription, { plan, buyerId }: Order, now: number): Sale {
  const current = livePlanOf(subscription, now);
  if (!current) {
    const paidUntil = periodEnd(plan.period, toInstant(now));
    return { outcome: 'purchased', facts: [{ type: 'purchased', plan, buyerId, paidUntil }] };
  }
  const facts = changesFor(subscription, current, { plan, buyerId });
  const upgrade = upgradeOf(plan, current);
  const changed = { ...subscription, plan: upgrade ?? current, bookedPlan: plan, autoRenews: true };
  const arrears = recovery(changed, now);
  if (arrears) return { outcome: 'purchased', facts: [...facts, arrears] };
  if (upgrade) return { outcome: 'purchased', facts };
  return { outcome: facts.length > 0 ? 'scheduled' : 'already_owned', facts };
}

export function unpaidSale(answer: ChargeAnswer, order: Order): Sale {
  const facts: BillingFact[] = answer === 'pending' ? [{ type: 'purchase_pending', ...order }] : [];
  return { outcome: answer, facts };
}
