import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { RiskSheet } from './RiskSheet';

/** The task that `/timeline?risk=` names. */
export function useLinkedTaskId(): string | undefined {
  return useLocalSearchParams<{ risk?: string }>().risk;
}

/** How another screen leads to a task's ways out. */
export function LinkedRisk(): ReactNode {
  const taskId = useLinkedTaskId();
  if (!taskId) return null;
  return <RiskSheet taskId={taskId} onClose={() => router.setParams({ risk: undefined })} />;
}
