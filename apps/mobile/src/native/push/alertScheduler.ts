import * as Notifications from 'expo-notifications';

import { requestFor } from './alertRequest';
import { type AlertSchedule, type AlertScheduler } from './types';

/** iOS silently drops whatever is scheduled beyond this. */
const MOST_PENDING = 64;

function requestsFor(
  { daily, timed }: AlertSchedule,
  now: number,
): Notifications.NotificationRequestInput[] {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const requests = timed
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .map((alert) => requestFor(alert, { type: DATE, date: alert.at }));
  if (daily) {
    const [hour = 0, minute = 0] = daily.time.split(':').map(Number);
    requests.unshift(requestFor(daily, { type: DAILY, hour, minute }));
  }
  return requests.slice(0, MOST_PENDING);
}

async function replace(schedule: AlertSchedule, now: number): Promise<void> {
  const requests = requestsFor(schedule, now);
  const wantedIds = new Set([
    ...requests.map(({ identifier }) => identifier),
    // Android may fire an alert some minutes late, so one whose moment has passed is left to come.
    ...schedule.timed.filter(({ at }) => at <= now).map(({ id }) => id),
  ]);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wantedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  // A request replaces the pending one with its id.
  await Promise.all(requests.map(Notifications.scheduleNotificationAsync));
}

async function clear(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

let lastChange = Promise.resolve();

/** One change at a time, or a slow one could put back what a later one has removed. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

export const alertScheduler: AlertScheduler = {
  replace: (schedule, now) => inTurn(() => replace(schedule, now)),
  clear: () => inTurn(clear),
};
