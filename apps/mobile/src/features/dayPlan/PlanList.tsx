import { type DayPlanItem, isClosed, WORKING_DAY_MINUTES } from '@baton/domain';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, useBottomInset } from '@/components/layout';
import { openTask } from '@/components/task';
import { Glyph, IconButton, ListRow, Text } from '@/components/ui';
import { selectTasks, selectToday, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

interface Props {
  items: DayPlanItem[];
  /** Only a draft has it. A confirmed plan keeps its order, and its closed tasks too. */
  onReorder?: (items: DayPlanItem[]) => void;
  /** The actions, which stay in view under the list. */
  children: ReactNode;
}

function firstBeyondTheDay(items: DayPlanItem[]): number {
  let minutes = 0;
  return items.findIndex((item) => (minutes += item.estimateMinutes) > WORKING_DAY_MINUTES);
}

export function PlanList({ items: planned, onReorder, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const tasks = useAppSelector(selectTasks);
  const today = useAppSelector(selectToday);
  const paddingBottom = useBottomInset(false);
  const rows = planned
    .flatMap((item) => {
      const task = tasks.get(item.taskId);
      return task && !(onReorder && isClosed(task)) ? { id: task.id, task, item } : [];
    })
    .map((row, index) => ({ ...row, index }));
  const items = rows.map(({ item }) => item);
  const fullAt = firstBeyondTheDay(items);
  const totalMinutes = items.reduce((sum, item) => sum + item.estimateMinutes, 0);

  function move(from: number, to: number): void {
    const moved = [...items];
    moved.splice(to, 0, ...moved.splice(from, 1));
    onReorder?.(moved);
  }

  function renderRow({ id, task, item, index }: (typeof rows)[number]): ReactNode {
    const { title, status } = task;
    const isUnderWay = status === 'open' || status === 'in_progress';
    const duration = format.duration(item.estimateMinutes);
    const details = [
      item.estimateSource === 'task' ? duration : t('dayPlan.guessed', { duration }),
      isUnderWay
        ? item.reason && t(`dayPlan.reasons.${item.reason}`)
        : t(`taskFields.statuses.${status}`),
    ];
    const arrows = onReorder && (
      <>
        <IconButton
          icon={IconArrowUp}
          label={t('dayPlan.moveUp', { title })}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          icon={IconArrowDown}
          label={t('dayPlan.moveDown', { title })}
          disabled={index === rows.length - 1}
          onPress={() => move(index, index + 1)}
        />
      </>
    );
    return (
      <>
        {index === fullAt && (
          <Text variant="section" color="warning" style={styles.limit}>
            {t('dayPlan.dayIsFull')}
          </Text>
        )}
        <ListRow
          testID={`plan-item-${index + 1}`}
          leading={
            <View style={styles.place}>
              {status === 'done' ? (
                <Glyph icon={IconCircleCheck} color="success" />
              ) : (
                <Text color="textMuted" tabular>
                  {index + 1}
                </Text>
              )}
            </View>
          }
          label={title}
          struck={isClosed(task)}
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() => openTask(id)}
          trailing={arrows}
        />
      </>
    );
  }

  return (
    <>
      <Text variant="detail" color="textMuted" style={styles.summary}>
        {t('dayPlan.summary', {
          date: format.day(today, 'long'),
          duration: format.duration(totalMinutes),
        })}
      </Text>
      <GroupedList items={rows} renderRow={renderRow} />
      <View style={[styles.actions, { paddingBottom }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg + spacing.xs },
  place: { minWidth: sizes.icon, alignItems: 'center' },
  limit: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
