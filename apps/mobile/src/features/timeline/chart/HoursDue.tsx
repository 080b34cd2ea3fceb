import { plusDays, type Task, WORKING_DAY_MINUTES } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { fonts, spacing, typography } from '@/theme';

import { useHoursText } from '../useHoursText';
import { daysPerCaption, type Grid, minutesDueIn } from './layout';

export const HOURS_DUE_HEIGHT = typography.caption.lineHeight + spacing.xs;
const UNIT_FITS_FROM = 36;
const WORKING_DAYS_A_WEEK = 5;

/** The estimates that fall due under each column, in bold where they exceed its working time. */
export function HoursDue({ tasks, grid }: { tasks: readonly Task[]; grid: Grid }): ReactNode {
  const t = useT();
  const format = useFormat();
  const hoursText = useHoursText();
  const daysEach = daysPerCaption(grid);
  const width = grid.dayWidth * daysEach;
  const periods = minutesDueIn(tasks, grid, daysEach).flatMap((minutes, index) =>
    minutes > 0 ? { minutes, index, day: plusDays(grid.firstDay, index * daysEach) } : [],
  );
  if (periods.length === 0) return <View style={styles.row} />;
  const days = periods.map(({ day, minutes }) => `${format.day(day)} ${hoursText(minutes)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.hoursDue', { days: days.join(', ') })}
      style={styles.row}
    >
      {periods.map(({ minutes, index }, place) => {
        const isHeavy = minutes > Math.min(daysEach, WORKING_DAYS_A_WEEK) * WORKING_DAY_MINUTES;
        return (
          <Text
            key={place}
            variant="caption"
            color={isHeavy ? 'text' : 'textMuted'}
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[styles.figure, isHeavy && styles.heavy, { left: index * width, width }]}
          >
            {width >= UNIT_FITS_FROM ? hoursText(minutes) : format.number(Math.ceil(minutes / 60))}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: HOURS_DUE_HEIGHT, pointerEvents: 'none' },
  figure: { position: 'absolute' },
  heavy: { fontFamily: fonts.semibold },
});
