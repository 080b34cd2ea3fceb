import { type ReactNode } from 'react';

import { SystemAlertRelay } from '@/features/notifications/SystemAlertRelay';
import { CompanyPages } from '@/features/shell/CompanyPages';
import { SyncBanners } from '@/features/sync/SyncBanners';
import { LongTimerPrompt } from '@/features/task/LongTimerPrompt';

export default function CompanyLayout(): ReactNode {
  return (
    <SyncBanners>
      <CompanyPages />
      <LongTimerPrompt />
      <SystemAlertRelay />
    </SyncBanners>
  );
}
