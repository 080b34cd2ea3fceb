import { type Task, WORKING_DAY_MINUTES } from '@baton/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { useFormat, useT } from '@/i18n';
import { fonts, spacing, typography, useTheme } from '@/theme';

import { useHoursText } from '../useHoursText';
import { daysOf, daysPerCaption, type Grid, minutesDueIn } from './layout';

export const HOURS_DUE_HEIGHT = typography.caption.lineHeight + spacing.xs;
const FRACTION_FITS_FROM = 36;
const WORKING_DAYS_A_WEEK = 5;

// Every row names the same days, and formatting a date is slow.
const dayNamesOf = weakMapMemoize((grid: Grid, format: ReturnType<typeof useFormat>): string[] =>
  daysOf(grid, daysPerCaption(grid)).map((day) => format.day(day)),
);

/** The estimates that fall due under each column, in bold where they exceed its working time. */
export function HoursDue({ tasks, grid }: { tasks: readonly Task[]; grid: Grid }): ReactNode {
  const t = useT();
  const format = useFormat();
  const hoursText = useHoursText();
  const { colors } = useTheme();
  const daysEach = daysPerCaption(grid);
  const width = grid.dayWidth * daysEach;
  const workingMinutes = Math.min(daysEach, WORKING_DAYS_A_WEEK) * WORKING_DAY_MINUTES;
  const periods = minutesDueIn(tasks, grid, daysEach).flatMap((minutes, index) =>
    minutes > 0 ? { minutes, index, hours: hoursText(minutes) } : [],
  );
  if (periods.length === 0) return <View style={styles.row} />;
  const days = periods.map(({ index, hours }) => `${dayNamesOf(grid, format)[index]} ${hours}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.hoursDue', { days: days.join(', ') })}
      style={styles.row}
    >
      <Svg width={grid.dayWidth * grid.dayCount} height={HOURS_DUE_HEIGHT}>
        {periods.map(({ minutes, index }, place) => (
          <SvgText
            key={place}
            x={(index + 0.5) * width}
            y={typography.caption.fontSize + 1}
            textAnchor="middle"
            fontSize={typography.caption.fontSize}
            fontFamily={minutes > workingMinutes ? fonts.semibold : fonts.regular}
            fill={minutes > workingMinutes ? colors.text : colors.textMuted}
          >
            {t('timeline.hoursShort', {
              hours:
                width >= FRACTION_FITS_FROM ? format.number(minutes / 60) : Math.ceil(minutes / 60),
            })}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: HOURS_DUE_HEIGHT, pointerEvents: 'none' } });
