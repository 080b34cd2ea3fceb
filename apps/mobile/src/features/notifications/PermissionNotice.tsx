import IconBell from '@tabler/icons-react-native/IconBell';
import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';
import { type PushPermission, systemAlerts } from '@/native/push';
import { spacing } from '@/theme';

import { usePushService } from './usePushService';

/** Says what alerts are for before the system asks, and how to undo a refusal. */
export function PermissionNotice(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const push = usePushService();
  const [permission, setPermission] = useState<PushPermission>();
  const { openSettings } = systemAlerts;

  useEffect(() => {
    const read = (): void => void systemAlerts.readPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', read);
    read();
    return () => subscription.remove();
  }, []);

  async function allow(): Promise<void> {
    const answer = await push.requestPermission();
    setPermission(answer);
    if (answer !== 'granted') return;
    dispatch(queueWrite({ type: 'profile.edit', changes: { pushToken: await push.getToken() } }));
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
