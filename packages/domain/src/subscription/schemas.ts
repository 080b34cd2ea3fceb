import * as z from 'zod';

import { billingEventSchema } from './events';
import { subscriptionSchema } from './fold';
import { planSchema, priceListSchema } from './plans';

/** The billing details, which only administrators may read. */
export const billingStatusSchema = z.object({
  subscription: subscriptionSchema,
  priceList: priceListSchema,
  /** False while another administrator's store account pays. */
  mayManage: z.boolean(),
  /** Newest first. */
  history: z.array(billingEventSchema),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;

export const orderSchema = planSchema.extend({
  period: planSchema.shape.period.default('monthly'),
});

export const purchaseResultSchema = z.object({
  outcome: z.enum(['purchased', 'scheduled', 'pending', 'declined', 'already_owned']),
});
export type PurchaseResult = z.infer<typeof purchaseResultSchema>;

export const restoreResultSchema = z.object({
  outcome: z.enum(['restored', 'nothing_found', 'other_company']),
});
export type RestoreResult = z.infer<typeof restoreResultSchema>;

/** The companies whose plan renews on one person's store account. */
export const ownPlansSchema = z.array(z.object({ companyId: z.string(), companyName: z.string() }));
export type OwnPlans = z.infer<typeof ownPlansSchema>;

export const renewalChoiceSchema = z.object({ renews: z.boolean() });

export const EXPORT_KINDS = ['tasks', 'time-entries'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];
