import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tappable, Text } from '@/components/ui';
import { useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { tasksCounted } from '../counts';
import { CurrentTask } from '../CurrentTask';
import { openCounted, openHours, openMember } from '../links';
import { type Person } from '../people';
import { Figure } from './figures';
import { entriesOf, selectWeekEntries, totalMinutesOf } from './weekEntries';
import { WeekMeter } from './WeekMeter';

export function PersonFigures({ person: { member, tasks, risks } }: { person: Person }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { userId, displayName } = member;
  const minutes = totalMinutesOf(entriesOf(useAppSelector(selectWeekEntries), userId));
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Tappable onPress={() => openMember(userId)} style={[styles.line, styles.person]}>
          <Avatar name={displayName} id={userId} />
          <View style={styles.name}>
            <Text variant="label" numberOfLines={1}>
              {displayName}
            </Text>
            <CurrentTask userId={userId} />
          </View>
        </Tappable>
        {(['open', 'overdue'] as const).map((kind) => (
          <Figure
            key={kind}
            owner={displayName}
            label={t(`timeline.counts.${kind}`)}
            value={tasksCounted(kind, tasks, risks).length}
            isWarning={kind === 'overdue'}
            onPress={() => openCounted(kind, { userId })}
          />
        ))}
        <Figure
          owner={displayName}
          label={t('timeline.hours')}
          value={minutes && format.number(minutes / 60)}
          onPress={() => openHours(userId)}
        />
      </View>
      <WeekMeter userId={userId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingTop: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1, gap: spacing.sm },
  name: { flex: 1 },
});
