import { isInviteOpen } from '@baton/domain';

import { selectInvites, selectMembers, selectNow, useAppSelector } from '@/data';

/** A member takes a seat; an open invite does not, until it is accepted. */
export function useSeatCounts(): { used: number; invited: number } {
  const used = useAppSelector(selectMembers).size;
  const invites = useAppSelector(selectInvites);
  const now = useAppSelector(selectNow);
  return { used, invited: [...invites.values()].filter((one) => isInviteOpen(one, now)).length };
}
