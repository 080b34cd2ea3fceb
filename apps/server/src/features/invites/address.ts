import { type Invite } from '@baton/domain';

import { type Transaction } from '../../db/transaction';

/**
 * Every invite ends this way. Its address belongs to no account, so nobody could have it deleted
 * later. The stored answer to the invite's creation holds the address too.
 */
export async function saveWithoutAddress(
  { db, save }: Transaction,
  invite: Invite,
): Promise<Invite> {
  const saved = { ...invite, email: null };
  await save(invite.companyId, { invites: [saved] });
  if (invite.email) {
    await db
      .deleteFrom('replies')
      .where('userId', '=', invite.createdBy)
      .where('body', 'like', `%"id":"${invite.id}"%`)
      .execute();
  }
  return saved;
}
