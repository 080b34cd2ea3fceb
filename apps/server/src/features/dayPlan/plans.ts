import {
  type ConfirmedPlan,
  type DayPlan,
  dayPlanIdOf,
  LIMITS,
  type PlanRequest,
} from '@baton/domain';

import { requireMember } from '../../db/access';
import { type Database } from '../../db/database';
import { toRecord } from '../../db/rows';
import { type Write } from '../../db/transaction';
import { createEstimator, type FinishedWork } from './estimates';
import { orderWork } from './ordering';

const HISTORY_SIZE = 500;

async function recentlyFinished(db: Database, companyId: string): Promise<FinishedWork[]> {
  const rows = await db
    .selectFrom('timeEntries')
    .innerJoin('tasks', 'tasks.id', 'timeEntries.taskId')
    .select(({ fn }) => ['title', fn.sum('minutes').as('minutes')])
    .where('timeEntries.companyId', '=', companyId)
    .where('status', '=', 'done')
    .where('minutes', '>', 0)
    .groupBy('tasks.id')
    .orderBy('completedAt', 'desc')
    .limit(HISTORY_SIZE)
    .execute();
  return rows.map(({ title, minutes }) => ({ title, minutes: Number(minutes) }));
}

function buildPlan(fields: Omit<DayPlan, 'id'>): DayPlan {
  return { id: dayPlanIdOf(fields.companyId, fields.userId, fields.date), ...fields };
}

/** A draft is not stored, so asking for one never replaces a confirmed plan. */
export async function draftPlan(
  db: Database,
  request: PlanRequest,
  userId: string,
  now: number,
): Promise<DayPlan> {
  const { companyId, date } = request;
  await requireMember(db, companyId, userId);
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('assigneeId', '=', userId)
    .where('status', 'in', ['open', 'in_progress'])
    .execute();
  const tasks = rows.map((row) => toRecord('tasks', row));
  const estimate = createEstimator(await recentlyFinished(db, companyId));
  const items = orderWork(tasks, estimate, { ...request, now }).slice(0, LIMITS.planItems);
  return buildPlan({ companyId, userId, date, items, status: 'draft' });
}

async function existingTaskIds(db: Database, companyId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('tasks')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(({ id }) => id);
}

/** A task deleted since the draft is dropped, so that it does not cost the whole plan. */
export async function confirmPlan(
  { db, author: { userId }, save }: Write,
  { companyId, date, items: chosen }: ConfirmedPlan,
): Promise<DayPlan> {
  await requireMember(db, companyId, userId);
  const ids = chosen.map(({ taskId }) => taskId);
  const unplaced = new Set(await existingTaskIds(db, companyId, ids));
  const items = chosen
    .toSorted((a, b) => a.order - b.order)
    .filter(({ taskId }) => unplaced.delete(taskId))
    .map((item, order) => ({ ...item, order }));
  const plan = buildPlan({ companyId, userId, date, items, status: 'confirmed' });
  await save(companyId, { dayPlans: [plan] });
  return plan;
}
