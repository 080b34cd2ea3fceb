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

const OVERRIDES = ['trial', 'active', 'expired'] as const;
const PLAN_STEPS = [
  'purchased',
  'renewed',
  'renewal_failed',
  'recovered',
  'cancelled',
  'resumed',
  'changed',
  'change_booked',
] as const;
const STEPS = [...PLAN_STEPS, 'refunded', ...OVERRIDES] as const;

/** A log made of those steps that can follow a purchase, and what it leaves the company with. */
function storyOf(steps: (typeof STEPS)[number][]) {
  const facts: BillingFact[] = [purchase];
  let paid = { months: 1, renews: true, isInGrace: false };
  /** What a refund or an operator has put in the plan's place. */
  let unpaid: { status: (typeof OVERRIDES)[number]; end: number } | undefined;
  const paidEnd = () => Date.UTC(2027, paid.months + 1, 0, 9);
  const graceEnd = () => paidEnd() + 16 * DAY_MS;
  const nextMonth = () => ({ plan, paidUntil: periodEnd('monthly', toInstant(paidEnd()), BOUGHT) });

  for (const [index, type] of steps.entries()) {
    if (type === 'trial' || type === 'active' || type === 'expired') {
      const days = type === 'expired' ? 0 : index + 1;
      unpaid = { status: type, end: Date.parse(BOUGHT) + days * DAY_MS };
      facts.push({ type: 'overridden', status: type, until: toInstant(unpaid.end) });
    } else if (unpaid) {
      if (type !== 'purchased') continue;
      facts.push(purchase);
      paid = { months: 1, renews: true, isInGrace: false };
      unpaid = undefined;
    } else if (type === 'refunded') {
      facts.push({ type });
      unpaid = { status: 'expired', end: Date.parse(BOUGHT) };
    } else if (type === 'cancelled' || type === 'resumed') {
      facts.push({ type });
      paid.renews = type === 'resumed';
    } else if (type === 'changed' || type === 'change_booked') {
      facts.push({ type, ...order, plan: { ...plan, seats: index + 1 } });
      paid.renews = true;
    } else if (type === 'renewal_failed' && paid.renews) {
      facts.push({ type, graceUntil: toInstant(graceEnd()) });
      paid.isInGrace = true;
    } else if (paid.renews && type === (paid.isInGrace ? 'recovered' : 'renewed')) {
      facts.push({ type, ...nextMonth(), cycleStart: BOUGHT });
      paid = { months: paid.months + 1, renews: true, isInGrace: false };
    }
  }
  const outcome = unpaid ?? { status: 'active', end: paid.isInGrace ? graceEnd() : paidEnd() };
  return { log: logOf(facts), ...outcome, renews: !unpaid && paid.renews && !paid.isInGrace };
}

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

  it('gives exactly the time paid for or granted, with events repeated and out of order', () => {
    const anyStep = { arbitrary: fc.constantFrom(...STEPS), weight: 1 };
    const planStep = fc.constantFrom(...PLAN_STEPS);
    const deliveries = fc
      .array(fc.oneof(anyStep, { arbitrary: planStep, weight: 5 }), { maxLength: 30, size: 'max' })
      .map(storyOf)
      .chain((story) => {
        const delivered = fc.array(fc.constantFrom(...story.log)).chain((repeats) => {
          const all = [...story.log, ...repeats];
          return fc.shuffledSubarray(all, { minLength: all.length });
        });
        return fc.tuple(fc.constant(story), delivered);
      });

    fc.assert(
      fc.property(deliveries, ([{ log, status, end, renews }, delivered]) => {
        const subscription = foldSubscription(CREATED, delivered);
        expect(subscription).toEqual(foldSubscription(CREATED, log));
        expect(entitlementOf(subscription, end - 1)).toMatchObject({
          subscriptionStatus: status,
          subscriptionExpiresAt: toInstant(end),
          subscriptionRenews: renews,
        });
        expect(entitlementOf(subscription, end).subscriptionStatus).toBe('expired');
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
