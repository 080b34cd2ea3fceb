import IconBell from '@tabler/icons-react-native/IconBell';
import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { queueWrite, useAppStore } from '@/data';
import { useT } from '@/i18n';
import { systemAlerts } from '@/native/push';
import { spacing } from '@/theme';

import { pushServiceFor } from './pushService';
import { usePermission } from './usePermission';

/** Says what alerts are for before the system asks, and how to undo a refusal. */
export function PermissionNotice(): ReactNode {
  const t = useT();
  const store = useAppStore();
  const [permission, setPermission] = usePermission();
  const { openSettings } = systemAlerts;

  async function allow(): Promise<void> {
    const push = pushServiceFor(store);
    const answer = await push.requestPermission();
    setPermission(answer);
    if (answer !== 'granted') return;
    store.dispatch(
      queueWrite({ type: 'profile.edit', changes: { pushToken: await push.getToken() } }),
    );
  }

  if (!permission || permission === 'granted') return null;
  return (
    <View style={styles.gutter}>
      {permission === 'denied' ? (
        <Notice
          icon={IconBellOff}
          message={t('alerts.denied')}
          action={openSettings && { label: t('alerts.openSettings'), onPress: openSettings }}
        />
      ) : (
        <Notice
          icon={IconBell}
          message={t('alerts.offer')}
          action={{ label: t('alerts.allow'), onPress: allow }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.lg } });
