import { type Priority } from '@baton/domain';
import { type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useT } from '@/i18n';
import { type ColorName, type TextVariant } from '@/theme';

const MARKS = {
  high: { marks: '!! ', color: 'warning' },
  urgent: { marks: '!!! ', color: 'danger' },
} as const;

interface Props {
  priority: Priority;
  variant?: TextVariant;
  /** Replaces the priority's own colour, on a ground that would hide it. */
  color?: ColorName;
}

/** Goes inside the title's Text, before the title. Only raised priorities are marked. */
export function PriorityMarks({ priority, variant = 'label', color }: Props): ReactNode {
  const t = useT();
  if (priority !== 'high' && priority !== 'urgent') return null;
  const { marks, color: ownColor } = MARKS[priority];
  return (
    <Text
      role="img"
      aria-label={t(`taskFields.priorities.${priority}`)}
      variant={variant}
      color={color ?? ownColor}
    >
      {marks}
    </Text>
  );
}
