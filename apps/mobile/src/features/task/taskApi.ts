import { type Comment, type Task } from '@baton/domain';
import { useEffect } from 'react';

import {
  api,
  recordsFetched,
  selectIsOnline,
  selectTasks,
  selectUnsentTaskIds,
  useAppSelector,
} from '@/data';

const { useLazyOlderTaskQuery, useTaskCommentsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    olderTask: build.query<Task, string>({
      query: (taskId) => ({ url: `/tasks/${encodeURIComponent(taskId)}` }),
      onQueryStarted: (_taskId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(recordsFetched({ tasks: [data] })),
          shownByTheScreen,
        ),
    }),
    taskComments: build.query<Comment[], string>({
      query: (taskId) => ({ url: `/tasks/${taskId}/comments` }),
      onQueryStarted: (_taskId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(recordsFetched({ comments: data })),
          shownByTheScreen,
        ),
    }),
  }),
});

const shownByTheScreen = (): undefined => undefined;

interface TaskLookup {
  task: Task | undefined;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

/** The cached task; one closed long ago is fetched into the cache first. */
export function useTaskLookup(taskId: string): TaskLookup {
  const task = useAppSelector((state) => selectTasks(state).get(taskId));
  const [fetchTask, { error, isFetching, isUninitialized }] = useLazyOlderTaskQuery();
  const isMissing = !task;
  useEffect(() => {
    if (isMissing) void fetchTask(taskId);
  }, [isMissing, fetchTask, taskId]);
  return {
    task,
    error,
    isLoading: isUninitialized || isFetching,
    retry: () => void fetchTask(taskId),
  };
}

/** A first sync leaves comments out, so a task's are fetched into the cache when it opens. */
export function useEarlierComments(taskId: string): { isUnavailable: boolean } {
  const isOnline = useAppSelector(selectIsOnline);
  const isUnsent = useAppSelector((state) => selectUnsentTaskIds(state).has(taskId));
  const { isError } = useTaskCommentsQuery(taskId, { skip: !isOnline || isUnsent });
  return { isUnavailable: isError || !isOnline };
}
