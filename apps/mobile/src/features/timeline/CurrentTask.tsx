import { type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { selectCurrentTasks } from './people';

export function CurrentTask({ userId }: { userId: string }): ReactNode {
  const t = useT();
  const title = useAppSelector((state) => selectCurrentTasks(state).get(userId)?.title);
  if (!title) return null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {t('timeline.workingOn', { title })}
    </Text>
  );
}
