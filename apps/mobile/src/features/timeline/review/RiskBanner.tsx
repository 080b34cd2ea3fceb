import { type Workload } from '@baton/domain';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Glyph, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { countOf } from '../counts';
import { LEVEL_LOOKS } from '../levelLooks';
import { type Scope } from '../people';
import { RiskCounts } from '../RiskCounts';

interface Props {
  people: readonly Workload[];
  scope: Scope;
  onReview: () => void;
}

export function RiskBanner({ people, scope, onReview }: Props): ReactNode {
  const t = useT();
  const atRisk = countOf(people, 'atRisk');
  if (atRisk + countOf(people, 'tight') === 0) {
    const hasDeadlines = countOf(people, 'open') > countOf(people, 'noDeadline');
    return (
      <Card style={[styles.banner, styles.calm]}>
        <Glyph icon={IconCircleCheck} color="success" />
        <Text variant="chip" style={styles.message}>
          {t(hasDeadlines ? 'timeline.allClear' : 'timeline.noOpenTasks')}
        </Text>
      </Card>
    );
  }
  const { icon, color } = LEVEL_LOOKS[atRisk > 0 ? 'overloaded' : 'tight'];
  return (
    <Card style={styles.banner}>
      <Glyph icon={icon} color={color} />
      <View style={styles.message}>
        <RiskCounts people={people} kinds={['atRisk', 'tight']} scope={scope} />
      </View>
      <Button label={t('timeline.review.start')} compact onPress={onReview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingRight: 0,
  },
  calm: { paddingRight: spacing.lg },
  message: { flexGrow: 1, flexShrink: 1 },
});
