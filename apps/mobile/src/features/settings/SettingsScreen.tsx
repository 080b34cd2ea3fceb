import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout';
import { selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { AccountSection } from './AccountSection';
import { CompanySection } from './CompanySection';
import { DeviceSection } from './DeviceSection';
import { PreferenceSection } from './PreferenceSection';
import { ProfileSection } from './ProfileSection';

interface Props {
  /** Says when the system blocks alerts. It brings its own gutter. */
  permissionNotice: ReactNode;
}

export function SettingsScreen({ permissionNotice }: Props): ReactNode {
  const t = useT();
  const user = useAppSelector(selectUser);
  if (!user) return null;
  return (
    <Screen title={t('settings.title')} back>
      <ProfileSection user={user} />
      <CompanySection />
      <PreferenceSection user={user} />
      <View style={styles.edgeToEdge}>{permissionNotice}</View>
      <DeviceSection />
      <AccountSection user={user} />
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -spacing.lg } });
