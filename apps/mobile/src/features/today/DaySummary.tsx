import { estimatedMinutesOf } from '@baton/domain';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectPlanProgress } from '@/components/task';
import { Chip, Text } from '@/components/ui';
import { useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { usePaintedSelector } from './PaintedState';
import { selectTasksToStart } from './selectors';

/** How much work is in Start now, and the way to order it. */
export function DaySummary(): ReactNode {
  return (
    <View style={styles.line}>
      <WorkToStart />
      <PlanButton />
    </View>
  );
}

function WorkToStart(): ReactNode {
  const t = useT();
  const format = useFormat();
  const toStart = useAppSelector(selectTasksToStart);
  const minutes = estimatedMinutesOf(toStart);
  const isPartial = toStart.some(({ estimateMinutes }) => estimateMinutes === null);
  const duration = format.duration(minutes);
  return (
    <Text variant="detail" color="textMuted" style={styles.total}>
      {minutes > 0
        ? t(isPartial ? 'today.workAtLeast' : 'today.work', { duration })
        : t('today.tasksToStart', { count: toStart.length })}
    </Text>
  );
}

function PlanButton(): ReactNode {
  const t = useT();
  const progress = usePaintedSelector(selectPlanProgress, shallowEqual);
  return (
    <Chip
      icon={progress ? IconListCheck : IconListNumbers}
      label={progress ? t('today.planProgress', progress) : t('today.planMyDay')}
      onPress={() => router.push('/plan')}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flex: 1 },
});
