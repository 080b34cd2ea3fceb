import { type Notification } from '@baton/domain';

import { type AppState, type AppStore, selectMembers, selectTasks, selectTimeZone } from '@/data';
import { type Translate } from '@/i18n';
import { systemAlerts } from '@/native/push';

import { isForeseen } from './deadlineAlerts';
import { pushServiceFor } from './pushService';
import { scheduleAlerts } from './scheduleAlerts';
import { headlineKeyOf, pathOf } from './wording';

function isScheduled(notification: Notification, state: AppState): boolean {
  if (notification.type === 'plan_reminder') return true;
  const task = selectTasks(state).get(notification.taskId ?? '');
  return task !== undefined && isForeseen(notification, task, selectTimeZone(state));
}

/** Gives each notification one alert: scheduled ahead where that is possible, else as it arrives. */
export function relayAlerts(store: AppStore, t: Translate, signal: AbortSignal): void {
  const { scheduler } = systemAlerts;
  void systemAlerts.nameChannels({
    usual: t('alerts.channel'),
    timeSensitive: t('notifications.timeSensitive'),
  });
  if (scheduler) scheduleAlerts(store, scheduler, t, signal);

  const stopListening = pushServiceFor(store).onReceive((notification) => {
    const state = store.getState();
    if (scheduler && isScheduled(notification, state)) return;
    const { id, actorId, taskTitle, timeSensitive } = notification;
    const name = selectMembers(state).get(actorId ?? '')?.displayName ?? t('common.formerMember');
    void systemAlerts.show({
      id,
      title: t(headlineKeyOf(notification), { name }),
      body: taskTitle ?? undefined,
      path: pathOf(notification),
      timeSensitive,
    });
  });
  signal.addEventListener('abort', stopListening);
}
