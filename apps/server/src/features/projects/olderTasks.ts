import {
  CLOSED_STATUSES,
  DAY_MS,
  HISTORY_DAYS,
  type OlderTasksPage,
  type Project,
  toInstant,
} from '@baton/domain';
import * as z from 'zod';

import { type Database } from '../../db/database';
import { toRecord } from '../../db/rows';

export const PAGE_SIZE = 50;

export const olderTasksQuerySchema = z.object({
  status: z.enum(CLOSED_STATUSES).default('done'),
  cursor: z
    .string()
    .regex(/^[\d:.TZ-]{24}_[\da-f-]{36}$/, 'Expected the cursor of the previous page')
    .optional(),
});

/** The closed tasks that a first sync leaves out, latest first. */
export async function readOlderTasks(
  db: Database,
  { id: projectId, companyId }: Project,
  { status, cursor }: z.infer<typeof olderTasksQuerySchema>,
  now: number,
): Promise<OlderTasksPage> {
  // Many tasks can be closed in one moment, so the id settles where a page ended.
  const [closedAt = toInstant(now - HISTORY_DAYS * DAY_MS), id = ''] = cursor?.split('_') ?? [];
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where((where) => where.and({ companyId, projectId, status }))
    .where((where) =>
      where(where.refTuple('statusChangedAt', 'id'), '<', where.tuple(closedAt, id)),
    )
    .orderBy('statusChangedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const tasks = rows.slice(0, PAGE_SIZE).map((row) => toRecord('tasks', row));
  const last = rows.length > PAGE_SIZE && tasks.at(-1);
  return { tasks, cursor: last ? `${last.statusChangedAt}_${last.id}` : null };
}
