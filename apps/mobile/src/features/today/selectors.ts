import {
  byAwaitedPerson,
  byHorizon,
  finishedSinceYesterday,
  groupToday,
  inDeadlineOrder,
  inStartOrder,
  isPastDue,
  type TodayViewer,
} from '@baton/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  type AppState,
  selectDayPlans,
  selectInputRequests,
  selectMe,
  selectMembers,
  selectMyTasks,
  selectNow,
  selectTimeZone,
} from '@/data';

import { type Sections } from './listItems';

// The default memoiser would keep a result for every minute of the clock.
const LATEST_ONLY = { memoize: lruMemoize };

const selectMyId = (state: AppState): string => selectMe(state).userId;

export const selectViewer = createSelector(
  [selectMyId, selectNow, selectTimeZone],
  (userId, now, timeZone): TodayViewer => ({ userId, now, timeZone }),
  LATEST_ONLY,
);

const selectMyRequests = createSelector(
  [selectInputRequests, selectMyId],
  (requests, userId) =>
    [...requests.values()].filter(
      ({ fromUserId, toUserId }) => fromUserId === userId || toUserId === userId,
    ),
  { ...LATEST_ONLY, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectAgenda = createSelector(
  [selectMyTasks, selectMyRequests, selectDayPlans, selectViewer],
  (tasks, requests, plans, viewer) => {
    const groups = groupToday(tasks, requests, viewer);
    const finished = finishedSinceYesterday(tasks, viewer);
    const sections: Sections = {
      startNow: [{ entries: inStartOrder(groups.startNow, [...plans.values()], viewer) }],
      canWait: byHorizon(groups.canWait, viewer).map(([horizon, entries]) => ({
        heading: { kind: 'horizon', horizon },
        entries,
      })),
      waitingFor: byAwaitedPerson(groups.waitingFor).map(([personId, entries]) => ({
        heading: { kind: 'person', personId, count: entries.length },
        entries,
      })),
      needsDecision: [{ entries: inDeadlineOrder(groups.needsDecision) }],
      finished: [{ entries: finished.map((task) => ({ task, request: undefined })) }],
    };
    const toStart = groups.startNow.map(({ task }) => task);
    const overdue = toStart.filter((task) => isPastDue(task, viewer.now));
    return { groups, sections, toStart, overdue };
  },
  LATEST_ONLY,
);

export const selectHasColleagues = (state: AppState): boolean => selectMembers(state).size > 1;

/** By user id: the first name, or the whole name where two members share the first. */
export const selectShortNames = createSelector([selectMembers], (members) => {
  const firstOf = (name: string): string => name.replace(/\s.*/, '');
  const bearers = new Map<string, number>();
  for (const { displayName } of members.values())
    bearers.set(firstOf(displayName), (bearers.get(firstOf(displayName)) ?? 0) + 1);
  return new Map(
    [...members].map(([userId, { displayName }]) => [
      userId,
      bearers.get(firstOf(displayName)) === 1 ? firstOf(displayName) : displayName,
    ]),
  );
});
