import { idSchema, isAdmin, type Member, memberChangesSchema, memberSchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { findMember, requireMember } from '../../db/access';
import { type Write } from '../../db/transaction';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';
import { passOwnershipFrom, removeMember } from './membership';

const params = idParams.extend({ userId: idSchema });

/** Administrators manage everyone. Others may only leave, or change their own nickname. */
async function requireManageable(
  { db, author }: Write,
  companyId: string,
  userId: string,
): Promise<Member> {
  const actor = await requireMember(db, companyId, author.userId);
  if (!isAdmin(actor) && userId !== actor.userId) throw new Refusal('admin_only');
  const member = await findMember(db, companyId, userId);
  if (!member) throw new Refusal('not_found');
  return member;
}

export function memberRoutes(api: Api, context: ServerContext): void {
  api.patch(
    '/companies/:id/members/:userId',
    { schema: { params, body: memberChangesSchema, response: { 200: memberSchema } } },
    ({ params: { id, userId }, body }, reply) =>
      runWrite(context, reply, async (write) => {
        const member = await requireManageable(write, id, userId);
        const edited = { ...member, ...body };
        edited.nickname ||= null;
        if (isAdmin(edited) && !isAdmin(member) && userId === write.author.userId)
          throw new Refusal('admin_only');
        if (!isAdmin(edited)) await passOwnershipFrom(write, member);
        await write.save(id, { members: [edited] });
        return edited;
      }),
  );

  api.delete(
    '/companies/:id/members/:userId',
    { schema: { params } },
    ({ params: { id, userId } }, reply) =>
      runWrite(context, reply, async (write) =>
        removeMember(write, await requireManageable(write, id, userId)),
      ),
  );
}
