import {
  confirmedPlanSchema,
  type DayPlan,
  dayPlanIdOf,
  dayPlanSchema,
  LIMITS,
  planRequestSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireMember } from '../../db/access';
import { type Database } from '../../db/database';
import { toRecord } from '../../db/rows';
import { type Api } from '../../http/api';
import { runWrite } from '../../http/pipeline';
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

export function dayPlanRoutes(api: Api, context: ServerContext): void {
  const response = { 200: dayPlanSchema };

  // A draft is not stored, so asking for one never replaces a confirmed plan.
  api.post(
    '/dayplan/draft',
    { schema: { body: planRequestSchema, response } },
    async ({ body, caller: { userId } }): Promise<DayPlan> => {
      const { db, clock } = context;
      const { companyId, date } = body;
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
      const items = orderWork(tasks, estimate, { ...body, now: clock() }).slice(
        0,
        LIMITS.planItems,
      );
      return {
        id: dayPlanIdOf(companyId, userId, date),
        companyId,
        userId,
        date,
        items,
        status: 'draft',
      };
    },
  );

  api.put(
    '/dayplan',
    { schema: { body: confirmedPlanSchema, response } },
    ({ body, caller: { userId } }, reply) =>
      runWrite(context, reply, async ({ db, save }) => {
        const { companyId, date } = body;
        await requireMember(db, companyId, userId);
        const ids = body.items.map(({ taskId }) => taskId);
        const known = ids.length
          ? await db
              .selectFrom('tasks')
              .select('id')
              .where('companyId', '=', companyId)
              .where('id', 'in', ids)
              .execute()
          : [];
        // A task deleted since the draft is dropped, so that it does not cost the whole plan.
        const unplaced = new Set(known.map(({ id }) => id));
        const items = body.items
          .toSorted((a, b) => a.order - b.order)
          .filter(({ taskId }) => unplaced.delete(taskId))
          .map((item, order) => ({ ...item, order }));
        const plan: DayPlan = {
          id: dayPlanIdOf(companyId, userId, date),
          companyId,
          userId,
          date,
          items,
          status: 'confirmed',
        };
        await save(companyId, { dayPlans: [plan] });
        return plan;
      }),
  );
}
