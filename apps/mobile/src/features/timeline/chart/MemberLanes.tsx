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
import { NAME_INDENT, PersonLine } from '../PersonLine';
import { RiskCounts } from '../RiskCounts';
import { HOURS_DUE_HEIGHT, HoursDue } from './HoursDue';
import { type Bar, type Grid, LANES_TO_SHARE, lanesOf, lanesShownFolded } from './layout';
import { TaskBar } from './TaskBar';

/** Two past the deepest fold, to tell one hidden bar from several. */
const LANES_PACKED = LANES_TO_SHARE + 2;

interface Props {
  person: Workload;
  filters: Filters;
  grid: Grid;
  /** Zero puts the name above the lanes. */
  nameWidth: number;
  /** How many of the chart's rows have tasks. */
  busyPeople: number;
  onPressBar: (bar: Bar) => void;
}

export function MemberLanes({
  person,
  filters,
  grid,
  nameWidth,
  busyPeople,
  onPressBar,
}: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { member } = person;
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [member.userId]);
  const { lanes, unplaced } = lanesOf(person, grid, isUnfolded ? Infinity : LANES_PACKED);
  const foldAt = lanesShownFolded(lanes, busyPeople);
  const shown = isUnfolded ? lanes : lanes.slice(0, foldAt);
  const folded = lanes.slice(foldAt).flat().length + unplaced;
  const undated = tasksCounted(person, 'noDeadline').length;
  const worst = tasksCounted(person, 'atRisk').length > 0 ? 'atRisk' : 'tight';
  const scope = { userId: member.userId, projectId: filters.projectId };
  const isBeside = nameWidth > 0;
  const counts = (
    <RiskCounts
      people={[person]}
      kinds={filters.atRiskOnly ? [worst] : [worst, 'open']}
      scope={scope}
    />
  );
  return (
    <View
      role="listitem"
      style={[styles.row, isBeside && styles.beside, { borderColor: colors.separator }]}
    >
      {isBeside ? (
        <View style={[styles.nameColumn, { width: nameWidth }]}>
          <PersonLine member={member} />
          <View style={styles.underName}>{counts}</View>
        </View>
      ) : (
        <PersonLine member={member}>{counts}</PersonLine>
      )}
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
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  nameColumn: { paddingRight: spacing.lg },
  underName: { paddingLeft: NAME_INDENT },
  lanes: { flex: 1, paddingTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  // The hours take no taps, so the links' targets reach up over them and the row stays low.
  underHours: { marginTop: -HOURS_DUE_HEIGHT },
  link: { minWidth: sizes.touch, justifyContent: 'flex-end', paddingBottom: spacing.sm },
});
