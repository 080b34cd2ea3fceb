import { tz } from '@date-fns/tz/tz';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import * as z from 'zod';

import { LIMITS } from '../limits';
import { type Instant, toInstant } from '../time/zones';

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export const planSchema = z.object({
  seats: z.int().min(1).max(LIMITS.members),
  period: z.enum(BILLING_PERIODS),
});
export type Plan = z.infer<typeof planSchema>;

const priceSchema = z.number().nonnegative();
const linkSchema = z
  .url({ protocol: /^https?$/ })
  .nullable()
  .default(null);

const packSchema = z.object({
  seats: planSchema.shape.seats,
  monthly: priceSchema,
  yearly: priceSchema,
});
export type Pack = z.infer<typeof packSchema>;

export const priceListSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** Smallest first. */
  packs: z
    .array(packSchema)
    .min(1)
    .refine(
      (packs) => new Set(packs.map(({ seats }) => seats)).size === packs.length,
      'Two packs have the same number of seats.',
    )
    .overwrite((packs) => [...packs].sort((a, b) => a.seats - b.seats)),
  termsUrl: linkSchema,
  privacyUrl: linkSchema,
});
export type PriceList = z.infer<typeof priceListSchema>;

export function smallestPackFor(packs: readonly Pack[], seats: number): Pack | undefined {
  return packs.find((pack) => pack.seats >= seats);
}

/** Undefined for a pack that is no longer sold. */
export function priceOf({ seats, period }: Plan, { packs }: PriceList): number | undefined {
  return packs.find((pack) => pack.seats === seats)?.[period];
}

export function isSamePlan(plan: Plan, other: Plan | null): boolean {
  return plan.seats === other?.seats && plan.period === other.period;
}

/**
 * The part of a wanted plan that starts at once: its added seats. Fewer seats and another billing
 * period wait for the renewal, so that paid time is neither lost nor stretched.
 */
export function upgradeOf(wanted: Plan, current: Plan): Plan | null {
  return wanted.seats > current.seats ? { seats: wanted.seats, period: current.period } : null;
}

const MONTHS_IN: Record<BillingPeriod, number> = { monthly: 1, yearly: 12 };

/** Counted from the cycle's first day, so a plan bought on the 31st returns to it after February. */
export function periodEnd(period: BillingPeriod, from: Instant, cycleStart = from): Instant {
  const inUtc = { in: tz('UTC') };
  const start = Date.parse(cycleStart);
  const monthsPaid = differenceInCalendarMonths(Date.parse(from), start, inUtc);
  return toInstant(addMonths(start, monthsPaid + MONTHS_IN[period], inUtc).getTime());
}
