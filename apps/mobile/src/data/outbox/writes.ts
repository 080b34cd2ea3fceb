import {
  type Capture,
  type ConfirmedPlan,
  type Instant,
  type MemberChanges,
  type NewComment,
  type NewInputRequest,
  type NewProject,
  type NewTask,
  type ProfileChanges,
  type ProjectChanges,
  type TaskChanges,
  type TimerStart,
} from '@baton/domain';

import { type FailureCode } from '../http';

/** Everything a person can do offline. Make ids with `dispatch(newId())`. */
export type Write =
  | { type: 'task.create'; task: NewTask }
  | { type: 'task.capture'; capture: Capture }
  | { type: 'task.edit'; taskId: string; changes: TaskChanges }
  | { type: 'task.delete'; taskId: string }
  | { type: 'task.see'; taskId: string }
  | { type: 'task.continue'; taskId: string }
  | { type: 'task.remind'; taskId: string; userId: string }
  | { type: 'request.ask'; taskId: string; request: NewInputRequest }
  | { type: 'request.answer'; requestId: string; answer: string }
  | { type: 'request.retract'; requestId: string }
  | { type: 'request.unsettle'; requestId: string }
  | { type: 'request.withdraw'; requestId: string }
  | { type: 'comment.add'; taskId: string; comment: NewComment }
  | { type: 'timer.start'; taskId: string; entry: TimerStart }
  | { type: 'timer.stop'; entryId: string; endedAt: Instant }
  | { type: 'attachment.remove'; attachmentId: string }
  | { type: 'plan.confirm'; plan: ConfirmedPlan }
  | { type: 'project.create'; project: NewProject }
  | { type: 'project.edit'; projectId: string; changes: ProjectChanges }
  | { type: 'member.edit'; userId: string; changes: MemberChanges }
  | { type: 'member.remove'; userId: string }
  | { type: 'notification.read'; ids: string[] }
  | { type: 'profile.edit'; changes: ProfileChanges };

export const TEXT_FIELDS = ['title', 'notes'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** A write as it lies on disk. Later releases must still be able to send it. */
export interface OutboxEntry {
  /** Also the write's idempotency key. */
  id: string;
  position: number;
  companyId: string | null;
  madeAt: Instant;
  write: Write;
  baseUpdatedAt?: Instant;
  /** The title or notes that an edit was typed over, to tell a colleague's newer text from them. */
  typedOver?: Pick<TaskChanges, TextField>;
  /** Set once the server has stored it. It stays until the cache holds that revision. */
  storedInRevision?: number;
  refusal?: FailureCode;
}

export function createdIdOf(write: Write): string | undefined {
  switch (write.type) {
    case 'task.create':
      return write.task.id;
    case 'task.capture':
      return write.capture.id;
    case 'request.ask':
      return write.request.id;
    case 'timer.start':
      return write.entry.id;
    case 'project.create':
      return write.project.id;
    default:
      return undefined;
  }
}

export function taskIdOf(write: Write): string | undefined {
  if ('taskId' in write) return write.taskId;
  return write.type.startsWith('task.') ? createdIdOf(write) : undefined;
}

function neededIdsOf(write: Write): (string | undefined)[] {
  if (write.type === 'task.create') return [write.task.projectId];
  if (write.type === 'task.edit') return [write.taskId, write.changes.projectId];
  if ('taskId' in write) return [write.taskId];
  if ('requestId' in write) return [write.requestId];
  if ('entryId' in write) return [write.entryId];
  return 'projectId' in write ? [write.projectId] : [];
}

/** The refused entries, and those that need a record one of them would have created. */
export function setAsideAmong(entries: OutboxEntry[]): OutboxEntry[] {
  const missingIds = new Set<string>();
  return entries.filter(({ write, refusal }) => {
    const isSetAside = refusal || neededIdsOf(write).some((id) => id && missingIds.has(id));
    const createdId = createdIdOf(write);
    if (isSetAside && createdId) missingIds.add(createdId);
    return isSetAside;
  });
}
