import { type ChangeSet, isAdmin, type Member } from '@baton/domain';

/** Leaves out others' notifications and day plans, and invites unless the reader administers. */
export function changesFor<Changes extends ChangeSet>(
  reader: Pick<Member, 'userId' | 'role'>,
  changes: Changes,
): Changes {
  const isOwn = ({ userId }: { userId: string }): boolean => userId === reader.userId;
  return {
    ...changes,
    invites: isAdmin(reader) ? changes.invites : changes.invites && [],
    notifications: changes.notifications?.filter(isOwn),
    dayPlans: changes.dayPlans?.filter(isOwn),
  };
}
