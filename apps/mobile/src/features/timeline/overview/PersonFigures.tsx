import { type Workload } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { tasksCounted } from '../counts';
import { openCounted, openHours } from '../links';
import { NAME_INDENT, PersonLine } from '../PersonLine';
import { RiskCounts } from '../RiskCounts';
import { useFrameWidth } from '../useFrameWidth';
import { Figure } from './figures';
import { LoadMeter } from './LoadMeter';
import { totalMinutesOf, useLoggedWeek } from './useLoggedWeek';

export const PERSON_COLUMNS = ['open', 'overdue', 'hours'] as const;

export function PersonFigures({ person }: { person: Workload }): ReactNode {
  const { userId, displayName } = person.member;
  const { isNarrow } = useFrameWidth();
  const { entries } = useLoggedWeek(userId);
  return (
    <View role="listitem" style={styles.row}>
      <PersonLine member={person.member}>
        {(['open', 'overdue'] as const).map((kind) => (
          <Figure
            key={kind}
            owner={displayName}
            column={kind}
            value={tasksCounted(person, kind).length}
            onPress={() => openCounted(kind, { userId })}
          />
        ))}
        <Figure
          owner={displayName}
          column="hours"
          value={totalMinutesOf(entries) / 60}
          onPress={() => openHours(userId)}
        />
      </PersonLine>
      <View style={[styles.load, !isNarrow && styles.underName]}>
        <View style={styles.meter}>
          <LoadMeter person={person} />
        </View>
        <RiskCounts people={[person]} kinds={['atRisk']} scope={{ userId }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  underName: { paddingLeft: NAME_INDENT },
  load: { flexDirection: 'row', gap: spacing.md },
  meter: { flex: 1 },
});
