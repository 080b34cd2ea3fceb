import { estimatedMinutesOf, isAdmin } from '@baton/domain';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, IconPill, Text } from '@/components/ui';
import { selectCompany, selectMe, selectToday, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { selectAgenda } from './selectors';

export function TodayHeader(): ReactNode {
  const t = useT();
  const format = useFormat();
  const me = useAppSelector(selectMe);
  const company = useAppSelector(selectCompany);
  const today = useAppSelector(selectToday);
  const { toStart } = useAppSelector(selectAgenda);
  const minutes = estimatedMinutesOf(toStart);
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <Text variant="heading" numberOfLines={1} style={styles.fill}>
          {company.name}
        </Text>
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
      <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {format.day(today, 'long')}
      </Text>
      <View style={styles.line}>
        <Text variant="detail" color="textMuted" style={styles.fill}>
          {minutes > 0
            ? t('today.toStart', { duration: format.duration(minutes) })
            : t('today.tasksToStart', { count: toStart.length })}
        </Text>
        <Chip label={t('today.planMyDay')} onPress={() => router.push('/plan')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
