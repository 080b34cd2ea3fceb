import { type BillingEvent } from '@baton/domain';
import { type ReactNode } from 'react';

import { Group, ListRow } from '@/components/ui';
import { useT } from '@/i18n';

import { usePlanWords } from './usePlanWords';

export function History({ events }: { events: BillingEvent[] }): ReactNode {
  const t = useT();
  const words = usePlanWords();
  if (events.length === 0) return null;
  return (
    <Group caption={t('subscription.history.caption')}>
      {events.map(({ sequence, at, fact }) => (
        <ListRow
          key={sequence}
          label={t(`subscription.history.${fact.type}`)}
          subtitle={'plan' in fact ? words.plan(fact.plan) : undefined}
          value={words.date(at)}
        />
      ))}
    </Group>
  );
}
