import { type Task } from '@baton/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing, useTheme } from '@/theme';

import { tasksCounted } from '../counts';
import { CurrentTask } from '../CurrentTask';
import { openCounted, openMember } from '../links';
import { type Person } from '../people';
import { RiskCounts } from '../RiskCounts';
import { DayShading } from './DayColumns';
import { HoursDue } from './HoursDue';
import { type Grid, lanesOf } from './layout';
import { TaskBar } from './TaskBar';

const FOLDED_LANES = 3;

interface Props {
  person: Person;
  grid: Grid;
  projectId: string | undefined;
  onPressTask: (task: Task) => void;
}

export function MemberLanes({ person, grid, projectId, onPressTask }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { member, tasks, risks } = person;
  const { userId, displayName } = member;
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [userId]);
  const lanes = lanesOf(tasks, risks, grid);
  const folded = lanes.slice(FOLDED_LANES).flat().length;
  const undated = tasksCounted('noDeadline', tasks, risks).length;
  return (
    <View style={[styles.row, { borderColor: colors.separator }]}>
      <DayShading grid={grid} />
      <Tappable onPress={() => openMember(userId)} style={styles.person}>
        <Avatar name={displayName} id={userId} size={28} />
        <View style={styles.name}>
          <Text variant="label" numberOfLines={1}>
            {displayName}
          </Text>
          <CurrentTask userId={userId} />
        </View>
        <RiskCounts
          atRisk={person.atRisk}
          tight={person.atRisk ? 0 : person.tight}
          open={tasks.length}
        />
      </Tappable>
      {lanes.length > 0 && (
        <View role="list" aria-label={displayName}>
          {(isUnfolded ? lanes : lanes.slice(0, FOLDED_LANES)).map((bars, lane) => (
            <View key={lane} style={styles.lane}>
              {bars.map((bar, place) => (
                <TaskBar key={place} bar={bar} onPress={onPressTask} />
              ))}
            </View>
          ))}
        </View>
      )}
      <HoursDue tasks={tasks} grid={grid} />
      <View style={styles.links}>
        {folded > 0 && (
          <Tappable
            aria-expanded={isUnfolded}
            onPress={() => setIsUnfolded(!isUnfolded)}
            style={styles.link}
          >
            <Text variant="chip" color="textMuted">
              {isUnfolded ? t('timeline.fewer') : t('timeline.more', { count: folded })}
            </Text>
          </Tappable>
        )}
        {undated > 0 && (
          <Tappable
            onPress={() => openCounted('noDeadline', { userId, ...(projectId && { projectId }) })}
            style={styles.link}
          >
            <Text variant="chip" color="textMuted">
              {t('timeline.undatedCount', { count: undated })}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  lane: { height: sizes.touch },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { justifyContent: 'center' },
});
