import { type TaskChanges } from '@baton/domain';

import { requireColleague } from '../../db/access';
import { type Database } from '../../db/database';
import { findRecord } from '../../db/records';
import { Refusal } from '../../refusal';

/** A task may name only a project and an assignee of its own company. */
export async function requireOwnReferences(
  db: Database,
  companyId: string,
  { projectId, assigneeId }: TaskChanges,
): Promise<void> {
  if (assigneeId) await requireColleague(db, companyId, assigneeId);
  if (!projectId) return;
  const project = await findRecord(db, 'projects', projectId);
  if (project?.companyId !== companyId) throw new Refusal('unknown_project');
}
