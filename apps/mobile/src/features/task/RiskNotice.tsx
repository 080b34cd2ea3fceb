import { isAtRisk, type Risk, type Task } from '@baton/domain';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { useRiskSentence } from '@/components/task';
import { Notice } from '@/components/ui';

export function RiskNotice({ task, risk }: { task: Task; risk: Risk }): ReactNode {
  const message = useRiskSentence(task, risk);
  return (
    <Notice
      icon={IconAlertTriangle}
      tone={isAtRisk(risk) ? 'danger' : 'warning'}
      message={message}
      onPress={() => router.push({ pathname: '/timeline', params: { risk: task.id } })}
    />
  );
}
