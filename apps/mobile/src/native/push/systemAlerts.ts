import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { type Alert, type SystemAlerts } from './types';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

// Without a handler, the system hides alerts while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function schedule(
  { id, title, body, path, timeSensitive }: Alert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { path },
      interruptionLevel: timeSensitive ? 'timeSensitive' : 'active',
    },
    trigger,
  });
}

export const systemAlerts: SystemAlerts = {
  readPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  openSettings: () => void openSettings(),
  async nameChannels({ usual, timeSensitive }) {
    await Notifications.setNotificationChannelAsync('usual', {
      name: usual,
      importance: AndroidImportance.DEFAULT,
    });
    await Notifications.setNotificationChannelAsync('timeSensitive', {
      name: timeSensitive,
      importance: AndroidImportance.HIGH,
    });
  },
  show: (alert) => schedule(alert, { channelId: alert.timeSensitive ? 'timeSensitive' : 'usual' }),
  repeatDaily(alert, time) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    void schedule(alert, {
      type: SchedulableTriggerInputTypes.DAILY,
      channelId: 'usual',
      hour,
      minute,
    });
    return () => void Notifications.cancelScheduledNotificationAsync(alert.id);
  },
  onOpen(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(String(notification.request.content.data?.path ?? '/')),
    );
    return () => subscription.remove();
  },
};
