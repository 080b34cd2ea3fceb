import { type Deletion, TASK_CHILD_KINDS } from '@baton/domain';

import { type Database } from './database';
import { findRecord, listRecords } from './records';

/**
 * A task's deletion stands for all that hung on it. But a successor can be made again under the
 * same id, and a device that was away then never hears of its deletion, so those are named.
 */
async function namedDependents(db: Database, { kind, id }: Deletion): Promise<Deletion[]> {
  const task = kind === 'tasks' ? await findRecord(db, kind, id) : undefined;
  if (!task?.parentRecurringId) return [];
  const dependents: Deletion[] = [];
  for (const childKind of TASK_CHILD_KINDS) {
    const records = await listRecords(db, childKind, { taskId: id });
    dependents.push(...records.map((record) => ({ kind: childKind, id: record.id })));
  }
  return dependents;
}

/** Deletes the record, and notes that for the change feed. */
export async function deleteRecord(
  db: Database,
  deletion: Deletion,
  at: { companyId: string; revision: number },
): Promise<void> {
  for (const { kind, id } of [deletion, ...(await namedDependents(db, deletion))])
    await db
      .insertInto('deletions')
      .values({ ...at, kind, id })
      .execute();
  await db
    .deleteFrom(deletion.kind)
    .where('id', '=', deletion.id)
    .where('companyId', '=', at.companyId)
    .execute();
}
