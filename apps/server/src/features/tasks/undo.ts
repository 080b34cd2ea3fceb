import { mayUndo, type Member, type Task, type TaskChanges } from '@baton/domain';

import { type Database } from '../../db/database';
import { prepare } from '../../db/prepare';
import { type Tables } from '../../db/tables';

const keepUndo = prepare<Tables['taskUndos']>()((db, slot) => {
  const undo = { replaced: slot('replaced'), updatedAt: slot('updatedAt') };
  return db
    .insertInto('taskUndos')
    .values({ taskId: slot('taskId'), ...undo })
    .onConflict((conflict) => conflict.column('taskId').doUpdateSet(undo));
});

export async function rememberUndo(
  db: Database,
  { id: taskId, updatedAt }: Task,
  replaced: TaskChanges,
): Promise<void> {
  await keepUndo(db, { taskId, updatedAt, replaced: JSON.stringify(replaced) });
}

/** An answer or a removal also edits a task, and then the remembered edit is not the last. */
export async function undoesOwnEdit(
  db: Database,
  member: Member,
  task: Task,
  changes: TaskChanges,
): Promise<boolean> {
  const undo = await db
    .selectFrom('taskUndos')
    .select('replaced')
    .where('taskId', '=', task.id)
    .where('updatedAt', '=', task.updatedAt)
    .executeTakeFirst();
  return undo !== undefined && mayUndo(member, task, JSON.parse(undo.replaced), changes);
}
