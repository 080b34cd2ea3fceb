import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { requestFor } from './alertRequest';
import { alertScheduler } from './alertScheduler';
import { type SystemAlerts } from './types';

// Without a handler, the system hides alerts while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const systemAlerts: SystemAlerts = {
  readPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  openSettings: () => void openSettings(),
  async nameChannels({ usual, timeSensitive }) {
    await Notifications.setNotificationChannelAsync('usual', {
      name: usual,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.setNotificationChannelAsync('timeSensitive', {
      name: timeSensitive,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },
  async show(alert) {
    await Notifications.scheduleNotificationAsync(requestFor(alert));
  },
  scheduler: alertScheduler,
  onOpen(listener) {
    const open = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(String(notification.request.content.data?.path ?? '/'));
    };
    // The tap that launched the app came before anybody listened.
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) open(launchingTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
