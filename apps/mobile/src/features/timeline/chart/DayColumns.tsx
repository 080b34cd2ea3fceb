import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { columnOf, daysOf, daysPerCaption, type Grid, showsToday } from './layout';

const LARGE_NUMBER_FITS_FROM = 22;
const WEEKDAY_FITS_FROM = 34;
const MONTH_FITS_FROM = 56;
const SATURDAY = 5;

/** Tints the weekends and today, from the top of its parent to the bottom. */
export function DayShading({ grid }: { grid: Grid }): ReactNode {
  const { colors } = useTheme();
  const { dayCount, dayWidth, today } = grid;
  const columns = (first: number, count: number): { left: number; width: number } => ({
    left: first * dayWidth,
    width: count * dayWidth,
  });
  return (
    <>
      {Array.from({ length: dayCount / 7 }, (_, week) => (
        <View
          key={week}
          style={[
            styles.shade,
            styles.weekend,
            columns(week * 7 + SATURDAY, 2),
            { backgroundColor: colors.fill },
          ]}
        />
      ))}
      {showsToday(grid) && (
        <View
          style={[
            styles.shade,
            columns(columnOf(today, grid), 1),
            { backgroundColor: colors.infoSoft },
          ]}
        />
      )}
    </>
  );
}

/** Each day's name and number, or each Monday's date where the columns are too narrow. */
export function DayHeader({ grid }: { grid: Grid }): ReactNode {
  const format = useFormat();
  const { dayWidth, today } = grid;
  const daysEach = daysPerCaption(grid);
  const isByDay = daysEach === 1;
  const weekdayStyle = isByDay && dayWidth < WEEKDAY_FITS_FROM ? 'weekdayNarrow' : 'weekdayShort';
  return (
    <View aria-hidden style={styles.header}>
      {daysOf(grid, daysEach).map((day, index) => {
        const startsMonth = index === 0 || day.endsWith('-01');
        const namesMonth = !isByDay || (startsMonth && dayWidth >= MONTH_FITS_FROM);
        const isToday = day === today;
        return (
          <View key={index} style={[styles.day, isByDay && styles.centered]}>
            <Text
              variant="caption"
              color={isToday ? 'info' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {format.day(day, weekdayStyle)}
            </Text>
            <Text
              variant={dayWidth * daysEach < LARGE_NUMBER_FITS_FROM ? 'caption' : 'chip'}
              color={isToday ? 'info' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {namesMonth ? format.day(day) : Number(day.slice(-2))}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  weekend: { opacity: 0.4 },
  header: { flexDirection: 'row' },
  day: { flex: 1, paddingVertical: spacing.xs },
  centered: { alignItems: 'center' },
});
