import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, Loading } from '@/components/ui';
import { type FailureCode, failureCodeOf } from '@/data';
import { errorKey, useT } from '@/i18n';

import { useTaskLookup } from './taskApi';
import { TaskDetail } from './TaskDetail';

const RETRYABLE_READ_FAILURES: FailureCode[] = ['offline', 'rate_limited', 'server_error'];

export function TaskScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { task, isLoading, error, retry } = useTaskLookup(id);

  const content = (): ReactNode => {
    if (task) return <TaskDetail key={task.id} task={task} />;
    if (isLoading) return <Loading />;
    if (error && RETRYABLE_READ_FAILURES.includes(failureCodeOf(error))) {
      return (
        <EmptyState
          title={t('task.unavailable')}
          message={t(errorKey(error))}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    }
    return <EmptyState title={t('task.missing')} message={t('task.missingHint')} />;
  };
  return (
    <Screen title={t('task.heading')} back>
      {content()}
    </Screen>
  );
}
