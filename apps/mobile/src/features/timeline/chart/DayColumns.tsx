import { isWorkingDay } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { daysOf, daysPerCaption, type Grid } from './layout';

const MONTH_FITS_FROM = 46;

/** Tints today and the weekends, behind its parent's content. */
export function DayShading({ grid }: { grid: Grid }): ReactNode {
  const { colors } = useTheme();
  return daysOf(grid).map((day, column) => {
    const isToday = day === grid.today;
    if (!isToday && isWorkingDay(day)) return null;
    const tint = isToday
      ? { backgroundColor: colors.infoSoft }
      : { backgroundColor: colors.fill, opacity: 0.5 };
    return (
      <View
        key={day}
        style={[styles.shade, tint, { left: column * grid.dayWidth, width: grid.dayWidth }]}
      />
    );
  });
}

export function DayHeader({ grid }: { grid: Grid }): ReactNode {
  const format = useFormat();
  const daysEach = daysPerCaption(grid);
  const captioned = daysOf(grid).filter((_, column) => column % daysEach === 0);
  return (
    <View aria-hidden style={styles.header}>
      <DayShading grid={grid} />
      {captioned.map((day, index) => {
        const namesMonth =
          daysEach > 1 ||
          (grid.dayWidth >= MONTH_FITS_FROM && (index === 0 || day.endsWith('-01')));
        const color = day === grid.today ? 'info' : 'textMuted';
        const weekday = format.day(
          day,
          grid.dayCount > 7 && daysEach === 1 ? 'weekdayNarrow' : 'weekdayShort',
        );
        return (
          <View key={day} style={[styles.day, daysEach === 1 && styles.centered]}>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {weekday}
            </Text>
            <Text variant="chip" color={color} maxFontSizeMultiplier={1.2}>
              {namesMonth ? format.day(day) : Number(day.slice(-2))}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, bottom: 0 },
  header: { flexDirection: 'row' },
  day: { flex: 1, paddingVertical: spacing.xs },
  centered: { alignItems: 'center' },
});
