import { MINUTE_MS } from '@baton/domain';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { type ReactNode } from 'react';

import { Chip } from '@/components/ui';
import { selectNow, useAppSelector } from '@/data';
import { useFormat } from '@/i18n';

export function RunningTimer({ startedAt }: { startedAt: string }): ReactNode {
  const format = useFormat();
  const now = useAppSelector(selectNow);
  const minutes = Math.floor(Math.max(0, now - Date.parse(startedAt)) / MINUTE_MS);
  return <Chip selected icon={IconPlayerPlay} label={format.duration(minutes)} />;
}
