import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { RiskSheet } from './RiskSheet';

/** How another screen leads to a task's ways out: `/timeline?risk=<task id>`. */
export function LinkedRisk(): ReactNode {
  const { risk: taskId } = useLocalSearchParams<{ risk?: string }>();
  if (!taskId) return null;
  return <RiskSheet taskId={taskId} onClose={() => router.setParams({ risk: undefined })} />;
}
