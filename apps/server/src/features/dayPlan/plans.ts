import {
  CLOSED_STATUSES,
  type ConfirmedPlan,
  type DayPlan,
  dayPlanIdOf,
  groupToday,
  LIMITS,
  type PlanRequest,
  type Task,
  type TodayViewer,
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

/** The person's own open tasks, less those that Today puts under Waiting for. */
async function tasksToPlan(db: Database, companyId: string, viewer: TodayViewer): Promise<Task[]> {
  const own = db
    .selectFrom('tasks')
    .where('companyId', '=', companyId)
    .where('assigneeId', '=', viewer.userId)
    .where('status', 'not in', CLOSED_STATUSES);
  const tasks = await own.selectAll().execute();
  const requests = await db
    .selectFrom('inputRequests')
    .selectAll()
    .where('taskId', 'in', own.select('id'))
    .execute();
  const { startNow, canWait, needsDecision } = groupToday(
    tasks.map((row) => toRecord('tasks', row)),
    requests.map((row) => toRecord('inputRequests', row)),
    viewer,
  );
  return [...startNow, ...canWait, ...needsDecision].map(({ task }) => task);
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
  const { companyId, date, timeZone } = request;
  await requireMember(db, companyId, userId);
  const tasks = await tasksToPlan(db, companyId, { userId, now, timeZone });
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
