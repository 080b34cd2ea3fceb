import { plusDays } from '@baton/domain';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, Tappable, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { type Grid, showsToday } from './layout';

const WEEK_COUNTS = [1, 2, 4];

interface Props {
  grid: Grid;
  onWeeks: (weeks: number) => void;
  onStep: (direction: 1 | -1) => void;
  onToday: () => void;
}

export function RangePicker({ grid, onWeeks, onStep, onToday }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { firstDay, dayCount } = grid;
  const range = t('timeline.range', {
    from: format.day(firstDay),
    to: format.day(plusDays(firstDay, dayCount - 1)),
  });
  return (
    <View style={styles.picker}>
      <View style={styles.weeks}>
        {WEEK_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('timeline.weeks', { count })}
            selected={count * 7 === dayCount}
            onPress={() => onWeeks(count)}
          />
        ))}
      </View>
      <View style={styles.steps}>
        <IconButton
          icon={IconChevronLeft}
          label={t('timeline.previous')}
          onPress={() => onStep(-1)}
        />
        <IconButton icon={IconChevronRight} label={t('timeline.next')} onPress={() => onStep(1)} />
      </View>
      {!showsToday(grid) && (
        <Tappable onPress={onToday} style={styles.away}>
          <Text variant="chip">{range}</Text>
          <Text variant="chip" color="info">
            {t('timeline.backToToday')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  weeks: { flexDirection: 'row', gap: spacing.xs },
  steps: { flexDirection: 'row' },
  away: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
