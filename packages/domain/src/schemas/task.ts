import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  daySchema,
  idSchema,
  instantSchema,
  timeOfDaySchema,
  timeZoneSchema,
  typedText,
} from './fields';

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const TASK_STATUSES = [
  'open',
  'in_progress',
  'waiting',
  'needs_decision',
  'done',
  'cancelled',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const RECURRENCE_RULES = ['none', 'daily', 'weekdays', 'weekly', 'monthly'] as const;
export type RecurrenceRule = (typeof RECURRENCE_RULES)[number];

const dueSchema = z.object({
  day: daySchema,
  time: timeOfDaySchema.nullable().default(null),
  timeZone: timeZoneSchema,
});
export type Due = z.infer<typeof dueSchema>;

export const editableTaskSchema = z.object({
  title: typedText(1, LIMITS.title),
  notes: typedText(0, LIMITS.notes),
  projectId: idSchema,
  assigneeId: idSchema,
  priority: z.enum(PRIORITIES),
  due: dueSchema.nullable(),
  status: z.enum(TASK_STATUSES),
  recurrenceRule: z.enum(RECURRENCE_RULES),
  estimateMinutes: z.int().min(0).max(LIMITS.estimateMinutes).nullable(),
});

export const taskSchema = editableTaskSchema.extend({
  id: idSchema,
  companyId: idSchema,
  creatorId: idSchema,
  dueAt: instantSchema.nullable(),
  parentRecurringId: idSchema.nullable(),
  /** The day of the month a monthly series returns to after a short month. */
  recurrenceDay: z.int().nullable(),
  unparsed: z.boolean(),
  rawInput: typedText(0, LIMITS.sentence).nullable(),
  /** Members that a later parse could not tell apart; empty once someone is chosen. */
  assigneeCandidates: z.array(idSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** The last editor; null on a task nobody has edited. */
  updatedBy: idSchema.nullable(),
  /** Lets a device tell its own writes from those made elsewhere. */
  updatedByDeviceId: idSchema.nullable(),
  statusChangedAt: instantSchema,
  completedAt: instantSchema.nullable(),
  seenAt: instantSchema.nullable(),
  remindedAt: instantSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskChangesSchema = editableTaskSchema.partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

export const taskEditSchema = taskChangesSchema.extend({ baseUpdatedAt: instantSchema.optional() });
export type TaskEdit = z.infer<typeof taskEditSchema>;

export const newTaskSchema = taskChangesSchema.extend({
  ...taskSchema.pick({ id: true, companyId: true, title: true }).shape,
  ...taskSchema.pick({ rawInput: true, unparsed: true }).partial().shape,
});
export type NewTask = z.infer<typeof newTaskSchema>;

export const reminderSchema = z.object({ userId: idSchema });

export const olderTasksPageSchema = z.object({
  tasks: z.array(taskSchema),
  /** Where the next page starts; null on the last. */
  cursor: z.string().nullable(),
});
export type OlderTasksPage = z.infer<typeof olderTasksPageSchema>;
