import { dayAt, HOUR_MS, momentOf } from '@baton/domain';

import { type ServerContext } from '../../context';
import { notify } from './notify';

/** After this long a reminder that the server missed is no longer worth sending. */
const CATCH_UP_MS = 2 * HOUR_MS;

/** Reminds each person once a day, at the time they chose, in their own zone. */
export async function sweepPlanReminders(
  { db, clock, commit }: ServerContext,
  lastSweep?: number,
): Promise<void> {
  const now = clock();
  const people = await db
    .selectFrom('users')
    .innerJoin('members', 'members.userId', 'users.id')
    .select(['userId', 'companyId', 'users.timeZone', 'planReminderTime'])
    .where('planReminderTime', 'is not', null)
    .$narrowType<{ planReminderTime: string }>()
    .execute();

  const from = lastSweep ?? now - CATCH_UP_MS;
  for (const { userId, companyId, timeZone, planReminderTime } of people) {
    const today = dayAt(now, timeZone);
    const moment = momentOf(today, planReminderTime, timeZone);
    if (moment < from || moment > now) continue;
    await commit(
      (transaction) =>
        notify(transaction, [userId], { companyId, type: 'plan_reminder', onceKey: today }),
      companyId,
    );
  }
}
