import { type ReactNode } from 'react';

import { SystemAlertRelay } from '@/features/notifications/SystemAlertRelay';
import { CompanyPages } from '@/features/shell/CompanyPages';
import { SyncBanners } from '@/features/sync/SyncBanners';

export default function CompanyLayout(): ReactNode {
  return (
    <SyncBanners>
      <CompanyPages />
      <SystemAlertRelay />
    </SyncBanners>
  );
}
