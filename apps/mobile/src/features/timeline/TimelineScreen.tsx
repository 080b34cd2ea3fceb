import { plusDays } from '@baton/domain';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openTask } from '@/components/task';
import { EmptyState, IconButton } from '@/components/ui';
import { selectToday, selectWorkloads, useAppSelector, usePreference } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { ActiveFilters } from './ActiveFilters';
import { Chart } from './chart/Chart';
import { type Bar, firstDayAround } from './chart/layout';
import { BackToToday, RangePicker } from './chart/RangePicker';
import { flaggedAmong } from './counts';
import { FilterSheet } from './FilterSheet';
import { type Filters, peopleIn } from './people';
import { LinkedRisk } from './review/LinkedRisk';
import { ReviewSheet } from './review/ReviewSheet';
import { RiskBanner } from './review/RiskBanner';
import { RiskSheet } from './review/RiskSheet';
import { TimelineFrame } from './TimelineFrame';
import { useFrameWidth } from './useFrameWidth';

type OpenSheet =
  { name: 'filter' } | { name: 'risk'; taskId: string } | { name: 'review'; taskIds: string[] };

export function TimelineScreen(): ReactNode {
  const t = useT();
  const { isWide } = useFrameWidth();
  const workloads = useAppSelector(selectWorkloads);
  const today = useAppSelector(selectToday);
  const [weeks, setWeeks] = usePreference('timeline-weeks', 1);
  const [weeksAway, setWeeksAway] = useState(0);
  const [filters, setFilters] = useState<Filters>({});
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const people = peopleIn(workloads, filters);
  const range = {
    firstDay: plusDays(firstDayAround(today), weeksAway * 7),
    dayCount: weeks * 7,
    today,
  };

  const step = (direction: 1 | -1): void => setWeeksAway((away) => away + direction * weeks);
  const closeSheet = (): void => setSheet(null);
  const pressBar = ({ task, level }: Bar): void =>
    level === 'fine' ? openTask(task.id) : setSheet({ name: 'risk', taskId: task.id });
  const review = (): void =>
    setSheet({ name: 'review', taskIds: flaggedAmong(people).map(({ id }) => id) });

  return (
    <TimelineFrame
      view="/timeline"
      action={
        <IconButton
          icon={IconFilter}
          label={t('timeline.filters.title')}
          variant={Object.values(filters).some(Boolean) ? 'accent' : 'plain'}
          onPress={() => setSheet({ name: 'filter' })}
        />
      }
    >
      <View style={isWide ? styles.sideBySide : styles.stacked}>
        <RangePicker range={range} onWeeks={setWeeks} onStep={step} />
        <RiskBanner people={people} scope={filters} onReview={review} />
      </View>
      <ActiveFilters filters={filters} onChange={setFilters} />
      {people.length > 0 ? (
        <Chart
          people={people}
          filters={filters}
          range={range}
          onStep={step}
          onPressBar={pressBar}
        />
      ) : (
        <EmptyState
          title={t('timeline.filters.noMatches')}
          action={{ label: t('timeline.filters.clear'), onPress: () => setFilters({}) }}
        />
      )}
      <BackToToday range={range} onPress={() => setWeeksAway(0)} />
      {sheet?.name === 'filter' && (
        <FilterSheet filters={filters} onChange={setFilters} onClose={closeSheet} />
      )}
      {sheet?.name === 'risk' && <RiskSheet taskId={sheet.taskId} onClose={closeSheet} />}
      {sheet?.name === 'review' && <ReviewSheet taskIds={sheet.taskIds} onClose={closeSheet} />}
      <LinkedRisk />
    </TimelineFrame>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.xs },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingTop: spacing.xs,
  },
});
