import * as z from 'zod';

import { attachmentSchema, commentSchema, inputRequestSchema, timeEntrySchema } from './activity';
import { companySchema, inviteSchema, memberSchema, projectSchema } from './company';
import { dayPlanSchema } from './dayPlan';
import { idSchema } from './fields';
import { type Notification, notificationSchema } from './notification';
import { taskSchema } from './task';

const recordListsSchema = z.object({
  members: z.array(memberSchema),
  projects: z.array(projectSchema),
  invites: z.array(inviteSchema),
  tasks: z.array(taskSchema),
  inputRequests: z.array(inputRequestSchema),
  comments: z.array(commentSchema),
  attachments: z.array(attachmentSchema),
  timeEntries: z.array(timeEntrySchema),
  dayPlans: z.array(dayPlanSchema),
  notifications: z.array(notificationSchema),
});
type RecordLists = z.infer<typeof recordListsSchema>;

export const RECORD_KINDS = recordListsSchema.keyof().options;
export type RecordKind = keyof RecordLists;
export type RecordOf<Kind extends RecordKind> = RecordLists[Kind][number];

/** Deleting a task deletes these with it, which a device need not be told. */
export const TASK_CHILD_KINDS = [
  'inputRequests',
  'comments',
  'attachments',
  'timeEntries',
  'notifications',
] as const satisfies RecordKind[];

const deletionSchema = z.object({ kind: z.enum(RECORD_KINDS), id: idSchema });
export type Deletion = z.infer<typeof deletionSchema>;

/** Records to store whole and records to drop: what a write, a page or an event amounts to. */
const changeSetSchema = recordListsSchema
  .extend({ company: companySchema, deleted: z.array(deletionSchema) })
  .partial();
export type ChangeSet = z.infer<typeof changeSetSchema>;

/** The most that PostgreSQL's integer column holds. */
const MAX_REVISION = 2 ** 31 - 1;
const revisionParamSchema = z.coerce.number().int().min(0).max(MAX_REVISION);

export const changesQuerySchema = z.object({
  since: revisionParamSchema.default(0),
  /** The previous page's `cursor`. Without it, a first sync's later pages bring old history too. */
  cursor: revisionParamSchema.optional(),
});

export const changesPageSchema = changeSetSchema.required().extend({
  revision: z.int(),
  /** Changes when a backup is restored, after which revisions cannot be compared. */
  epoch: z.string(),
  more: z.boolean(),
  cursor: z.int().optional(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

/** Without `changes` it only says how far the company has come, and the client catches up. */
export interface RevisionEvent {
  companyId: string;
  epoch: string;
  revision: number;
  changes?: ChangeSet;
}

/** Each commit is one of these, named after what it touched. */
export const REVISION_EVENTS = ['task:changed', 'invite:revoked', 'company:changed'] as const;

export type ServerEvents = Record<
  (typeof REVISION_EVENTS)[number],
  (event: RevisionEvent) => void
> & {
  'notification:new': (notification: Notification) => void;
};

export interface ClientEvents {
  'join:company': (companyId: string, answer: (result: { joined: boolean }) => void) => void;
}

export const HEADERS = {
  idempotencyKey: 'idempotency-key',
  /** When the person made the write, which may be long before it is sent. */
  madeAt: 'made-at',
  /** On a write's answer: the company revision that holds it. */
  revision: 'company-revision',
} as const;
