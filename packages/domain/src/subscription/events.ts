import * as z from 'zod';

import { instantSchema } from '../schemas/fields';
import { companySubscriptionSchema } from './companyFields';
import { planSchema } from './plans';

const order = { plan: planSchema, buyerId: z.string() };
const paidPeriod = { plan: planSchema, paidUntil: instantSchema };

/** What happened, with absolute dates, so that hearing it twice cannot add time. */
const billingFactSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('purchase_pending'), ...order }),
  z.object({ type: z.literal('purchased'), ...order, ...paidPeriod }),
  z.object({ type: z.literal('renewed'), ...paidPeriod }),
  z.object({ type: z.literal('changed'), ...order }),
  z.object({ type: z.literal('change_booked'), ...order }),
  z.object({ type: z.literal('renewal_failed'), graceUntil: instantSchema }),
  z.object({ type: z.literal('recovered'), ...paidPeriod, cycleStart: instantSchema }),
  // Whoever turns renewal on is who pays for it.
  z.object({ type: z.literal('resumed'), buyerId: z.string().optional() }),
  z.object({ type: z.enum(['cancelled', 'refunded', 'approved', 'declined']) }),
  z.object({
    type: z.literal('overridden'),
    status: companySubscriptionSchema.shape.subscriptionStatus,
    until: instantSchema,
  }),
]);
export type BillingFact = z.infer<typeof billingFactSchema>;

export const billingEventSchema = z.object({
  /** The event's place in its company's log. It is both its identity and its order. */
  sequence: z.int(),
  at: instantSchema,
  fact: billingFactSchema,
});
export type BillingEvent = z.infer<typeof billingEventSchema>;
