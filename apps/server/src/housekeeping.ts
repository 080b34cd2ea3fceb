import { DAY_MS, MINUTE_MS, toInstant } from '@baton/domain';

import { type ServerContext } from './context';
import { sweepAttachmentFiles } from './features/attachments/files';
import { sweepDeadlines } from './features/notifications/deadlines';
import { sweepPlanReminders } from './features/notifications/planReminders';
import { type Api } from './http/api';

/** Longer than any device is expected to hold a write whose answer it never got. */
const REPLY_LIFETIME_MS = 30 * DAY_MS;

function dropExpired({ commit }: ServerContext): Promise<void> {
  return commit(async ({ db, now }) => {
    await db.deleteFrom('sessions').where('expiresAt', '<=', toInstant(now)).execute();
    await db.deleteFrom('accessCodes').where('expiresAt', '<=', toInstant(now)).execute();
    await db
      .deleteFrom('replies')
      .where('createdAt', '<', toInstant(now - REPLY_LIFETIME_MS))
      .execute();
  });
}

/** Once a minute, does the work that no request asks for. */
export function scheduleHousekeeping(app: Api, context: ServerContext): void {
  let lastRound: number | undefined;
  let running: Promise<void> | undefined;

  async function runRound(): Promise<void> {
    const startedAt = context.clock();
    await sweepDeadlines(context, lastRound);
    await sweepPlanReminders(context, lastRound);
    await sweepAttachmentFiles(context);
    await dropExpired(context);
    lastRound = startedAt;
  }

  const timer = setInterval(() => {
    running ??= runRound()
      .catch((error: Error) => app.log.error({ stack: error.stack }))
      .finally(() => (running = undefined));
  }, MINUTE_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
