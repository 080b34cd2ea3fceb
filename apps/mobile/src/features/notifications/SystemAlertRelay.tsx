import { router } from 'expo-router';
import { useEffect } from 'react';

import { useMemberName } from '@/components/task';
import { selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { systemAlerts } from '@/native/push';

import { usePushService } from './usePushService';
import { headlineKeyOf, pathOf } from './wording';

/** Shows arriving notifications and the daily plan reminder in the system's notification centre. */
export function SystemAlertRelay(): null {
  const t = useT();
  const nameOf = useMemberName();
  const push = usePushService();
  const reminderTime = useAppSelector((state) => {
    const user = selectUser(state);
    return user?.mutedNotificationTypes.includes('plan_reminder') ? null : user?.planReminderTime;
  });

  useEffect(() => systemAlerts.onOpen((path) => router.navigate(path)), []);

  useEffect(() => {
    void systemAlerts.nameChannels({
      usual: t('alerts.channel'),
      timeSensitive: t('notifications.timeSensitive'),
    });
  }, [t]);

  useEffect(
    () =>
      push.onReceive((notification) => {
        const { id, actorId, taskTitle, timeSensitive } = notification;
        const title = t(headlineKeyOf(notification), { name: nameOf(actorId) });
        void systemAlerts.show({
          id,
          title,
          body: taskTitle ?? undefined,
          path: pathOf(notification),
          timeSensitive,
        });
      }),
    [push, t, nameOf],
  );

  useEffect(() => {
    if (!reminderTime) return;
    const alert = {
      id: 'plan-reminder',
      title: t('notifications.types.plan_reminder'),
      path: '/plan',
    };
    return systemAlerts.repeatDaily?.(alert, reminderTime);
  }, [reminderTime, t]);

  return null;
}
