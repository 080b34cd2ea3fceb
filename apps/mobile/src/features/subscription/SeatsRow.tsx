import { isInviteOpen } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { selectInvites, selectMembers, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';

export function SeatsRow({ limit }: { limit: number }): ReactNode {
  const t = useT();
  const used = useAppSelector(selectMembers).size;
  const invites = useAppSelector(selectInvites);
  const now = useAppSelector(selectNow);
  const count = [...invites.values()].filter((invite) => isInviteOpen(invite, now)).length;
  const seats = t('subscription.summary.usedOf', { used, limit });
  return (
    <ListRow
      label={t('subscription.summary.seatsInUse')}
      value={count ? t('subscription.summary.withInvited', { seats, count }) : seats}
      onPress={() => router.push('/team')}
    />
  );
}
