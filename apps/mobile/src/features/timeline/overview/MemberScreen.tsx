import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useBottomInset } from '@/components/layout';
import { TaskListRow, useMemberName } from '@/components/task';
import { Card, EmptyState, GroupCell, Text } from '@/components/ui';
import { selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { CurrentTask } from '../CurrentTask';
import { worstFirst } from '../riskOrder';
import { HoursChart } from './HoursChart';
import { Totals } from './Totals';
import { WeekMeter } from './WeekMeter';

export function MemberScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useMemberName()(id);
  const paddingBottom = useBottomInset(false);
  const workload = useAppSelector(selectWorkloads).get(id);
  const tasks = workload ? worstFirst(workload.tasks, workload.risks) : [];
  const summary = (
    <View style={styles.summary}>
      <Totals userId={id} />
      <Card>
        <Text role="heading" variant="section" color="textMuted">
          {t('timeline.loggedThisWeek')}
        </Text>
        <HoursChart userId={id} />
        <Text role="heading" variant="section" color="textMuted">
          {t('timeline.restOfWeek')}
        </Text>
        <WeekMeter userId={id} />
        <CurrentTask userId={id} />
      </Card>
    </View>
  );
  return (
    <Screen title={name} back mode="list">
      <FlashList
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={tasks.length}>
            <TaskListRow task={item} />
          </GroupCell>
        )}
        ListHeaderComponent={workload && summary}
        ListEmptyComponent={<EmptyState title={t('timeline.noTasks')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
