import { buildTask, type NewTask, type Task } from '@baton/domain';

import { requireMember } from '../../db/access';
import { type Database } from '../../db/database';
import { findRecord } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { notifyAboutTask } from '../notifications/notify';
import { requireSubscription } from '../subscription/entitlement';
import { requireOwnReferences } from './references';

export async function generalProjectId(db: Database, companyId: string): Promise<string> {
  const { id } = await db
    .selectFrom('projects')
    .select('id')
    .where('companyId', '=', companyId)
    .where('isGeneral', '=', 1)
    .executeTakeFirstOrThrow();
  return id;
}

/** Checks membership, subscription and references, stores the task and tells its assignee. */
export async function createTask(
  write: Write,
  input: NewTask & Partial<Pick<Task, 'assigneeCandidates'>>,
): Promise<Task> {
  const { db, author } = write;
  const { companyId, assigneeCandidates = [] } = input;
  await requireMember(db, companyId, author.userId);

  const existing = await findRecord(db, 'tasks', input.id);
  if (existing) {
    // The same person sending the same id again is a retry, even without an idempotency key.
    if (existing.companyId !== companyId || existing.creatorId !== author.userId)
      throw new Refusal('id_taken');
    await write.save(companyId, { tasks: [existing] });
    return existing;
  }

  await requireSubscription(write, companyId);
  await requireOwnReferences(db, companyId, input);
  const projectId = input.projectId ?? (await generalProjectId(db, companyId));
  const task = { ...buildTask({ ...input, projectId }, author), assigneeCandidates };
  await write.save(companyId, { tasks: [task] });
  await notifyAboutTask(write, task, [task.assigneeId], 'assigned');
  return task;
}
