import { isAdmin } from '@baton/domain';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { type ReactNode } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { Roster } from './Roster';

export function TeamScreen(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  return (
    <Screen title={t('team.title')} back mode="list">
      {isAdmin(me) ? <Roster /> : <EmptyState icon={IconUsers} title={t('team.adminsOnly')} />}
    </Screen>
  );
}
