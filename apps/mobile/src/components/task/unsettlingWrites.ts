import { isUnsettledAnswerFor } from '@baton/domain';

import { type AppState, selectInputRequests, selectMe, type Write } from '@/data';

/** Brings back the answers that Continue or a change of status is about to settle. */
export function selectUnsettlingWrites(state: AppState, taskId: string): Write[] {
  const { userId } = selectMe(state);
  return [...selectInputRequests(state).values()]
    .filter((request) => request.taskId === taskId && isUnsettledAnswerFor(request, userId))
    .map(({ id }) => ({ type: 'request.unsettle', requestId: id }));
}
