import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { selectRisks, selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { openTasksIn, tasksCounted } from '../counts';
import { openCounted, openHours } from '../links';
import { useHoursText } from '../useHoursText';
import { entriesOf, selectWeekEntries, totalMinutesOf } from './weekEntries';

const TOTALS = [
  { kind: 'open', id: 'open' },
  { kind: 'overdue', id: 'overdue' },
  { kind: 'atRisk', id: 'at-risk' },
] as const;

/** The company's four figures, or one member's. */
export function Totals({ userId }: { userId?: string }): ReactNode {
  const t = useT();
  const hoursText = useHoursText();
  const risks = useAppSelector(selectRisks);
  const scope = userId ? { userId } : {};
  const tasks = openTasksIn(useAppSelector(selectWorkloads), scope);
  const entries = entriesOf(useAppSelector(selectWeekEntries), userId);
  const owner = userId ? 'member' : 'total';
  return (
    <View style={styles.tiles}>
      {TOTALS.map(({ kind, id }) => {
        const count = tasksCounted(kind, tasks, risks).length;
        return (
          <Tile
            key={kind}
            label={t(`timeline.counts.${kind}`)}
            value={String(count)}
            isAlarming={kind !== 'open' && count > 0}
            testID={`${owner}-${id}`}
            onPress={() => openCounted(kind, scope)}
          />
        );
      })}
      <Tile
        label={t('timeline.thisWeek')}
        value={hoursText(totalMinutesOf(entries))}
        testID={`${owner}-hours`}
        onPress={() => openHours(userId)}
      />
    </View>
  );
}

interface TileProps {
  label: string;
  value: string;
  isAlarming?: boolean;
  testID: string;
  onPress: () => void;
}

function Tile({ label, value, isAlarming, testID, onPress }: TileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable onPress={onPress} style={[styles.tile, { backgroundColor: colors.card }]}>
      <Text variant="title" color={isAlarming ? 'danger' : 'text'} tabular testID={testID}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.list },
});
