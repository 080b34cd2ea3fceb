import { TODAY_GROUPS, type TodayEntry, type TodayGroup } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { type SectionName } from './listItems';

const TEST_IDS: Record<TodayGroup, string> = {
  startNow: 'count-start-now',
  canWait: 'count-can-wait',
  waitingFor: 'count-waiting-for',
  needsDecision: 'count-needs-decision',
};

interface Props {
  groups: Record<TodayGroup, TodayEntry[]>;
  /** The section at the top of the list. */
  current: SectionName | undefined;
  onJump: (group: TodayGroup) => void;
}

export function CountStrip({ groups, current, onJump }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      {TODAY_GROUPS.map((group) => {
        const isCurrent = group === current && groups[group].length > 0;
        const section = t(`today.sections.${group}`);
        const count = groups[group].length;
        return (
          <Tappable
            key={group}
            aria-label={t('today.jumpTo', { section, count })}
            onPress={() => onJump(group)}
            style={[styles.tile, { backgroundColor: isCurrent ? colors.accent : colors.card }]}
          >
            <Text
              testID={TEST_IDS[group]}
              variant="title"
              color={isCurrent ? 'onAccent' : 'text'}
              tabular
            >
              {count}
            </Text>
            <Text variant="caption" color={isCurrent ? 'onAccent' : 'textMuted'}>
              {section}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.sm,
    borderRadius: radii.list,
    borderCurve: 'continuous',
  },
});
