import { TODAY_GROUPS, type TodayGroup } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/components/layout';
import { Tappable, Text } from '@/components/ui';
import { useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { type SectionName } from './listItems';
import { selectGroups } from './selectors';

const OUTLINE = 2;

const TEST_IDS: Record<TodayGroup, string> = {
  startNow: 'count-start-now',
  canWait: 'count-can-wait',
  waitingFor: 'count-waiting-for',
  needsDecision: 'count-needs-decision',
};

/** Labels must wrap, so each tile's width follows its longest word, and no word is broken. */
function shareOf(label: string, count: number): number {
  const PADDING_IN_LETTERS = 3;
  const lengths = label.split(' ').map(({ length }) => length);
  return Math.max(...lengths, 2 * String(count).length) + PADDING_IN_LETTERS;
}

interface Props {
  /** The section at the top of the list. */
  current: SectionName | undefined;
  onJump: (group: TodayGroup) => void;
}

export function CountStrip(props: Props): ReactNode {
  return (
    <View style={styles.strip}>
      {TODAY_GROUPS.map((group) => (
        <Tile key={group} group={group} {...props} />
      ))}
    </View>
  );
}

function Tile({ group, current, onJump }: Props & { group: TodayGroup }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const count = useAppSelector((state) => selectGroups(state)[group].length);
  const section = t(`today.sections.${group}`);
  // Somebody is held up by these, and they are furthest down the list.
  const isCalling = group === 'needsDecision' && count > 0;
  const ground = isCalling ? 'warningSoft' : 'card';
  const ink = isCalling ? 'warning' : undefined;
  return (
    <Tappable
      aria-label={t('today.jumpTo', { section, count })}
      onPress={() => onJump(group)}
      style={[
        styles.tile,
        isCramped ? { flex: shareOf(section, count) } : styles.fitted,
        {
          backgroundColor: colors[ground],
          borderColor: colors[group === current ? 'accent' : ground],
        },
      ]}
    >
      <Text testID={TEST_IDS[group]} variant="title" color={ink} tabular>
        {count}
      </Text>
      <Text variant="caption" color={ink ?? 'textMuted'}>
        {section}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  fitted: { flexGrow: 1, flexShrink: 1 },
  tile: {
    padding: spacing.sm - OUTLINE,
    borderWidth: OUTLINE,
    borderRadius: radii.list,
    borderCurve: 'continuous',
  },
});
