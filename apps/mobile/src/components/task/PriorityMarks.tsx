import { type Priority } from '@baton/domain';
import { type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useT } from '@/i18n';

const MARKS = {
  high: { marks: '!! ', color: 'warning' },
  urgent: { marks: '!!! ', color: 'danger' },
} as const;

/** Goes inside the title's Text, before the title. Only raised priorities are marked. */
export function PriorityMarks({ priority }: { priority: Priority }): ReactNode {
  const t = useT();
  if (priority !== 'high' && priority !== 'urgent') return null;
  const { marks, color } = MARKS[priority];
  return (
    <Text
      role="img"
      aria-label={t(`taskFields.priorities.${priority}`)}
      variant="label"
      color={color}
    >
      {marks}
    </Text>
  );
}
