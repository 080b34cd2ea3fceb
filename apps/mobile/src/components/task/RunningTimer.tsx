import { type Instant } from '@baton/domain';
import IconPointFilled from '@tabler/icons-react-native/IconPointFilled';
import { type ReactNode, useEffect, useState } from 'react';

import { Chip } from '@/components/ui';
import { useFormat } from '@/i18n';

const TICK_MS = 1000;

/** It has a clock of its own, so that each second draws nothing but this chip. */
export function RunningTimer({ startedAt }: { startedAt: Instant }): ReactNode {
  const format = useFormat();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);
  return (
    <Chip selected icon={IconPointFilled} label={format.stopwatch(now - Date.parse(startedAt))} />
  );
}
