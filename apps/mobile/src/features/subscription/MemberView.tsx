import { isAdmin } from '@baton/domain';
import { type ReactNode } from 'react';

import { NotifyAdminsButton } from '@/components/subscription';
import { Avatar, Group, ListRow, Notice } from '@/components/ui';
import { selectIsExpired, selectMembers, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { StateCard } from './StateCard';

export function MemberView(): ReactNode {
  const t = useT();
  const admins = [...useAppSelector(selectMembers).values()].filter(isAdmin);
  const isExpired = useAppSelector(selectIsExpired);
  return (
    <>
      <StateCard />
      <Notice message={t('subscription.managed')} />
      <Group caption={t('subscription.administrators')}>
        {admins.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            label={displayName}
            leading={<Avatar id={userId} name={displayName} />}
          />
        ))}
      </Group>
      {isExpired && <NotifyAdminsButton />}
    </>
  );
}
