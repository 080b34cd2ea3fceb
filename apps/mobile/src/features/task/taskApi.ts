import { type Comment, type Task } from '@baton/domain';
import { useState } from 'react';

import {
  api,
  recordsFetched,
  selectIsOnline,
  selectTasks,
  selectUnsentTaskIds,
  useAppSelector,
} from '@/data';

const { useOlderTaskQuery, useTaskCommentsQuery } = api.injectEndpoints({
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
  // A task that vanishes while it is open was deleted, and a late answer must not bring it back.
  const [wasCached] = useState(task !== undefined);
  const { error, isFetching, refetch } = useOlderTaskQuery(taskId, { skip: wasCached });
  return { task, error, isLoading: isFetching, retry: () => void refetch() };
}

/** A first sync leaves comments out, so a task's are fetched into the cache when it opens. */
export function useEarlierComments(taskId: string): { isUnavailable: boolean } {
  const isOnline = useAppSelector(selectIsOnline);
  const isUnsent = useAppSelector((state) => selectUnsentTaskIds(state).has(taskId));
  const { isError } = useTaskCommentsQuery(taskId, { skip: !isOnline || isUnsent });
  return { isUnavailable: isError || !isOnline };
}
