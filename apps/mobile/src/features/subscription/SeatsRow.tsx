import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useT } from '@/i18n';

import { useSeatCounts } from './useSeatCounts';

export function SeatsRow({ limit, opensTeam }: { limit: number; opensTeam: boolean }): ReactNode {
  const t = useT();
  const { used, invited } = useSeatCounts();
  return (
    <ListRow
      label={t('subscription.summary.seatsInUse')}
      subtitle={invited ? t('subscription.summary.invited', { count: invited }) : undefined}
      value={t('subscription.summary.usedOf', { used, limit })}
      onPress={opensTeam ? () => router.push('/team') : undefined}
    />
  );
}
