import * as z from 'zod';

import { LIMITS } from '../limits';
import { daySchema, idSchema, timeZoneSchema } from './fields';

const PLAN_REASONS = [
  'overdue',
  'due_today',
  'deadline_needs_today',
  'urgent',
  'in_progress',
  'high_priority',
  'due_later',
  'no_deadline',
] as const;

const dayPlanItemSchema = z.object({
  taskId: idSchema,
  order: z.int().min(0),
  estimateMinutes: z.int().min(0).max(LIMITS.estimateMinutes),
  estimateSource: z.enum(['task', 'similar', 'default']).default('task'),
  reason: z.enum(PLAN_REASONS).nullable().default(null),
});
export type DayPlanItem = z.infer<typeof dayPlanItemSchema>;

export const dayPlanSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  userId: idSchema,
  date: daySchema,
  items: z.array(dayPlanItemSchema).max(LIMITS.planItems),
  status: z.enum(['draft', 'confirmed']),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

export const planRequestSchema = z.object({
  companyId: idSchema,
  date: daySchema,
  timeZone: timeZoneSchema,
  /** Regenerate counts up from zero, and each number asks for another sound order. */
  variant: z.int().min(0).max(10_000).default(0),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

export const confirmedPlanSchema = dayPlanSchema.pick({ companyId: true, date: true, items: true });
export type ConfirmedPlan = z.infer<typeof confirmedPlanSchema>;
