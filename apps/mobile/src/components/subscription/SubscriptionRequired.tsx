import { isAdmin } from '@baton/domain';
import IconLock from '@tabler/icons-react-native/IconLock';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { NotifyAdminsButton } from './NotifyAdminsButton';

/** Stands where an expired company would create a task or invite, with the way forward. */
export function SubscriptionRequired(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  return (
    <View testID="subscription-required" style={styles.block}>
      <Notice tone="warning" icon={IconLock} message={t('errors.subscription_required')} />
      {isAdmin(me) ? (
        <Button
          label={t('subscription.actions.subscribe')}
          onPress={() => router.push('/subscription')}
        />
      ) : (
        <NotifyAdminsButton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.sm } });
