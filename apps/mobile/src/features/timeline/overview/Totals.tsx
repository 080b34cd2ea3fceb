import { type Workload } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { countOf } from '../counts';
import { openCounted, openHours } from '../links';
import { useFrameWidth } from '../useFrameWidth';
import { useHoursText } from '../useHoursText';
import { totalMinutesOf, useLoggedWeek } from './useLoggedWeek';

const TOTALS = [
  { kind: 'open', id: 'open' },
  { kind: 'overdue', id: 'overdue' },
  { kind: 'atRisk', id: 'at-risk' },
] as const;

/** The company's four figures, or one member's. */
export function Totals({ people, userId }: { people: Workload[]; userId?: string }): ReactNode {
  const t = useT();
  const hoursText = useHoursText();
  const { entries } = useLoggedWeek(userId);
  const owner = userId ? 'member' : 'total';
  return (
    <View style={styles.tiles}>
      {TOTALS.map(({ kind, id }) => {
        const count = countOf(people, kind);
        return (
          <Tile
            key={kind}
            label={t(`timeline.counts.${kind}`)}
            value={String(count)}
            isAlarming={kind !== 'open' && count > 0}
            testID={`${owner}-${id}`}
            onPress={() => openCounted(kind, { userId })}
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
  const { isNarrow } = useFrameWidth();
  return (
    <Tappable
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.half, { backgroundColor: colors.card }]}
    >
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
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.list,
  },
  half: { flexBasis: '40%' },
});
