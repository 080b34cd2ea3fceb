import { type Workload } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { countOf } from './counts';
import { openCounted } from './links';
import { type Scope } from './people';

const COLORS = { atRisk: 'danger', tight: 'warning', open: 'textMuted' } as const;

interface Props {
  people: readonly Workload[];
  kinds: readonly (keyof typeof COLORS)[];
  /** What `people` was narrowed to, so that each count opens the same tasks. */
  scope: Scope;
}

/** "3 at risk  1 tight  7 open", without the risks that are zero. */
export function RiskCounts({ people, kinds, scope }: Props): ReactNode {
  const t = useT();
  const shown = kinds
    .map((kind) => ({ kind, count: countOf(people, kind) }))
    .filter(({ kind, count }) => count > 0 || kind === 'open');
  if (shown.length === 0) return null;
  return (
    <View style={styles.counts}>
      {shown.map(({ kind, count }) => (
        <Tappable key={kind} onPress={() => openCounted(kind, scope)} style={styles.count}>
          <Text variant="chip" color={COLORS[kind]} maxFontSizeMultiplier={1.3}>
            {t(`timeline.${kind}Count`, { count })}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.md },
  count: { flexShrink: 1, minWidth: sizes.touch, justifyContent: 'center' },
});
