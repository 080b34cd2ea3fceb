import { sql } from 'kysely';

import { listRecords, requireUser } from '../../db/records';
import { toRecord } from '../../db/rows';
import { type Write } from '../../db/transaction';
import { saveWithoutAddress } from '../invites/address';
import { removeMember } from '../members/membership';

/** A sole member's company goes with them. */
async function leaveCompanies(write: Write): Promise<void> {
  const { db, author } = write;
  for (const member of await listRecords(db, 'members', { userId: author.userId })) {
    const everyone = await listRecords(db, 'members', { companyId: member.companyId });
    if (everyone.length > 1) await removeMember(write, member);
    else await db.deleteFrom('companies').where('id', '=', member.companyId).execute();
  }
}

/** Only in their own companies: an address is unverified, so it gives no say over any other. */
async function forgetInvitesTo(write: Write, email: string): Promise<void> {
  const rows = await write.db
    .selectFrom('invites')
    .innerJoin('members', 'members.companyId', 'invites.companyId')
    .selectAll('invites')
    .where('members.userId', '=', write.author.userId)
    .where(sql`lower(email)`, '=', email.toLowerCase())
    .execute();
  for (const row of rows) await saveWithoutAddress(write, toRecord('invites', row));
}

/** Returns the devices that were signed in. What hangs on the user's row goes with that row. */
export async function deleteAccount(write: Write): Promise<{ id: string }[]> {
  const { db, author } = write;
  const { id: userId, email } = await requireUser(db, author.userId);
  if (email) await forgetInvitesTo(write, email);
  await leaveCompanies(write);
  // A colleague's stored answer to a membership edit holds this person's name.
  await db
    .deleteFrom('replies')
    .where('body', 'like', `%"userId":"${userId}"%"displayName"%`)
    .execute();
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
  return devices;
}
