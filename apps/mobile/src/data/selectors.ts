import {
  type ChangeSet,
  type Company,
  type Day,
  dayAt,
  isClosed,
  isSubscriptionExpired,
  type Language,
  type Member,
  pickLanguage,
  type RecordKind,
  type Task,
  type User,
} from '@baton/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { EMPTY_TABLES, type Tables, withChanges } from './cache/tables';
import { preferenceKey } from './device/device';
import { keepingUnchanged } from './keepingUnchanged';
import { expectedChanges } from './outbox/expectedChanges';
import { selectLiveEntries } from './outbox/selectors';
import { type Write } from './outbox/writes';
import { type Account } from './session/sessionSlice';
import { type AppState } from './state';

const NO_COMPANIES: Company[] = [];

const selectAccount = (state: AppState): Account | null => state.session.current;
const selectUserId = (state: AppState): string | undefined => selectAccount(state)?.user.id;

export const selectIsSessionRestored = (state: AppState): boolean => state.session.isRestored;
export const selectCompanies = (state: AppState): Company[] =>
  selectAccount(state)?.companies ?? NO_COMPANIES;
export const selectCompanyId = (state: AppState): string | null =>
  selectAccount(state)?.companyId ?? null;
export const selectDeviceId = (state: AppState): string | null =>
  selectAccount(state)?.deviceId ?? null;
export const selectNow = (state: AppState): number => state.device.now;
export const selectTimeZone = (state: AppState): string => state.device.timeZone;
export const selectIsOnline = (state: AppState): boolean => state.device.isOnline;
export const selectCaptureRequests = (state: AppState): number => state.device.captureRequests;
export const selectToday = createSelector([selectNow, selectTimeZone], (now, zone): Day =>
  dayAt(now, zone),
);

export const selectUser = createSelector(
  [(state: AppState) => selectAccount(state)?.user ?? null, selectLiveEntries],
  (stored, entries): User | null =>
    stored &&
    entries.reduce(
      (user, { write }) => (write.type === 'profile.edit' ? { ...user, ...write.changes } : user),
      stored,
    ),
);

export function selectLanguage(state: AppState): Language {
  const { remembered, languageTags } = state.device;
  const chosen = remembered[preferenceKey('language')] as Language | undefined;
  return pickLanguage(chosen, ...languageTags, state.cache?.company.defaultLanguage);
}

const lastExpected = new WeakMap<Write, ChangeSet>();

/** The confirmed records with the outbox applied on top, so a refetch never undoes an edit. */
const selectTables = createSelector(
  [(state: AppState) => state.cache, selectLiveEntries, selectAccount, selectTimeZone],
  (cache, entries, account, timeZone): Tables => {
    if (!cache || !account) return EMPTY_TABLES;
    const companyId = cache.company.id;
    const person = { userId: account.user.id, deviceId: account.deviceId, timeZone };
    return entries
      .filter((entry) => (entry.companyId ?? companyId) === companyId)
      .filter((entry) => (entry.storedInRevision ?? Infinity) > cache.revision)
      .reduce((tables, { write, madeAt }) => {
        const author = { ...person, madeAt, storedAt: madeAt };
        // The rows of earlier writes stay the same objects, so they are not drawn again.
        const changes = keepingUnchanged(
          lastExpected.get(write),
          expectedChanges(write, companyId, tables, author),
        );
        lastExpected.set(write, changes);
        return withChanges(tables, changes);
      }, cache.tables);
  },
);

function tableSelector<Kind extends RecordKind>(kind: Kind): (state: AppState) => Tables[Kind] {
  return (state) => selectTables(state)[kind];
}

export const selectTasks = tableSelector('tasks');
export const selectProjects = tableSelector('projects');
export const selectInputRequests = tableSelector('inputRequests');
export const selectComments = tableSelector('comments');
export const selectAttachments = tableSelector('attachments');
export const selectTimeEntries = tableSelector('timeEntries');
export const selectDayPlans = tableSelector('dayPlans');
export const selectNotifications = tableSelector('notifications');
export const selectInvites = tableSelector('invites');

function hasSameRows(a: Task[], b: Task[]): boolean {
  return a.length === b.length && a.every((task, index) => task === b[index]);
}

// A list that holds the same tasks as before stays the same list, and wakes nothing.
const SAME_ROWS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSameRows },
};

const isOpen = (task: Task): boolean => !isClosed(task);

export const selectOpenTasks = createSelector(
  [selectTasks],
  (tasks) => tasks.where(isOpen),
  SAME_ROWS,
);

const selectConcernsMe = createSelector([selectInputRequests, selectUserId], (requests, me) => {
  const mine = [...requests.values()].filter(
    ({ fromUserId, toUserId }) => fromUserId === me || toUserId === me,
  );
  const discussed = new Set(mine.map(({ taskId }) => taskId));
  return ({ id, assigneeId, creatorId }: Task) =>
    assigneeId === me || creatorId === me || discussed.has(id);
});

/** Tasks, open or closed, that this person holds, gave, asked about or was asked about. */
export const selectMyTasks = createSelector(
  [selectTasks, selectConcernsMe],
  (tasks, concernsMe) => tasks.where(concernsMe),
  SAME_ROWS,
);

/** Keyed by user id, in the order of joining. */
export const selectMembers = createSelector(
  [tableSelector('members')],
  (members): ReadonlyMap<string, Member> =>
    new Map(
      [...members.values()]
        .sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt))
        .map((member) => [member.userId, member]),
    ),
);

function findMe(state: AppState): Member | undefined {
  return selectMembers(state).get(selectUserId(state) ?? '');
}

export function selectIsCompanyLoaded(state: AppState): boolean {
  return state.cache?.company.id === selectCompanyId(state) && findMe(state) !== undefined;
}

function loaded<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('Read outside the screens of a loaded company');
  return value;
}

/** Only for screens under the (app) layout, which waits for the company. */
export const selectMe = (state: AppState): Member => loaded(findMe(state));
export const selectCompany = (state: AppState): Company => loaded(state.cache?.company);

export function selectIsExpired(state: AppState): boolean {
  return state.cache !== null && isSubscriptionExpired(state.cache.company, selectNow(state));
}

export const selectRunningEntry = createSelector([selectTimeEntries, selectUserId], (entries, me) =>
  [...entries.values()].find(({ userId, endedAt }) => userId === me && !endedAt),
);

const isUnread = ({ read }: { read: boolean }): boolean => !read;

export const selectUnreadCount = createSelector(
  [selectNotifications],
  (notifications) => notifications.where(isUnread).length,
);
