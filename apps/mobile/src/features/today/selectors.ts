import {
  byAwaitedPerson,
  byHorizon,
  finishedSinceYesterday,
  groupToday,
  inChaseOrder,
  inDeadlineOrder,
  inStartOrder,
  isPastDue,
  TODAY_GROUPS,
  type TodayEntry,
  type TodayGroup,
  type TodayViewer,
} from '@baton/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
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

import {
  type Folds,
  keepingUnchangedItems,
  type ListItem,
  listItemsOf,
  type Run,
  type Sections,
  SHORT_LENGTHS,
} from './listItems';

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

export const selectGroups = createSelector(
  [selectMyTasks, selectMyRequests, selectViewer],
  groupToday,
  LATEST_ONLY,
);

function areSameEntries(a: TodayEntry[], b: TodayEntry[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ task, request }, index) => task === b[index]?.task && request === b[index].request)
  );
}

/** Keeps its identity while other groups change, so that only a changed group is sorted again. */
function groupSelector(group: TodayGroup): (state: AppState) => TodayEntry[] {
  return createSelector([selectGroups], (groups) => groups[group], {
    ...LATEST_ONLY,
    memoizeOptions: { resultEqualityCheck: areSameEntries },
  });
}

const selectStartNow = groupSelector('startNow');

export const selectTasksToStart = createSelector([selectStartNow], (entries) =>
  entries.map(({ task }) => task),
);

export const selectOverdue = createSelector(
  [selectTasksToStart, selectNow],
  (tasks, now) => tasks.filter((task) => isPastDue(task, now)),
  LATEST_ONLY,
);

const selectStartNowRuns = createSelector(
  [selectStartNow, selectDayPlans, selectViewer],
  (entries, plans, viewer): Run[] => [
    { entries: inStartOrder(entries, [...plans.values()], viewer) },
  ],
  LATEST_ONLY,
);

const selectCanWaitRuns = createSelector(
  [groupSelector('canWait'), selectViewer],
  (all, viewer): Run[] =>
    byHorizon(all, viewer).map(([horizon, entries]) => ({
      heading: { kind: 'horizon', horizon },
      entries,
      sort: weakMapMemoize(inDeadlineOrder),
    })),
  LATEST_ONLY,
);

const selectWaitingRuns = createSelector(
  [groupSelector('waitingFor'), selectNow],
  (unordered, now): Run[] => {
    // Both sorts below are quick on a list that is already in this order.
    const all = inDeadlineOrder(unordered);
    const pressing = new Set(inChaseOrder(all, now).slice(0, SHORT_LENGTHS.waitingFor));
    return byAwaitedPerson(all).map(([personId, entries]) => ({
      heading: { kind: 'person', personId, count: entries.length },
      entries,
      pressing: entries.filter((entry) => pressing.has(entry)),
    }));
  },
  LATEST_ONLY,
);

const selectDecisionRuns = createSelector([groupSelector('needsDecision')], (entries): Run[] => [
  { entries: inDeadlineOrder(entries) },
]);

const selectFinishedRuns = createSelector(
  [selectMyTasks, selectViewer],
  (tasks, viewer): Run[] => [
    {
      entries: finishedSinceYesterday(tasks, viewer).map((task) => ({ task, request: undefined })),
    },
  ],
  LATEST_ONLY,
);

const selectSections = createSelector(
  [
    selectStartNowRuns,
    selectCanWaitRuns,
    selectWaitingRuns,
    selectDecisionRuns,
    selectFinishedRuns,
  ],
  (startNow, canWait, waitingFor, needsDecision, finished): Sections => ({
    startNow,
    canWait,
    waitingFor,
    needsDecision,
    finished,
  }),
);

let lastItems: ListItem[] = [];

/** A change that alters nothing on the list, such as the server's confirmation, draws nothing. */
export const selectListItems = createSelector(
  [selectSections, selectOverdue, (_state: AppState, folds: Folds) => folds],
  (sections, overdue, folds): ListItem[] => {
    lastItems = keepingUnchangedItems(lastItems, listItemsOf(sections, folds, overdue.length > 0));
    return lastItems;
  },
  LATEST_ONLY,
);

export const selectIsEmpty = (state: AppState): boolean =>
  TODAY_GROUPS.every((group) => selectGroups(state)[group].length === 0);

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
