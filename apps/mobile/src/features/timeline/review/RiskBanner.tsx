import { type Risks, type Task } from '@baton/domain';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Glyph, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { tasksCounted } from '../counts';
import { RiskCounts } from '../RiskCounts';

interface Props {
  tasks: Task[];
  risks: Risks;
  onReview?: () => void;
}

export function RiskBanner({ tasks, risks, onReview }: Props): ReactNode {
  const t = useT();
  const atRisk = tasksCounted('atRisk', tasks, risks).length;
  const tight = tasksCounted('tight', tasks, risks).length;
  if (atRisk + tight === 0) {
    return (
      <Card style={styles.banner}>
        <Glyph icon={IconCircleCheck} color="success" />
        <Text variant="chip">{t('timeline.allClear')}</Text>
      </Card>
    );
  }
  return (
    <Card style={styles.banner}>
      <Glyph icon={IconAlertTriangle} color={atRisk > 0 ? 'danger' : 'warning'} />
      <View style={styles.counts}>
        <RiskCounts atRisk={atRisk} tight={tight} />
      </View>
      {onReview && <Button label={t('timeline.review.start')} compact onPress={onReview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  counts: { flex: 1 },
});
