import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { requestFor } from './alertRequest';
import { alertScheduler } from './alertScheduler';
import { type PushPermission, type SystemAlerts } from './types';

// Without a handler, the system hides alerts while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 says "denied" before it has ever asked, so only a refusal that is final counts. */
function permissionOf({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export const systemAlerts: SystemAlerts = {
  readPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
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
