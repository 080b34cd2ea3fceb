import { type TaskDraft, type TaskStatus } from '@baton/domain';

/** The fields that are picked rather than typed, in the order they are shown. */
export const TASK_FIELDS = [
  'status',
  'assignee',
  'due',
  'priority',
  'project',
  'recurrence',
  'estimate',
] as const;
export type TaskField = (typeof TASK_FIELDS)[number];

/** A task, a draft or an edit. */
export type FieldValues = Partial<TaskDraft & { status: TaskStatus }>;
