import {
  type ProfileChanges,
  profileChangesSchema,
  toInstant,
  type User,
  userSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { listRecords, requireUser, upsertRecord } from '../../db/records';
import { type Write } from '../../db/transaction';
import { type Api } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { deleteAccount } from './deleteAccount';

async function editProfile({ db, author, save }: Write, changes: ProfileChanges): Promise<User> {
  const user = { ...(await requireUser(db, author.userId)), ...changes };
  await upsertRecord(db, 'users', user);
  const { displayName, timeZone } = user;
  for (const member of await listRecords(db, 'members', { userId: user.id })) {
    if (member.displayName === displayName && member.timeZone === timeZone) continue;
    await save(member.companyId, { members: [{ ...member, displayName, timeZone }] });
  }
  return user;
}

export function accountRoutes(api: Api, context: ServerContext): void {
  const response = { 200: userSchema };

  api.get('/me', { schema: { response } }, ({ caller }) => requireUser(context.db, caller.userId));

  api.patch('/me', { schema: { body: profileChangesSchema, response } }, ({ body }, reply) =>
    runWrite(context, reply, (write) => editProfile(write, body)),
  );

  // It commits directly, because nobody is left to keep a reply for.
  api.delete('/me', async ({ caller }, reply) => {
    const devices = await context.commit((transaction) => {
      const at = toInstant(transaction.now);
      return deleteAccount({ ...transaction, author: { ...caller, madeAt: at, storedAt: at } });
    });
    for (const { id } of devices) context.events.emit('signedOut', id);
    return reply.code(204).send();
  });
}
