import {
  type Instant,
  isSamePlan,
  type Pack,
  periodEnd,
  type Plan,
  type PriceList,
  smallestPackFor,
  startsAtOnce,
  type Subscription,
  toInstant,
} from '@baton/domain';

/** What ordering a plan would do, so that it can be shown before the store's sheet opens. */
export interface Offer {
  plan: Plan;
  action: 'subscribe' | 'upgrade' | 'book' | 'keep';
  /** Null when it starts today. */
  startsAt: Instant | null;
  renewsAt: Instant;
}

/** Null when the company already has this plan, or has booked it. */
export function offerFor(
  plan: Plan,
  current: Plan | null,
  subscription: Subscription,
  now: number,
): Offer | null {
  if (!current) {
    const renewsAt = periodEnd(plan.period, toInstant(now));
    return { plan, action: 'subscribe', startsAt: null, renewsAt };
  }
  const renewal = subscription.periodEnd;
  if (isSamePlan(plan, subscription.bookedPlan ?? current)) return null;
  if (isSamePlan(plan, current)) return { plan, action: 'keep', startsAt: null, renewsAt: renewal };
  if (startsAtOnce(plan, current)) {
    return { plan, action: 'upgrade', startsAt: null, renewsAt: renewal };
  }
  const renewsAt = periodEnd(plan.period, renewal, subscription.cycleStart);
  return { plan, action: 'book', startsAt: renewal, renewsAt };
}

/** The pack in question with one neighbour on each side. */
export function packsAround(packs: Pack[], seats: number): Pack[] {
  const index = packs.findIndex((pack) => pack.seats === seats);
  const first = Math.max(0, index - 1);
  return packs.slice(first, first + 3);
}

/** The whole months that a year saves in every pack. */
export function freeMonthsOf(packs: Pack[]): number {
  return Math.floor(Math.min(...packs.map((pack) => 12 - pack.yearly / pack.monthly)));
}

export function priceOf(plan: Plan, priceList: PriceList): number | undefined {
  return smallestPackFor(priceList.packs, plan.seats)?.[plan.period];
}
