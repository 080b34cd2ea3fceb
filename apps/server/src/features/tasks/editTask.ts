import {
  editedTask,
  editEffects,
  effectiveChanges,
  isClosed,
  isRunning,
  mayEditTask,
  MINUTE_MS,
  replacedValues,
  successorIdOf,
  type Task,
  type TaskChanges,
  type TaskEdit,
  type TaskSurroundings,
} from '@baton/domain';

import { findMember, requireVisibleTask } from '../../db/access';
import { type Database } from '../../db/database';
import { findRecord, listRecords, requireCompany } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { type Notice, notifyAboutTask, recallNotice } from '../notifications/notify';
import { requireOwnReferences } from './references';
import { rememberUndo, undoesOwnEdit } from './undo';

const ACTIVITY_KINDS = ['inputRequests', 'comments', 'attachments', 'timeEntries'] as const;

async function surroundingsOf(
  db: Database,
  task: Task,
  changes: TaskChanges,
): Promise<TaskSurroundings> {
  if (!changes.status)
    return { requests: [], timers: [], successor: undefined, successorHasActivity: false };
  const successor = await findRecord(db, 'tasks', successorIdOf(task.id));
  const activity = successor
    ? await Promise.all(
        ACTIVITY_KINDS.map((kind) => listRecords(db, kind, { taskId: successor.id })),
      )
    : [];
  return {
    requests: await listRecords(db, 'inputRequests', { taskId: task.id }),
    timers: (await listRecords(db, 'timeEntries', { taskId: task.id })).filter(isRunning),
    successor,
    successorHasActivity: activity.some((records) => records.length > 0),
  };
}

/** A former member keeps their closed tasks, and the owner inherits whatever opens from one. */
async function withPresentAssignee({ db, author }: Write, task: Task): Promise<Task> {
  if (isClosed(task) || (await findMember(db, task.companyId, task.assigneeId))) return task;
  const { ownerId } = await requireCompany(db, task.companyId);
  return editedTask(task, { assigneeId: ownerId }, author);
}

/** What that person is told when a task goes from one state to the other. */
function newsFor(userId: string, from: Task, to: Task): Pick<Notice, 'type' | 'topic'> {
  if (to.assigneeId !== from.assigneeId)
    return userId === to.assigneeId
      ? { type: 'assigned' }
      : { type: 'changed', topic: 'reassigned' };
  const newStatus = to.status === from.status ? null : to.status;
  const topic =
    newStatus === 'done' ? 'completed' : newStatus === 'cancelled' ? 'cancelled' : 'edited';
  return { type: 'changed', topic };
}

/** Whoever has not yet read of a change that is undone hears of neither move. */
async function announceEdit(
  write: Write,
  before: Task,
  after: Task,
  isUndo: boolean,
): Promise<void> {
  const actorId = write.author.userId;
  for (const userId of new Set([after.assigneeId, before.assigneeId, before.creatorId])) {
    const undone = { userId, actorId, ...newsFor(userId, after, before) };
    if (isUndo && (await recallNotice(write, after, undone))) continue;
    const { type, topic } = newsFor(userId, before, after);
    await notifyAboutTask(write, after, [userId], type, topic);
  }
}

export async function editTask(
  write: Write,
  taskId: string,
  { baseUpdatedAt, ...changes }: TaskEdit,
): Promise<Task> {
  const { db, author } = write;
  const { task, member } = await requireVisibleTask(db, taskId, author.userId);
  if (!mayEditTask(member, task) && !(await undoesOwnEdit(db, member, task, changes)))
    throw new Refusal('forbidden');
  if (baseUpdatedAt && baseUpdatedAt !== task.updatedAt)
    throw new Refusal('task_changed', undefined, { task });
  await requireOwnReferences(db, task.companyId, effectiveChanges(task, changes));

  const effects = editEffects(task, changes, await surroundingsOf(db, task, changes), author);
  if (isClosed(task)) {
    for (const [index, saved] of effects.tasks.entries())
      effects.tasks[index] = await withPresentAssignee(write, saved);
  }
  const [edited] = effects.tasks;
  await write.save(task.companyId, effects);
  if (edited !== task) {
    const isHandOver = edited.assigneeId !== task.assigneeId;
    const isReopening = isClosed(task) && !isClosed(edited);
    // Later, it is a decision of its own, and the assignee may have started on the task.
    const isAtOnce = write.now - Date.parse(task.updatedAt) < MINUTE_MS;
    const isUndo =
      (isHandOver || isReopening) && isAtOnce && (await undoesOwnEdit(db, member, task, changes));
    await announceEdit(write, task, edited, isUndo);
    await rememberUndo(db, edited, replacedValues(task, changes));
  }
  return edited;
}
