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

export const packSchema = z.object({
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
    .overwrite((packs) => [...packs].sort((a, b) => a.seats - b.seats)),
  termsUrl: z.url().nullable().default(null),
  privacyUrl: z.url().nullable().default(null),
});
export type PriceList = z.infer<typeof priceListSchema>;

export function smallestPackFor(packs: readonly Pack[], seats: number): Pack | undefined {
  return packs.find((pack) => pack.seats >= seats);
}

export function isSamePlan(plan: Plan, other: Plan | null): boolean {
  return plan.seats === other?.seats && plan.period === other.period;
}

/** More seats start at once. Any other change waits for the renewal, so no paid time is lost. */
export function startsAtOnce(wanted: Plan, current: Plan): boolean {
  return wanted.seats > current.seats;
}

const MONTHS_IN: Record<BillingPeriod, number> = { monthly: 1, yearly: 12 };

/** Counted from the cycle's first day, so a plan bought on the 31st returns to it after February. */
export function periodEnd(period: BillingPeriod, from: Instant, cycleStart = from): Instant {
  const inUtc = { in: tz('UTC') };
  const start = Date.parse(cycleStart);
  const monthsPaid = differenceInCalendarMonths(Date.parse(from), start, inUtc);
  return toInstant(addMonths(start, monthsPaid + MONTHS_IN[period], inUtc).getTime());
}
