import { type ReactNode } from 'react';

import { PermissionNotice } from '@/features/notifications/PermissionNotice';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

export default function Settings(): ReactNode {
  return <SettingsScreen permissionNotice={<PermissionNotice />} />;
}
