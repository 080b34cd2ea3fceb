import * as z from 'zod';

import { instantSchema } from '../schemas/fields';
import { DAY_MS, type Instant, toInstant } from '../time/zones';
import { TRIAL_DAYS } from './companyFields';
import { type BillingEvent } from './events';
import { isSamePlan, type Plan, planSchema } from './plans';

export const subscriptionSchema = z.object({
  isTrial: z.boolean(),
  periodStart: instantSchema,
  periodEnd: instantSchema,
  /** The moment whose day of the month the renewals keep. */
  cycleStart: instantSchema,
  /** Set from a failed renewal until the payment recovers. */
  graceUntil: instantSchema.nullable(),
  autoRenews: z.boolean(),
  /** Null in a trial and under an operator's override. */
  plan: planSchema.nullable(),
  bookedPlan: planSchema.nullable(),
  buyerId: z.string().nullable(),
  pendingOrder: z
    .object({ plan: planSchema, buyerId: z.string(), placedAt: instantSchema })
    .nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

function unpaidPeriod(start: Instant, end: Instant, isTrial: boolean): Subscription {
  return {
    isTrial,
    periodStart: start,
    periodEnd: end,
    cycleStart: start,
    graceUntil: null,
    autoRenews: false,
    plan: null,
    bookedPlan: null,
    buyerId: null,
    pendingOrder: null,
  };
}

/** A period that is paid late still starts where the last one ended, unless the cycle restarted. */
function paidUpTo(
  before: Subscription,
  plan: Plan,
  paidUntil: Instant,
  cycleStart: Instant,
): Subscription {
  const nextStart = cycleStart > before.periodEnd ? cycleStart : before.periodEnd;
  return {
    ...before,
    periodStart: paidUntil === before.periodEnd ? before.periodStart : nextStart,
    periodEnd: paidUntil,
    cycleStart,
    graceUntil: null,
    plan,
    bookedPlan: isSamePlan(plan, before.bookedPlan) ? null : before.bookedPlan,
  };
}

function applyEvent(before: Subscription, { at, fact }: BillingEvent): Subscription {
  switch (fact.type) {
    case 'purchase_pending':
      return { ...before, pendingOrder: { plan: fact.plan, buyerId: fact.buyerId, placedAt: at } };
    case 'approved':
    case 'declined':
      return { ...before, pendingOrder: null };
    case 'purchased':
      return {
        ...unpaidPeriod(at, fact.paidUntil, false),
        autoRenews: true,
        plan: fact.plan,
        buyerId: fact.buyerId,
      };
    case 'renewed':
      return paidUpTo(before, fact.plan, fact.paidUntil, before.cycleStart);
    case 'recovered':
      return paidUpTo(before, fact.plan, fact.paidUntil, fact.cycleStart);
    case 'changed':
      return {
        ...before,
        autoRenews: true,
        plan: fact.plan,
        bookedPlan: null,
        buyerId: fact.buyerId,
        pendingOrder: null,
      };
    case 'change_booked':
      return {
        ...before,
        autoRenews: true,
        bookedPlan: isSamePlan(fact.plan, before.plan) ? null : fact.plan,
        buyerId: fact.buyerId,
      };
    case 'cancelled':
      return { ...before, autoRenews: false };
    case 'resumed':
      return { ...before, autoRenews: true, buyerId: fact.buyerId ?? before.buyerId };
    case 'renewal_failed':
      return { ...before, graceUntil: fact.graceUntil };
    case 'refunded':
      return unpaidPeriod(at, at, false);
    case 'overridden':
      return unpaidPeriod(at, fact.until, fact.status === 'trial');
  }
}

/** The same subscription however often, and in whatever order, the events were delivered. */
export function foldSubscription(
  companyCreatedAt: Instant,
  events: readonly BillingEvent[],
): Subscription {
  const trialEnd = toInstant(Date.parse(companyCreatedAt) + TRIAL_DAYS * DAY_MS);
  return [...new Map(events.map((event) => [event.sequence, event])).values()]
    .sort((a, b) => a.sequence - b.sequence)
    .reduce(applyEvent, unpaidPeriod(companyCreatedAt, trialEnd, true));
}
