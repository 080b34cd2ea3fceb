import * as z from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema, typedText } from './fields';
import { TASK_STATUSES } from './task';

const onTask = { id: idSchema, companyId: idSchema, taskId: idSchema };

export const inputRequestSchema = z.object({
  ...onTask,
  fromUserId: idSchema,
  toUserId: idSchema,
  question: typedText(1, LIMITS.question),
  answer: z.string().nullable(),
  status: z.enum(['open', 'answered']),
  /** The status that the answer replaced with "waiting", which Continue puts back. */
  resumeStatus: z.enum(TASK_STATUSES).nullable(),
  createdAt: instantSchema,
  answeredAt: instantSchema.nullable(),
  settledAt: instantSchema.nullable(),
});
export type InputRequest = z.infer<typeof inputRequestSchema>;

export const newInputRequestSchema = inputRequestSchema.pick({
  id: true,
  toUserId: true,
  question: true,
});
export type NewInputRequest = z.infer<typeof newInputRequestSchema>;

export const answerSchema = z.object({ answer: typedText(1, LIMITS.answer) });

export const commentSchema = z.object({
  ...onTask,
  authorId: idSchema,
  body: typedText(1, LIMITS.comment),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const newCommentSchema = commentSchema.pick({ id: true, body: true });
export type NewComment = z.infer<typeof newCommentSchema>;

export const attachmentSchema = z.object({
  ...onTask,
  uploaderId: idSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  storageKey: z.string(),
  createdAt: instantSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const timeEntrySchema = z.object({
  ...onTask,
  userId: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** Zero while it runs. */
  minutes: z.int(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const timerStartSchema = timeEntrySchema.pick({ id: true, startedAt: true });
export type TimerStart = z.infer<typeof timerStartSchema>;

export const timerStopSchema = z.object({ endedAt: instantSchema });
