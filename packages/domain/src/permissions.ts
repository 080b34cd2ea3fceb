import { type Attachment, type InputRequest } from './schemas/activity';
import { type Member } from './schemas/company';
import { type Task, type TaskChanges } from './schemas/task';
import { effectiveChanges } from './tasks/editing';

type Actor = Pick<Member, 'userId' | 'role'>;
type Owned = Pick<Task, 'creatorId' | 'assigneeId'>;

export function isAdmin(member: Pick<Member, 'role'>): boolean {
  return member.role === 'admin';
}

/** Also decides who may delete the task, attach to it and request input on it. */
export function mayEditTask(actor: Actor, task: Owned): boolean {
  return isAdmin(actor) || task.creatorId === actor.userId || task.assigneeId === actor.userId;
}

/** The last editor may put back what they replaced, even after handing the task over. */
export function mayUndo(
  actor: Actor,
  task: Task,
  replaced: TaskChanges,
  changes: TaskChanges,
): boolean {
  const isEdited = (candidate: Task): boolean =>
    Object.keys(effectiveChanges(candidate, changes)).length > 0;
  return task.updatedBy === actor.userId && !isEdited({ ...task, ...replaced });
}

export function mayRemoveAttachment(actor: Actor, task: Owned, attachment: Attachment): boolean {
  return attachment.uploaderId === actor.userId || mayEditTask(actor, task);
}

export function mayWithdrawRequest(actor: Actor, task: Owned, request: InputRequest): boolean {
  return request.fromUserId === actor.userId || mayEditTask(actor, task);
}
