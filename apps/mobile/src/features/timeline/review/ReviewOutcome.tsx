import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMemberName } from '@/components/task';
import { Button, Card, Glyph, Group, ListRow, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes } from '@/theme';

import { LEVEL_LOOKS } from '../levelLooks';
import { useShareRisks } from '../useShareRisks';
import { type FlaggedTask } from './useFlaggedTask';

const MOST_LISTED = 20;

interface Props {
  left: (FlaggedTask & { position: number })[];
  total: number;
  onReturnTo: (position: number) => void;
}

/** The end of a review: how many risks it cleared, and those that remain. */
export function ReviewOutcome({ left, total, onReturnTo }: Props): ReactNode {
  const t = useT();
  const nameOf = useMemberName();
  const shareRisks = useShareRisks();
  const cleared = total - left.length;
  const unlisted = left.length - MOST_LISTED;
  return (
    <>
      <Card style={styles.summary}>
        {cleared > 0 && <Glyph icon={IconCircleCheck} color="success" size={sizes.touch} />}
        <Text variant="title" centered>
          {t('timeline.review.cleared', { cleared, total })}
        </Text>
      </Card>
      {left.length > 0 && (
        <>
          <Group
            caption={t('timeline.review.left')}
            footer={unlisted > 0 ? t('timeline.more', { count: unlisted }) : undefined}
          >
            {left.slice(0, MOST_LISTED).map(({ task, risk: { level }, position }) => {
              const { icon, color } = LEVEL_LOOKS[level];
              return (
                <ListRow
                  key={task.id}
                  leading={icon && <Glyph icon={icon} color={color} />}
                  label={task.title}
                  subtitle={`${t(`timeline.levels.${level}`)} · ${nameOf(task.assigneeId)}`}
                  onPress={() => onReturnTo(position)}
                />
              );
            })}
          </Group>
          <Button label={t('timeline.share.action')} variant="secondary" onPress={shareRisks} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center' } });
