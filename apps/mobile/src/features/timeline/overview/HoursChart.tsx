import { WORKING_DAY_MINUTES } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { selectToday, useAppSelector } from '@/data';
import { useFormat } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { openHours } from '../links';
import { useHoursText } from '../useHoursText';
import { totalMinutesOf, useLoggedWeek } from './useLoggedWeek';

const TALLEST = 72;
const SHORTEST = 2;

/** A member's logged hours on each day of this week. */
export function HoursChart({ userId }: { userId: string }): ReactNode {
  const format = useFormat();
  const hoursText = useHoursText();
  const { colors } = useTheme();
  const today = useAppSelector(selectToday);
  const week = useLoggedWeek(userId);
  const days = week.days.map((day) => ({ day, minutes: totalMinutesOf(week.entriesOn(day)) }));
  const most = Math.max(WORKING_DAY_MINUTES, ...days.map(({ minutes }) => minutes));
  return (
    <View role="list" style={styles.chart}>
      {days.map(({ day, minutes }) => (
        <View key={day} role="listitem" style={styles.day}>
          <Tappable
            aria-label={`${format.day(day, 'weekday')}, ${hoursText(minutes)}`}
            onPress={() => openHours(userId, day)}
            style={styles.target}
          >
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
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1 },
  target: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  column: { marginHorizontal: spacing.sm, borderRadius: spacing.xs },
});
