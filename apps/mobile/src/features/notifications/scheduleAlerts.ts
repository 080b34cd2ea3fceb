import { isClosed, isTimeSensitive, type Task, type User } from '@baton/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  type AppState,
  type AppStore,
  selectCompanyId,
  selectIsCompanyLoaded,
  selectMyTasks,
  selectNow,
  selectTimeZone,
  selectToday,
  selectUser,
  watch,
} from '@/data';
import { type Translate } from '@/i18n';
import { type AlertSchedule, type AlertScheduler } from '@/native/push';

import { deadlineAlertsOf } from './deadlineAlerts';
import { pathOf } from './wording';

interface Deadlines {
  user: User;
  tasks: Task[];
  timeZone: string;
}

/** It keeps its identity while colleagues' tasks change. */
const selectOwnDatedTasks = createSelector(
  [selectMyTasks, (state: AppState) => selectUser(state)?.id],
  (tasks, userId) =>
    tasks.filter((task) => task.assigneeId === userId && task.due && !isClosed(task)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

// Each new day makes it anew, so that alerts which did not fit the system's limit move up.
const selectDeadlines = createSelector(
  [selectIsCompanyLoaded, selectUser, selectOwnDatedTasks, selectTimeZone, selectToday],
  (isLoaded, user, tasks, timeZone): Deadlines | null =>
    isLoaded && user ? { user, tasks, timeZone } : null,
  { memoize: lruMemoize },
);

function scheduleFor({ user, tasks, timeZone }: Deadlines, t: Translate): AlertSchedule {
  const { mutedNotificationTypes: muted, planReminderTime: time } = user;
  const timed = tasks.flatMap((task) =>
    deadlineAlertsOf(task, timeZone)
      .filter(({ type }) => !muted.includes(type))
      .map(({ type, at }) => ({
        id: `${type}/${task.id}/${at}`,
        at,
        title: t(`notifications.types.${type}`),
        body: task.title,
        path: pathOf({ type, taskId: task.id }),
        timeSensitive: isTimeSensitive(type, task, at, timeZone),
      })),
  );
  const type = 'plan_reminder';
  if (!time || muted.includes(type)) return { timed };
  const path = pathOf({ type, taskId: null });
  return { timed, daily: { id: type, time, title: t(`notifications.types.${type}`), path } };
}

/**
 * Keeps the person's deadlines in the open company, and their plan reminder, with the system.
 * Aborting leaves them there: they are meant to outlive the app.
 */
export function scheduleAlerts(
  store: AppStore,
  scheduler: AlertScheduler,
  t: Translate,
  signal: AbortSignal,
): void {
  watch(store, selectCompanyId, signal, (companyId, previous) => {
    if (companyId === null || previous) void scheduler.clear();
  });
  watch(store, selectDeadlines, signal, (deadlines) => {
    if (deadlines) void scheduler.replace(scheduleFor(deadlines, t), selectNow(store.getState()));
  });
}
