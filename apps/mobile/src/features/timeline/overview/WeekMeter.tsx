import { weekLoadOf, type Workload } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Meter, Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { openCounted } from '../links';
import { useHoursText } from '../useHoursText';

/** What a member has due in the rest of the week, against the working time left. */
export function WeekMeter({ person }: { person: Workload }): ReactNode {
  const t = useT();
  const hoursText = useHoursText();
  const { tasks, loadMinutes, capacityMinutes } = weekLoadOf(person);
  if (tasks.length === 0) {
    return (
      <Text variant="caption" color="textMuted" style={styles.free}>
        {t('timeline.weekFree')}
      </Text>
    );
  }
  const isOver = loadMinutes > capacityMinutes;
  const load = t(loadMinutes > 0 ? 'timeline.weekLoad' : 'timeline.weekUnestimated', {
    load: hoursText(loadMinutes),
    capacity: hoursText(capacityMinutes),
  });
  return (
    <Tappable
      aria-label={load}
      onPress={() => openCounted('dueThisWeek', { userId: person.member.userId })}
      style={styles.target}
    >
      <Meter
        label={t('timeline.restOfWeek')}
        value={loadMinutes}
        max={capacityMinutes}
        color={isOver ? 'warning' : 'accent'}
      />
      <Text variant="caption" color={isOver ? 'warning' : 'textMuted'}>
        {load}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  free: { paddingBottom: spacing.md },
});
