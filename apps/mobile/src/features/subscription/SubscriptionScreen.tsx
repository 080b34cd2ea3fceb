import { isAdmin } from '@baton/domain';
import { type ReactNode } from 'react';

import { Screen } from '@/components/layout';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { AdminView } from './AdminView';
import { MemberView } from './MemberView';
import { RevealingScroll } from './RevealingScroll';

export function SubscriptionScreen(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  return (
    <Screen title={t('subscription.title')} back mode="list">
      <RevealingScroll>
        {isAdmin(me) ? <AdminView key={me.companyId} /> : <MemberView />}
      </RevealingScroll>
    </Screen>
  );
}
