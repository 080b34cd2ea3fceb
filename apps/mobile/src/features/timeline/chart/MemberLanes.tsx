import { type Workload } from '@baton/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, type TappableProps, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing, useTheme } from '@/theme';

import { tasksCounted } from '../counts';
import { openCounted } from '../links';
import { type Filters } from '../people';
import { NAME_INDENT, PersonLink } from '../PersonLink';
import { RiskCounts } from '../RiskCounts';
import { HOURS_DUE_HEIGHT, HoursDue } from './HoursDue';
import { type Bar, type Grid, lanesOf, lanesShownFolded } from './layout';
import { TaskBar } from './TaskBar';

const LANES_WHEN_ALONE = 12;

interface Props {
  person: Workload;
  filters: Filters;
  grid: Grid;
  /** Zero puts the name above the lanes. */
  nameWidth: number;
  /** The only row has the chart to itself, and folds later. */
  isAlone: boolean;
  onPressBar: (bar: Bar) => void;
}

export function MemberLanes({
  person,
  filters,
  grid,
  nameWidth,
  isAlone,
  onPressBar,
}: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { member } = person;
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [member.userId]);
  const { lanes, unplaced } = lanesOf(person, grid, isUnfolded ? Infinity : LANES_WHEN_ALONE);
  const foldAt = isAlone ? LANES_WHEN_ALONE : lanesShownFolded(lanes);
  const shown = isUnfolded ? lanes : lanes.slice(0, foldAt);
  const folded = lanes.slice(foldAt).flat().length + unplaced;
  const undated = tasksCounted(person, 'noDeadline').length;
  const worst = tasksCounted(person, 'atRisk').length > 0 ? 'atRisk' : 'tight';
  const scope = { userId: member.userId, projectId: filters.projectId };
  const isBeside = nameWidth > 0;
  return (
    <View
      role="listitem"
      style={[styles.row, isBeside && styles.beside, { borderColor: colors.separator }]}
    >
      <View style={isBeside ? [styles.nameColumn, { width: nameWidth }] : styles.nameLine}>
        <PersonLink member={member} />
        <View style={isBeside && styles.underName}>
          <RiskCounts
            people={[person]}
            kinds={filters.atRiskOnly ? [worst] : [worst, 'open']}
            scope={scope}
          />
        </View>
      </View>
      <View style={isBeside && styles.lanes}>
        {shown.length > 0 && (
          <>
            <View
              role="list"
              aria-label={member.displayName}
              style={{ height: shown.length * sizes.touch }}
            >
              {shown
                .flatMap((bars, lane) => bars.map((bar) => ({ bar, lane })))
                .map(({ bar, lane }, place) => (
                  <TaskBar key={place} bar={bar} lane={lane} onPress={onPressBar} />
                ))}
            </View>
            <HoursDue tasks={person.tasks} grid={grid} />
          </>
        )}
        <View style={[styles.links, shown.length > 0 && folded + undated > 0 && styles.underHours]}>
          {folded > 0 && (
            <RowLink
              label={isUnfolded ? t('timeline.fewer') : t('timeline.more', { count: folded })}
              aria-expanded={isUnfolded}
              onPress={() => setIsUnfolded(!isUnfolded)}
            />
          )}
          {undated > 0 && (
            <RowLink
              label={t('timeline.undatedCount', { count: undated })}
              onPress={() => openCounted('noDeadline', scope)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function RowLink({ label, ...rest }: TappableProps & { label: string }): ReactNode {
  return (
    <Tappable {...rest} style={styles.link}>
      <Text variant="chip" color="info">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, borderBottomWidth: StyleSheet.hairlineWidth },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  nameLine: { flexDirection: 'row', gap: spacing.sm },
  nameColumn: { paddingRight: spacing.lg },
  underName: { paddingLeft: NAME_INDENT },
  lanes: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  // The hours take no taps, so the links' targets reach up over them and the row stays low.
  underHours: { marginTop: -HOURS_DUE_HEIGHT },
  link: { minWidth: sizes.touch, justifyContent: 'flex-end', paddingBottom: spacing.sm },
});
