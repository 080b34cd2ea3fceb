import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS, toInstant } from '../time/zones';
import { endWarningOf, entitlementOf, phaseOf } from './entitlement';
import { type BillingEvent, type BillingFact } from './events';
import { foldSubscription } from './fold';
import { periodEnd, type Plan } from './plans';

const CREATED = '2027-01-01T09:00:00.000Z';
const BOUGHT = '2027-01-31T09:00:00.000Z';
const plan: Plan = { seats: 10, period: 'monthly' };
const order = { plan, buyerId: 'alena' };
const purchase: BillingFact = {
  type: 'purchased',
  ...order,
  paidUntil: periodEnd('monthly', BOUGHT),
};

const logOf = (facts: BillingFact[]): BillingEvent[] =>
  facts.map((fact, index) => ({ sequence: index + 1, at: BOUGHT, fact }));
const after = (...facts: BillingFact[]) => foldSubscription(CREATED, logOf(facts));

describe('entitlement', () => {
  it('ends the trial at the exact moment, 14 days on', () => {
    const end = Date.parse('2027-01-15T09:00:00Z');
    expect(entitlementOf(after(), end - 1).subscriptionStatus).toBe('trial');
    expect(entitlementOf(after(), end).subscriptionStatus).toBe('expired');
  });

  it('returns to the 31st after a short month', () => {
    const february = periodEnd('monthly', BOUGHT);
    expect(february).toBe('2027-02-28T09:00:00.000Z');
    expect(periodEnd('monthly', february, BOUGHT)).toBe('2027-03-31T09:00:00.000Z');
    expect(periodEnd('yearly', '2028-02-29T23:30:00.000Z')).toBe('2029-02-28T23:30:00.000Z');
  });

  it.each<[string, BillingFact[]]>([
    ['active', [purchase]],
    ['ending', [purchase, { type: 'cancelled' }]],
    ['active', [purchase, { type: 'cancelled' }, { type: 'resumed' }]],
    ['change_booked', [purchase, { type: 'change_booked', ...order, plan: { ...plan, seats: 5 } }]],
    ['payment_problem', [purchase, { type: 'renewal_failed', graceUntil: '2027-03-16T09:00:00Z' }]],
    ['pending', [{ type: 'purchase_pending', ...order }]],
    ['expired', [purchase, { type: 'refunded' }]],
    ['active', [{ type: 'overridden', status: 'expired', until: BOUGHT }, purchase]],
  ])('is %s after log %#', (phase, facts) => {
    expect(phaseOf(after(...facts), Date.parse(BOUGHT))).toBe(phase);
  });

  it('warns at 7, 3 and 1 days and on expiry', () => {
    const trial = entitlementOf(after(), Date.parse(CREATED));
    const warnings = [6, 7, 11, 13, 14].map((day) =>
      endWarningOf(trial, Date.parse(CREATED) + day * DAY_MS),
    );
    expect(warnings).toEqual([
      null,
      'ends_in_7_days',
      'ends_in_3_days',
      'ends_in_1_day',
      'expired',
    ]);
  });

  it('gives exactly the months paid for, with events repeated and out of order', () => {
    const deliveries = fc
      .array(fc.constantFrom('renewed', 'cancelled', 'resumed', 'changed', 'change_booked'))
      .chain((types) => {
        let paidUntil = periodEnd('monthly', BOUGHT);
        const later = types.map((type, index): BillingFact => {
          if (type === 'cancelled' || type === 'resumed') return { type };
          if (type !== 'renewed') return { type, ...order, plan: { ...plan, seats: index + 1 } };
          paidUntil = periodEnd('monthly', paidUntil, BOUGHT);
          return { type, plan, paidUntil };
        });
        const log = logOf([purchase, ...later]);
        const delivered = fc.array(fc.constantFrom(...log)).chain((repeats) => {
          const all = [...log, ...repeats];
          return fc.shuffledSubarray(all, { minLength: all.length });
        });
        return fc.tuple(fc.constant(log), delivered);
      });

    fc.assert(
      fc.property(deliveries, ([log, delivered]) => {
        const subscription = foldSubscription(CREATED, delivered);
        expect(subscription).toEqual(foldSubscription(CREATED, log));
        const monthsPaid = log.filter(({ fact }) => 'paidUntil' in fact).length;
        const lastDayOfPaidMonth = Date.UTC(2027, monthsPaid + 1, 0, 9);
        expect(subscription.periodEnd).toBe(toInstant(lastDayOfPaidMonth));
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
