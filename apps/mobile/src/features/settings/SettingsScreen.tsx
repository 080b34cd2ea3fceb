import { type ReactNode } from 'react';

import { Screen } from '@/components/layout';
import { selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { AccountSection } from './AccountSection';
import { CompanySection } from './CompanySection';
import { DeviceSection } from './DeviceSection';
import { PreferenceSection } from './PreferenceSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen(): ReactNode {
  const t = useT();
  const user = useAppSelector(selectUser);
  if (!user) return null;
  return (
    <Screen title={t('settings.title')} back>
      <ProfileSection user={user} />
      <CompanySection />
      <PreferenceSection user={user} />
      <DeviceSection />
      <AccountSection user={user} />
    </Screen>
  );
}
