import { daysBetween, mondayOf } from '@baton/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';

import { useFormat } from '@/i18n';
import { radii, spacing, typography, useTheme } from '@/theme';

import { columnOf, daysOf, daysPerCaption, type Grid, SATURDAY, showsToday } from './layout';

const LARGE_NUMBER_FITS_FROM = 22;
const WEEKDAY_FITS_FROM = 34;
const MONTH_FITS_FROM = 56;
const LARGEST_TEXT = 1.2;

/** Tints the weekends and today, from the top of its parent to the bottom. */
export function DayShading({ grid }: { grid: Grid }): ReactNode {
  const { colors } = useTheme();
  const { firstDay, dayCount, dayWidth, today } = grid;
  const firstSaturday = SATURDAY - daysBetween(mondayOf(firstDay), firstDay);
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
            columns(week * 7 + firstSaturday, 2),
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

/**
 * Each day's name and number, or each week's first date where the columns are too narrow. It is one
 * drawing, because a view and two texts for each day slow every change of range.
 */
export function DayHeader({ grid }: { grid: Grid }): ReactNode {
  const format = useFormat();
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const { dayCount, dayWidth, today } = grid;
  const daysEach = daysPerCaption(grid);
  const isByDay = daysEach === 1;
  const weekdayStyle = isByDay && dayWidth < WEEKDAY_FITS_FROM ? 'weekdayNarrow' : 'weekdayShort';
  const { caption, chip } = typography;
  const dateType = dayWidth * daysEach < LARGE_NUMBER_FITS_FROM ? caption : chip;
  const line = (type: typeof dateType, top: number): TextProps => ({
    y: spacing.xs + (top + type.fontSize) * scale,
    fontFamily: type.fontFamily,
    fontSize: type.fontSize * scale,
    textAnchor: isByDay ? 'middle' : 'start',
  });
  const height = 2 * spacing.xs + (caption.lineHeight + chip.lineHeight) * scale;
  return (
    <View aria-hidden>
      <Svg width={dayWidth * dayCount} height={height}>
        {daysOf(grid, daysEach).map((day, index) => {
          const startsMonth = index === 0 || day.endsWith('-01');
          const namesMonth = !isByDay || (startsMonth && dayWidth >= MONTH_FITS_FROM);
          const isToday = day === today;
          const x = (isByDay ? index + 0.5 : index * daysEach) * dayWidth;
          return (
            <Fragment key={index}>
              <SvgText {...line(caption, 0)} x={x} fill={isToday ? colors.info : colors.textMuted}>
                {format.day(day, weekdayStyle)}
              </SvgText>
              <SvgText
                {...line(dateType, caption.lineHeight)}
                x={x}
                fill={isToday ? colors.info : colors.text}
              >
                {namesMonth ? format.day(day) : String(Number(day.slice(-2)))}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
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
});
