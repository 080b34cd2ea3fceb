import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter, Text } from '@/components/ui';
import { selectWeekLoads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { useHoursText } from '../useHoursText';

/** What a member has due in the rest of the week, against the working time left. */
export function WeekMeter({ userId }: { userId: string }): ReactNode {
  const t = useT();
  const hoursText = useHoursText();
  const load = useAppSelector(selectWeekLoads).get(userId);
  if (!load) return null;
  const { loadMinutes, capacityMinutes } = load;
  const isOver = loadMinutes > capacityMinutes;
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <Meter
          label={t('timeline.restOfWeek')}
          value={loadMinutes}
          max={capacityMinutes}
          color={isOver ? 'warning' : 'accent'}
        />
      </View>
      <Text
        variant="caption"
        color={isOver ? 'warning' : 'textMuted'}
        tabular
        style={styles.figures}
      >
        {t('timeline.weekLoad', {
          load: hoursText(loadMinutes),
          capacity: hoursText(capacityMinutes),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  meter: { flex: 1 },
  figures: { minWidth: 116, textAlign: 'right' },
});
