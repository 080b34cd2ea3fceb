import { isFlagged, mondayOf, plusDays, type Task } from '@baton/domain';
import { FlashList } from '@shopify/flash-list';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useBottomInset } from '@/components/layout';
import { openTask } from '@/components/task';
import { EmptyState, IconButton } from '@/components/ui';
import {
  selectRisks,
  selectTimeZone,
  selectToday,
  selectWorkloads,
  useAppSelector,
  usePreference,
} from '@/data';
import { useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { DayHeader } from './chart/DayColumns';
import { type Grid } from './chart/layout';
import { MemberLanes } from './chart/MemberLanes';
import { RangePicker } from './chart/RangePicker';
import { FilterSheet } from './FilterSheet';
import { type Filters, peopleIn } from './people';
import { RiskBanner } from './review/RiskBanner';
import { RiskSheet } from './review/RiskSheet';
import { flaggedAmong } from './riskOrder';
import { TimelineFrame } from './TimelineFrame';

const SWIPE_STARTS_AT = 24;
const SWIPE_TURNS_AT = 60;

export function TimelineScreen(): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset(true);
  const workloads = useAppSelector(selectWorkloads);
  const risks = useAppSelector(selectRisks);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const [weeks, setWeeks] = usePreference('timeline-weeks', 1);
  const [weeksAway, setWeeksAway] = useState(0);
  const [width, setWidth] = useState(0);
  const [filters, setFilters] = useState<Filters>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const [reviewedIds, setReviewedIds] = useState<string[] | null>(null);

  const people = peopleIn(workloads, filters);
  const tasks = people.flatMap((person) => person.tasks);
  const dayCount = weeks * 7;
  const firstDay = plusDays(mondayOf(today), weeksAway * 7);
  const grid: Grid = { firstDay, dayCount, dayWidth: width / dayCount, today, timeZone };

  const step = (direction: 1 | -1): void => setWeeksAway((away) => away + direction * weeks);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .failOffsetY([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_TURNS_AT) step(translationX < 0 ? 1 : -1);
    });
  const pressTask = ({ id }: Task): void =>
    isFlagged(risks.get(id)) ? setReviewedIds([id]) : openTask(id);

  return (
    <TimelineFrame
      view="/timeline"
      action={
        <IconButton
          icon={IconFilter}
          label={t('timeline.filters.title')}
          variant={Object.values(filters).some(Boolean) ? 'accent' : 'plain'}
          onPress={() => setIsFiltering(true)}
        />
      }
    >
      <RangePicker grid={grid} onWeeks={setWeeks} onStep={step} onToday={() => setWeeksAway(0)} />
      <RiskBanner
        tasks={tasks}
        risks={risks}
        onReview={() => setReviewedIds(flaggedAmong(tasks, risks).map(({ id }) => id))}
      />
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          {/* A hidden tab measures zero, and must keep its width for the way back. */}
          <View
            style={styles.chart}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          >
            <DayHeader grid={grid} />
            {width > 0 && (
              <FlashList
                data={people}
                keyExtractor={({ member }) => member.userId}
                renderItem={({ item }) => (
                  <MemberLanes
                    person={item}
                    grid={grid}
                    projectId={filters.projectId}
                    onPressTask={pressTask}
                  />
                )}
                ListEmptyComponent={
                  <EmptyState
                    title={t('timeline.filters.noMatches')}
                    action={{ label: t('timeline.filters.clear'), onPress: () => setFilters({}) }}
                  />
                }
                showsVerticalScrollIndicator={false}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingBottom }}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      {isFiltering && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
      {reviewedIds && <RiskSheet taskIds={reviewedIds} onClose={() => setReviewedIds(null)} />}
    </TimelineFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  chart: { flex: 1 },
});
