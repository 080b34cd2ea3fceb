import {
  byAwaitedPerson,
  byHorizon,
  finishedSinceYesterday,
  groupToday,
  inDeadlineOrder,
  inStartOrder,
  isPastDue,
} from '@baton/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  selectDayPlans,
  selectInputRequests,
  selectMe,
  selectNow,
  selectTasks,
  selectTimeZone,
} from '@/data';

import { type Sections } from './listItems';

export const selectAgenda = createSelector(
  [selectTasks, selectInputRequests, selectDayPlans, selectMe, selectNow, selectTimeZone],
  (tasks, requests, plans, { userId }, now, timeZone) => {
    const viewer = { userId, now, timeZone };
    const groups = groupToday(tasks.values(), requests.values(), viewer);
    const finished = finishedSinceYesterday(tasks.values(), viewer);
    const sections: Sections = {
      startNow: [{ entries: inStartOrder(groups.startNow, [...plans.values()], viewer) }],
      canWait: byHorizon(groups.canWait, viewer).map(([horizon, entries]) => ({
        heading: { horizon },
        entries,
      })),
      waitingFor: byAwaitedPerson(groups.waitingFor).map(([personId, entries]) => ({
        heading: { personId },
        entries,
      })),
      needsDecision: [{ entries: inDeadlineOrder(groups.needsDecision) }],
      finished: [{ entries: finished.map((task) => ({ task, request: undefined })) }],
    };
    const toStart = groups.startNow.map(({ task }) => task);
    return { groups, sections, toStart, overdue: toStart.filter((task) => isPastDue(task, now)) };
  },
  // The default memoiser would keep a result for every minute of the clock.
  { memoize: lruMemoize },
);
