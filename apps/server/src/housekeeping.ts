import { DAY_MS, MINUTE_MS, toInstant } from '@baton/domain';

import { type ServerContext } from './context';
import { sweepAttachmentFiles } from './features/attachments/files';
import { sweepInvites } from './features/invites/expiry';
import { sweepDeadlines } from './features/notifications/deadlines';
import { sweepPlanReminders } from './features/notifications/planReminders';
import { sweepSubscriptions } from './features/subscription/sweep';
import { type Api } from './http/api';

type Sweep = (context: ServerContext, lastSweep?: number) => Promise<void>;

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

/** Each is told when it last succeeded, so that it can make up for a round that it missed. */
const SWEEPS: Sweep[] = [
  sweepDeadlines,
  sweepPlanReminders,
  sweepSubscriptions,
  sweepInvites,
  sweepAttachmentFiles,
  dropExpired,
];

/** Once a minute, does the work that no request asks for. One sweep's failure stops no other. */
export function scheduleHousekeeping(app: Api, context: ServerContext): void {
  const lastSuccesses = new Map<Sweep, number>();
  let running: Promise<void> | undefined;

  async function runRound(): Promise<void> {
    for (const sweep of SWEEPS) {
      const startedAt = context.clock();
      await sweep(context, lastSuccesses.get(sweep)).then(
        () => lastSuccesses.set(sweep, startedAt),
        (error: Error) => app.log.error({ stack: error.stack }),
      );
    }
  }

  const timer = setInterval(() => {
    running ??= runRound().finally(() => (running = undefined));
  }, MINUTE_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
