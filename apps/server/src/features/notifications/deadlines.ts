import {
  CLOSED_STATUSES,
  DAY_MS,
  DUE_SOON_MS,
  dueSoonMomentOf,
  isPastDue,
  type Task,
  toInstant,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { findRecord } from '../../db/records';
import { toRecord } from '../../db/rows';
import { type Notice, notify } from './notify';

/** How long the server may be down and still report what fell due meanwhile. */
const CATCH_UP_MS = 7 * DAY_MS;

function deadlineNotice(task: Task, now: number): Notice {
  const type = isPastDue(task, now) ? 'overdue' : 'due_soon';
  return { companyId: task.companyId, type, task, onceKey: `${task.id}/${task.dueAt}` };
}

/**
 * Tells assignees of deadlines that came within a day, or passed, since `lastSweep`. Each is told
 * once, so sweeps may overlap. A task created that close to its deadline is not "due soon" news.
 */
export async function sweepDeadlines(
  { db, clock, commit }: ServerContext,
  lastSweep?: number,
): Promise<void> {
  const now = clock();
  const from = lastSweep ?? now - CATCH_UP_MS;
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('status', 'not in', CLOSED_STATUSES)
    .where((where) =>
      where.or([
        where.between('dueAt', toInstant(from), toInstant(now)),
        where.between('dueAt', toInstant(from + DUE_SOON_MS), toInstant(now + DUE_SOON_MS)),
        where('updatedAt', '>=', toInstant(from)).and('dueAt', '<=', toInstant(now + DUE_SOON_MS)),
      ]),
    )
    .execute();

  for (const task of rows.map((row) => toRecord('tasks', row))) {
    const notice = deadlineNotice(task, now);
    if (notice.type === 'due_soon' && dueSoonMomentOf(task) === null) continue;
    await commit(async (transaction) => {
      const current = await findRecord(transaction.db, 'tasks', task.id);
      if (current?.updatedAt === task.updatedAt)
        await notify(transaction, [task.assigneeId], notice);
    }, task.companyId);
  }
}
