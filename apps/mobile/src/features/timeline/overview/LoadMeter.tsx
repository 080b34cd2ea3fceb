import { type Workload } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Meter, Tappable, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { LEVEL_LOOKS } from '../levelLooks';
import { openCounted } from '../links';
import { meteredLoadOf } from '../meteredLoad';
import { useHoursText } from '../useHoursText';

/** What a member has due, against the working time until then. */
export function LoadMeter({ person }: { person: Workload }): ReactNode {
  const t = useT();
  const hoursText = useHoursText();
  const { level, lastDay, tasks, loadMinutes, capacityMinutes } = meteredLoadOf(person);
  const day = useFormat().day(lastDay);
  if (tasks.length === 0) {
    return (
      <Text variant="caption" color="textMuted" style={styles.free}>
        {t('timeline.load.free', { day })}
      </Text>
    );
  }
  const alarm = level === 'fine' ? undefined : LEVEL_LOOKS[level].color;
  const load = t(loadMinutes > 0 ? 'timeline.load.due' : 'timeline.load.unestimated', {
    day,
    load: hoursText(loadMinutes),
    capacity: hoursText(capacityMinutes),
  });
  return (
    <Tappable
      aria-label={load}
      onPress={() => openCounted('load', { userId: person.member.userId })}
      style={styles.target}
    >
      <Meter
        label={t('timeline.counts.load')}
        value={loadMinutes}
        max={capacityMinutes}
        color={alarm}
      />
      <Text variant="caption" color={alarm ?? 'textMuted'}>
        {load}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  free: { paddingBottom: spacing.md },
});
