import { minutesLoggedIn, mondayOf, periodOfDays, WORKING_DAY_MINUTES } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { selectNow, selectTimeZone, selectToday, useAppSelector } from '@/data';
import { useFormat } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { daysOf } from '../chart/layout';
import { useHoursText } from '../useHoursText';
import { entriesOf, selectWeekEntries } from './weekEntries';

const TALLEST = 64;
const SHORTEST = 2;

/** A member's logged hours on each day of this week. */
export function HoursChart({ userId }: { userId: string }): ReactNode {
  const format = useFormat();
  const hoursText = useHoursText();
  const { colors } = useTheme();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const entries = entriesOf(useAppSelector(selectWeekEntries), userId);
  const days = daysOf({ firstDay: mondayOf(today), dayCount: 7 }).map((day) => {
    const period = periodOfDays(day, 1, timeZone);
    return {
      day,
      minutes: entries.reduce((sum, entry) => sum + minutesLoggedIn(period, entry, now), 0),
    };
  });
  const most = Math.max(WORKING_DAY_MINUTES, ...days.map(({ minutes }) => minutes));
  return (
    <View role="list" style={styles.chart}>
      {days.map(({ day, minutes }) => (
        <View key={day} role="listitem" accessible style={styles.day}>
          <Text variant="caption" centered tabular>
            {minutes > 0 && hoursText(minutes)}
          </Text>
          <View
            style={[
              styles.column,
              {
                height: Math.max(SHORTEST, (minutes / most) * TALLEST),
                backgroundColor: minutes > 0 ? colors.accent : colors.separator,
              },
            ]}
          />
          <Text variant="caption" color={day === today ? 'info' : 'textMuted'} centered>
            {format.day(day, 'weekdayShort')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, gap: spacing.xs },
  column: { marginHorizontal: spacing.sm, borderRadius: spacing.xs },
});
