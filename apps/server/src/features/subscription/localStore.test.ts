import {
  BILLING_PERIODS,
  type BillingEvent,
  type BillingFact,
  DAY_MS,
  foldSubscription,
  livePlanOf,
  offerFor,
  type Plan,
  priceListSchema,
  type Subscription,
  toInstant,
} from '@baton/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dueEvent, sell, unpaidSale } from './localStore';
import { STORE_EVENTS } from './operator';
import { DEFAULT_PRICE_LIST as priceList } from './priceList';

const CREATED = '2027-01-31T09:00:00.000Z';

/** One company's log and clock, with no database. */
function openStore() {
  const events: BillingEvent[] = [];
  let now = Date.parse(CREATED);
  const subscription = () => foldSubscription(CREATED, events);
  function record(facts: BillingFact[] | null, at = toInstant(now)) {
    for (const fact of facts ?? []) events.push({ sequence: events.length + 1, at, fact });
  }
  return {
    subscription,
    record,
    now: () => now,
    offer: (plan: Plan) => offerFor(plan, { subscription: subscription(), priceList }, now),
    buy: (plan: Plan) => record(sell(subscription(), { plan, buyerId: 'alena' }, now).facts),
    feed: (event: keyof typeof STORE_EVENTS) => record(STORE_EVENTS[event](subscription(), now)),
    wait(days: number) {
      now += days * DAY_MS;
      for (let due; (due = dueEvent(subscription(), now));) record([due.fact], due.at);
    },
  };
}

const daysPaid = ({ periodStart, periodEnd }: Subscription) =>
  (Date.parse(periodEnd) - Date.parse(periodStart)) / DAY_MS;

it('charges an upgrade only the difference for the days that are left', () => {
  const store = openStore();
  store.buy({ seats: 10, period: 'monthly' });
  store.wait(21);
  expect(store.offer({ seats: 25, period: 'monthly' })).toMatchObject({
    action: 'upgrade',
    dueToday: (100 - 45) * (7 / 28),
    renewsAt: '2027-02-28T09:00:00.000Z',
  });
});

it('adds seats at once but changes the billing period only at renewal', () => {
  const store = openStore();
  store.buy({ seats: 5, period: 'yearly' });
  const wanted: Plan = { seats: 1000, period: 'monthly' };
  expect(store.offer(wanted).dueToday).toBe(24_000 - 250);
  store.buy(wanted);
  expect(store.subscription()).toMatchObject({
    plan: { seats: 1000, period: 'yearly' },
    bookedPlan: wanted,
  });
  store.wait(365);
  expect(store.subscription()).toMatchObject({
    plan: wanted,
    periodEnd: '2028-02-29T09:00:00.000Z',
  });
});

it('keeps every offer, and neither loses nor invents paid time, whatever happens', () => {
  const plans = fc.record({
    seats: fc.constantFrom(5, 10, 25),
    period: fc.constantFrom(...BILLING_PERIODS),
  });
  const steps = fc.oneof(
    fc.record({ buy: plans }),
    fc.record({ hold: plans }),
    fc.record({ wait: fc.constantFrom(1, 10, 29, 40, 370) }),
    fc.record({ feed: fc.constantFrom('approve', 'fail-renewal', 'recover') }),
    fc.record({ cancel: fc.constant(true) }),
  );

  fc.assert(
    fc.property(fc.array(steps, { maxLength: 25, size: 'max' }), (life) => {
      const store = openStore();
      for (const step of life) {
        const before = store.subscription();
        if ('wait' in step) store.wait(step.wait);
        if ('feed' in step) store.feed(step.feed);
        if ('cancel' in step) store.record([{ type: 'cancelled' }]);
        if ('hold' in step) {
          store.record(unpaidSale('pending', { plan: step.hold, buyerId: 'alena' }).facts);
        }
        if ('buy' in step) {
          const { startsAt, renewsAt } = store.offer(step.buy);
          store.buy(step.buy);
          const { periodEnd, plan, bookedPlan, autoRenews, graceUntil } = store.subscription();
          expect([autoRenews, graceUntil]).toEqual([true, null]);
          expect(periodEnd).toBe(startsAt ?? renewsAt);
          expect(bookedPlan ?? plan).toEqual(step.buy);
          if (!startsAt) expect(plan?.seats).toBe(step.buy.seats);
        }

        const after = store.subscription();
        if ('feed' in step && step.feed === 'approve') expect(after.pendingOrder).toBeNull();
        if (before.plan) expect(after.periodEnd >= before.periodEnd).toBe(true);
        const plan = livePlanOf(after, store.now());
        const lengths = plan?.period === 'yearly' ? [365, 366] : [28, 29, 30, 31];
        if (plan) expect(lengths).toContain(daysPaid(after));
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});

it.each([{ termsUrl: 'javascript:alert(1)' }, { packs: [priceList.packs[0], priceList.packs[0]] }])(
  'refuses a price list with %o',
  (fault) => {
    expect(priceListSchema.safeParse({ ...priceList, ...fault }).success).toBe(false);
  },
);

it('offers what it then sells when the seats and the period change together', () => {
  const store = openStore();
  store.buy({ seats: 5, period: 'monthly' });
  expect(store.offer({ seats: 25, period: 'monthly' }).interimPlan).toBeUndefined();
  const offer = store.offer({ seats: 25, period: 'yearly' });
  store.buy(offer.plan);
  expect(store.subscription()).toMatchObject({
    plan: offer.interimPlan,
    bookedPlan: offer.plan,
    periodEnd: offer.renewsAt,
  });
});

it('says that a purchase ends the trial only while the trial runs', () => {
  const store = openStore();
  const plan = { seats: 5, period: 'monthly' } as const;
  expect(store.offer(plan).endsTrial).toBe(true);
  store.wait(14);
  expect(store.offer(plan).endsTrial).toBe(false);
});
