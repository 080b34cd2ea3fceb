import {
  stoppedEntry,
  type TimeEntry,
  timeEntrySchema,
  type TimerStart,
  timerStartEffects,
  timerStartSchema,
  timerStopSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireMember, requireVisibleTask } from '../../db/access';
import { requireFreeId, requireRecord } from '../../db/records';
import { toRecord } from '../../db/rows';
import { type Write } from '../../db/transaction';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';

/** A person has one timer across all their companies, so this may change another company too. */
async function startTimer(
  { db, author, save }: Write,
  taskId: string,
  start: TimerStart,
): Promise<TimeEntry> {
  const { task } = await requireVisibleTask(db, taskId, author.userId);
  await requireFreeId(db, 'timeEntries', start.id);
  const rows = await db
    .selectFrom('timeEntries')
    .selectAll()
    .where('userId', '=', author.userId)
    .where((where) => where('endedAt', 'is', null).or('endedAt', '>', start.startedAt))
    .execute();
  const others = rows.map((row) => toRecord('timeEntries', row));
  const entries = timerStartEffects(task, start, author.userId, others);
  for (const entry of entries) await save(entry.companyId, { timeEntries: [entry] });
  return entries[0];
}

async function stopTimer(
  { db, author, save }: Write,
  id: string,
  endedAt: string,
): Promise<TimeEntry> {
  const entry = await requireRecord(db, 'timeEntries', id);
  await requireMember(db, entry.companyId, author.userId);
  if (entry.userId !== author.userId) throw new Refusal('forbidden');
  const stopped = stoppedEntry(entry, endedAt);
  await save(entry.companyId, { timeEntries: [stopped] });
  return stopped;
}

export function timeEntryRoutes(api: Api, context: ServerContext): void {
  const shared = { params: idParams, response: { 200: timeEntrySchema } };

  api.post(
    '/tasks/:id/time-entries',
    { schema: { ...shared, body: timerStartSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => startTimer(write, params.id, body)),
  );

  api.patch(
    '/time-entries/:id',
    { schema: { ...shared, body: timerStopSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => stopTimer(write, params.id, body.endedAt)),
  );
}
