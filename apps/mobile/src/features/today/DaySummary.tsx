import { estimatedMinutesOf } from '@baton/domain';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { selectTasksToStart } from './selectors';

/** How much work is in Start now, and the way to order it. */
export function DaySummary(): ReactNode {
  const t = useT();
  const format = useFormat();
  const toStart = useAppSelector(selectTasksToStart);
  const minutes = estimatedMinutesOf(toStart);
  return (
    <View style={styles.line}>
      <Text variant="detail" color="textMuted" style={styles.total}>
        {minutes > 0
          ? t('today.toStart', { duration: format.duration(minutes) })
          : t('today.tasksToStart', { count: toStart.length })}
      </Text>
      <Chip
        icon={IconListNumbers}
        label={t('today.planMyDay')}
        onPress={() => router.push('/plan')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flex: 1 },
});
