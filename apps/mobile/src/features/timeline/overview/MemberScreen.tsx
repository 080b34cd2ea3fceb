import { type Workload } from '@baton/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useBottomInset } from '@/components/layout';
import { TaskListRow, useMemberName } from '@/components/task';
import { Card, EmptyState, GroupCell, List, Text } from '@/components/ui';
import { selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { type JudgedTask, worstFirst } from '../counts';
import { CurrentTask } from '../CurrentTask';
import { LEVEL_LOOKS } from '../levelLooks';
import { HoursChart } from './HoursChart';
import { LoadMeter } from './LoadMeter';
import { Totals } from './Totals';

/** A task with its place among those of the same risk level. */
type Row = JudgedTask & { index: number; count: number };

function rowsOf(person: Workload): Row[] {
  const tasks = worstFirst([person], 'open');
  return [...new Set(tasks.map(({ level }) => level))].flatMap((level) =>
    tasks
      .filter((task) => task.level === level)
      .map((task, index, group) => ({ ...task, index, count: group.length })),
  );
}

export function MemberScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useMemberName()(id);
  const paddingBottom = useBottomInset(false);
  const person = useAppSelector((state) => selectWorkloads(state).get(id));
  return (
    <Screen title={name} back mode="list">
      <List
        data={person ? rowsOf(person) : []}
        keyExtractor={(row) => row.id}
        renderItem={({ item: { task, level, index, count } }) => (
          <>
            {index === 0 && (
              <Text
                role="heading"
                variant="section"
                color={level === 'fine' ? 'textMuted' : LEVEL_LOOKS[level].color}
                style={styles.caption}
              >
                {t(`timeline.levels.${level}`)}
              </Text>
            )}
            <GroupCell index={index} count={count}>
              <TaskListRow task={task} isOnePersons />
            </GroupCell>
          </>
        )}
        ListHeaderComponent={person && <Summary person={person} />}
        ListEmptyComponent={<EmptyState title={t('timeline.noTasks')} />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </Screen>
  );
}

function Summary({ person }: { person: Workload }): ReactNode {
  const t = useT();
  const { userId } = person.member;
  return (
    <View style={styles.summary}>
      <Totals people={[person]} userId={userId} />
      <Card>
        <Text role="heading" variant="section" color="textMuted">
          {t('timeline.loggedThisWeek')}
        </Text>
        <HoursChart userId={userId} />
        <View style={styles.rest}>
          <Text role="heading" variant="section" color="textMuted">
            {t('timeline.counts.load')}
          </Text>
          <LoadMeter person={person} />
          <CurrentTask userId={userId} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.sm },
  rest: { paddingTop: spacing.xs },
  caption: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
