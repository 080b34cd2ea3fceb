import * as z from 'zod';

import { isClosed } from '../tasks/status';
import { isDueByEndOfToday, isPastDue } from '../time/deadlines';
import { idSchema, instantSchema } from './fields';
import { type Task } from './task';

export const NOTIFICATION_TYPES = [
  'assigned',
  'changed',
  'due_soon',
  'overdue',
  'input_requested',
  'input_answered',
  'plan_reminder',
  'reminder',
  'subscription',
] as const;
export const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** What a notification is about, where its type does not say enough. */
const NOTIFICATION_TOPICS = [
  'inherited',
  'edited',
  'completed',
  'cancelled',
  'reassigned',
  'commented',
  'ends_in_7_days',
  'ends_in_3_days',
  'ends_in_1_day',
  'expired',
  'renewal_failed',
  'seats_full',
  'subscription_requested',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** It holds facts and no sentence, so each device words it in its reader's language. */
export const notificationSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  userId: idSchema,
  type: notificationTypeSchema,
  topic: z.enum(NOTIFICATION_TOPICS).nullable(),
  taskId: idSchema.nullable(),
  taskTitle: z.string().nullable(),
  actorId: idSchema.nullable(),
  timeSensitive: z.boolean(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** Only an urgent task that is overdue, and a question on a task due today, may interrupt. */
export function isTimeSensitive(
  type: NotificationType,
  task: Task | undefined,
  now: number,
  timeZone: string,
): boolean {
  if (!task || isClosed(task)) return false;
  if (type === 'input_requested') return isDueByEndOfToday(task, now, timeZone);
  return type === 'overdue' && task.priority === 'urgent' && isPastDue(task, now);
}

export const readNotificationsSchema = z.object({ ids: z.array(idSchema).max(10_000) });
