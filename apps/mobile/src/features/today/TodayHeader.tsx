import { isAdmin } from '@baton/domain';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, IconPill, Text } from '@/components/ui';
import { selectCompany, selectMe, selectToday, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

export function TodayHeader(): ReactNode {
  const t = useT();
  const format = useFormat();
  const me = useAppSelector(selectMe);
  const companyName = useAppSelector((state) => selectCompany(state).name);
  const today = useAppSelector(selectToday);
  // Most languages write a weekday in lower case.
  const weekday = format.day(today, 'weekday').replace(/^./, (first) => first.toUpperCase());
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {weekday}
        </Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {format.day(today)}
          {' · '}
          <Text variant="detail" color="textMuted">
            {companyName}
          </Text>
        </Text>
      </View>
      <IconPill>
        {isAdmin(me) && (
          <IconButton
            icon={IconUsers}
            label={t('today.team')}
            onPress={() => router.push('/team')}
          />
        )}
        <IconButton
          icon={IconSettings}
          label={t('today.settings')}
          onPress={() => router.push('/settings')}
        />
      </IconPill>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
});
