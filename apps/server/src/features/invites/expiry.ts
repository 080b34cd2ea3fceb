import { type Invite, toInstant } from '@baton/domain';

import { type ServerContext } from '../../context';
import { type Database } from '../../db/database';
import { toRecord } from '../../db/rows';
import { saveWithoutAddress } from './address';

async function listLapsed(db: Database, now: number): Promise<Invite[]> {
  const rows = await db
    .selectFrom('invites')
    .selectAll()
    .where('status', '=', 'pending')
    .where('expiresAt', '<=', toInstant(now))
    .execute();
  return rows.map((row) => toRecord('invites', row));
}

/** Marks the invites whose time is up. They are refused from that moment even without it. */
export async function sweepInvites({ db, clock, commit }: ServerContext): Promise<void> {
  // Most rounds find none, and need not hold up the writers.
  if ((await listLapsed(db, clock())).length === 0) return;
  await commit(async (transaction) => {
    for (const invite of await listLapsed(transaction.db, transaction.now))
      await saveWithoutAddress(transaction, { ...invite, status: 'expired' });
  });
}
