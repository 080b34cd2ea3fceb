import * as z from 'zod';

import { instantSchema } from '../schemas/fields';

/** What every member's copy of the company says about its subscription. */
export const companySubscriptionSchema = z.object({
  subscriptionStatus: z.enum(['trial', 'active', 'expired']),
  subscriptionExpiresAt: instantSchema.nullable(),
  subscriptionRenews: z.boolean(),
  /** Null while there is no limit. */
  seatLimit: z.int().nullable(),
});
export type CompanySubscription = z.infer<typeof companySubscriptionSchema>;

export const TRIAL_DAYS = 14;

/** Whether a copy of the company, however old, has run out. One that renews has not. */
export function isSubscriptionExpired(company: CompanySubscription, now: number): boolean {
  if (company.subscriptionStatus === 'expired') return true;
  if (company.subscriptionRenews || !company.subscriptionExpiresAt) return false;
  return Date.parse(company.subscriptionExpiresAt) <= now;
}
