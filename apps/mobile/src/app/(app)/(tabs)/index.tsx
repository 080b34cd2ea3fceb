import { type ReactNode } from 'react';

import { RecoveryPrompt } from '@/features/settings/RecoveryPrompt';
import { TodayScreen } from '@/features/today/TodayScreen';

export default function Today(): ReactNode {
  return <TodayScreen footer={<RecoveryPrompt />} />;
}
