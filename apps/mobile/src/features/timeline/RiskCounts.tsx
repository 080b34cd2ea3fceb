import { type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useT } from '@/i18n';

interface Props {
  atRisk: number;
  tight: number;
  open?: number;
}

/** "3 at risk · 1 tight · 7 open", without the risks that are zero. */
export function RiskCounts({ atRisk, tight, open }: Props): ReactNode {
  const t = useT();
  const parts = [
    { shown: atRisk > 0, color: 'danger', text: t('timeline.atRiskCount', { count: atRisk }) },
    { shown: tight > 0, color: 'warning', text: t('timeline.tightCount', { count: tight }) },
    {
      shown: open !== undefined,
      color: 'textMuted',
      text: t('timeline.openCount', { count: open ?? 0 }),
    },
  ] as const;
  return (
    <Text variant="chip" color="textMuted">
      {parts
        .filter(({ shown }) => shown)
        .map(({ color, text }, index) => (
          <Text key={color} variant="chip" color={color}>
            {index > 0 ? ` · ${text}` : text}
          </Text>
        ))}
    </Text>
  );
}
