import {
  editEffects,
  effectiveChanges,
  mayEditTask,
  mayUndo,
  type Member,
  replacedValues,
  successorIdOf,
  type Task,
  type TaskChanges,
  type TaskEdit,
  type TaskSurroundings,
} from '@baton/domain';

import { requireVisibleTask } from '../../db/access';
import { type Database } from '../../db/database';
import { prepare } from '../../db/prepare';
import { findRecord, listRecords } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { notifyAboutTask } from '../notifications/notify';
import { requireOwnReferences } from './references';

const ACTIVITY_KINDS = ['inputRequests', 'comments', 'attachments', 'timeEntries'] as const;

async function mayApply(
  db: Database,
  member: Member,
  task: Task,
  changes: TaskChanges,
): Promise<boolean> {
  if (mayEditTask(member, task)) return true;
  const undo = await db
    .selectFrom('taskUndos')
    .select('replaced')
    .where('taskId', '=', task.id)
    .executeTakeFirst();
  return undo !== undefined && mayUndo(member, task, JSON.parse(undo.replaced), changes);
}

const rememberUndo = prepare<{ taskId: string; replaced: string }>()((db, slot) =>
  db
    .insertInto('taskUndos')
    .values({ taskId: slot('taskId'), replaced: slot('replaced') })
    .onConflict((conflict) =>
      conflict.column('taskId').doUpdateSet({ replaced: slot('replaced') }),
    ),
);

async function surroundingsOf(
  db: Database,
  task: Task,
  changes: TaskChanges,
): Promise<TaskSurroundings> {
  if (!changes.status) return { requests: [], successor: undefined, successorHasActivity: false };
  const successor = await findRecord(db, 'tasks', successorIdOf(task.id));
  const activity = successor
    ? await Promise.all(
        ACTIVITY_KINDS.map((kind) => listRecords(db, kind, { taskId: successor.id })),
      )
    : [];
  return {
    requests: await listRecords(db, 'inputRequests', { taskId: task.id }),
    successor,
    successorHasActivity: activity.some((records) => records.length > 0),
  };
}

async function announceEdit(write: Write, before: Task, after: Task): Promise<void> {
  const involved = [before.assigneeId, before.creatorId];
  if (after.assigneeId !== before.assigneeId) {
    await notifyAboutTask(write, after, [after.assigneeId], 'assigned');
    const others = involved.filter((userId) => userId !== after.assigneeId);
    return notifyAboutTask(write, after, others, 'changed', 'reassigned');
  }
  const newStatus = after.status === before.status ? null : after.status;
  const topic =
    newStatus === 'done' ? 'completed' : newStatus === 'cancelled' ? 'cancelled' : 'edited';
  return notifyAboutTask(write, after, involved, 'changed', topic);
}

export async function editTask(
  write: Write,
  taskId: string,
  { baseUpdatedAt, ...changes }: TaskEdit,
): Promise<Task> {
  const { db, author } = write;
  const { task, member } = await requireVisibleTask(db, taskId, author.userId);
  if (!(await mayApply(db, member, task, changes))) throw new Refusal('forbidden');
  if (baseUpdatedAt && baseUpdatedAt !== task.updatedAt)
    throw new Refusal('task_changed', undefined, { task });
  await requireOwnReferences(db, task.companyId, effectiveChanges(task, changes));

  const effects = editEffects(task, changes, await surroundingsOf(db, task, changes), author);
  const [edited] = effects.tasks;
  await write.save(task.companyId, effects);
  if (edited !== task) {
    await rememberUndo(db, { taskId, replaced: JSON.stringify(replacedValues(task, changes)) });
    await announceEdit(write, task, edited);
  }
  return edited;
}
