import { type Task, WORKING_DAY_MINUTES } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { useHoursText } from '../useHoursText';
import { daysPerCaption, type Grid, minutesDueIn } from './layout';

const UNIT_FITS_FROM = 40;

/** The estimates that fall due under each column, or under each week where columns are narrow. */
export function HoursDue({ tasks, grid }: { tasks: Task[]; grid: Grid }): ReactNode {
  const t = useT();
  const format = useFormat();
  const hoursText = useHoursText();
  const daysEach = daysPerCaption(grid);
  const periods = minutesDueIn(tasks, grid, daysEach);
  const busy = periods.filter(({ minutes }) => minutes > 0);
  if (busy.length === 0) return null;
  const days = busy.map(({ firstDay, minutes }) => `${format.day(firstDay)} ${hoursText(minutes)}`);
  const figureOf = (minutes: number): string =>
    grid.dayWidth * daysEach >= UNIT_FITS_FROM
      ? hoursText(minutes)
      : format.number(Math.ceil(minutes / 60));
  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.hoursDue', { days: days.join(', ') })}
      style={styles.row}
    >
      {periods.map(({ firstDay, minutes }) => (
        <Text
          key={firstDay}
          variant="caption"
          color={minutes > WORKING_DAY_MINUTES * daysEach ? 'text' : 'textMuted'}
          centered
          maxFontSizeMultiplier={1.2}
          style={styles.cell}
        >
          {minutes > 0 && figureOf(minutes)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  cell: { flex: 1 },
});
